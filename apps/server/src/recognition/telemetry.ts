import { isMainThread } from 'node:worker_threads';

/**
 * Turns off onnxruntime-node's telemetry. Call it before starting a worker or loading a model.
 *
 * The native library reads the environment of the process. A worker thread has only a copy of it.
 */
export function disableOnnxTelemetry(): void {
  if (!isMainThread) {
    throw new Error('disableOnnxTelemetry must be called on the main thread.');
  }
  process.env.ORT_DISABLE_TELEMETRY = '1';
}

export function assertOnnxTelemetryDisabled(): void {
  if (process.env.ORT_DISABLE_TELEMETRY !== '1') {
    throw new Error(
      'ORT_DISABLE_TELEMETRY is not "1": call disableOnnxTelemetry before loading a model.',
    );
  }
}

import path from 'node:path';

import type { LanguageCode } from '@word-finder/engine/rules';
import { Piscina } from 'piscina';

import { ApiError } from '../apiError';
import type { RecognitionResult } from '../recognition/recognitionResult';
import { disableOnnxTelemetry } from '../recognition/telemetry';
import { MINUTE_MS } from '../time';

const RECOGNITION_WORKER_PATH = path.join(__dirname, 'recognitionWorker.cjs');

/** Keeps the longest wait in the queue well below the deadline of a scan. */
export const QUEUE_LENGTH_PER_WORKER = 4;

/**
 * Terminating a worker while it is inside onnxruntime aborts the whole process. A task that is
 * merely past its scan's deadline is therefore left to finish, and settlement discards its result.
 */
const STUCK_TASK_TIMEOUT_MS = 2 * MINUTE_MS;

export interface RecognitionTask {
  imageBytes: Uint8Array;
  language: LanguageCode;
}

export interface Recognizer {
  /** Throws `server_busy` if the queue is full. */
  assertCapacity(): void;
  recognizeBoard(task: RecognitionTask): Promise<RecognitionResult>;
}

export interface RecognitionPool extends Recognizer {
  close(): Promise<void>;
}

export function createRecognitionPool(
  workerCount: number,
  workerPath = RECOGNITION_WORKER_PATH,
): RecognitionPool {
  disableOnnxTelemetry();
  const pool = new Piscina<RecognitionTask, RecognitionResult>({
    filename: workerPath,
    minThreads: workerCount,
    maxThreads: workerCount,
    // A small young generation is collected often, which frees the image buffers sooner.
    resourceLimits: { maxYoungGenerationSizeMb: 24 },
  });
  const maxQueueLength = workerCount * QUEUE_LENGTH_PER_WORKER;

  function assertCapacity(): void {
    if (pool.queueSize >= maxQueueLength) {
      throw new ApiError(
        'server_busy',
        `The recognition queue holds its limit of ${maxQueueLength} scans.`,
      );
    }
  }

  return {
    assertCapacity,
    async recognizeBoard(task) {
      assertCapacity();
      return pool.run(task, { signal: AbortSignal.timeout(STUCK_TASK_TIMEOUT_MS) });
    },
    close: () => pool.close(),
  };
}

import path from 'node:path';

import type { InferenceSession, Tensor } from 'onnxruntime-node';

import { CROP_PIXELS } from './cellCrop';
import type { Heatmap } from './heatmap';
import { CHANNEL_COUNT, type RgbImage } from './imageWarp';
import { applySigmoid, applySoftmax } from './probability';
import { assertOnnxTelemetryDisabled } from './telemetry';

const MODEL_DIRECTORY = path.join(__dirname, '../../models');
/** The locator's input sides are multiples of this. */
export const LOCATOR_BLOCK_PIXELS = 16;
/** The count of input pixels along the side of one heatmap pixel. */
export const HEATMAP_STRIDE = 4;
const REFERENCE_RACK_TILE_PIXELS = 28;

type ModelName = 'locator' | 'classifier' | 'context' | 'value';
type ModelInputs = Record<string, { data: Uint8Array | Float32Array; shape: number[] }>;

export interface LocatorMaps {
  cellCenters: Heatmap;
  gridArea: Heatmap;
  rackTileCenters: Heatmap;
  /** The side of a rack tile in input pixels. Meaningful at a peak of `rackTileCenters`. */
  rackTileSizes: Heatmap;
}

/** The classifier's output for one crop. cellClasses.ts lists the classes. */
export interface CellPrediction {
  kindLogits: number[];
  letterLogits: number[];
  premiumProbabilities: number[];
  /** The probability that the crop's text is turned clockwise by 0, 1, 2 and 3 quarter turns. */
  rotationProbabilities: number[];
  screenshotProbability: number;
  /** The logarithms of the cell's median red, green and blue, followed by its contrast. */
  appearance: number[];
}

const sessions: Partial<Record<ModelName, Promise<InferenceSession>>> = {};

async function runModel(name: ModelName, inputs: ModelInputs): Promise<Record<string, Tensor>> {
  assertOnnxTelemetryDisabled();
  const { InferenceSession, Tensor } = await import('onnxruntime-node');
  sessions[name] ??= InferenceSession.create(path.join(MODEL_DIRECTORY, `${name}.onnx`), {
    intraOpNumThreads: 1,
    // Both reserve more memory than a run needs, and the arena never releases it.
    enableCpuMemArena: false,
    enableMemPattern: false,
  });
  const tensors = Object.entries(inputs).map(([key, { data, shape }]) => [
    key,
    new Tensor(data, shape),
  ]);
  return (await sessions[name]).run(Object.fromEntries(tensors));
}

/** Splits `tensor` into the vectors along its last axis. */
function getVectors(tensor: Tensor): number[][] {
  const values = tensor.data as Float32Array;
  const length = tensor.dims[tensor.dims.length - 1];
  return Array.from({ length: values.length / length }, (_, index) => [
    ...values.subarray(index * length, (index + 1) * length),
  ]);
}

export async function runLocator(view: RgbImage): Promise<LocatorMaps> {
  const { maps } = await runModel('locator', {
    images: { data: view.pixels, shape: [1, view.height, view.width, CHANNEL_COUNT] },
  });
  const [, , height, width] = maps.dims;
  const getMap = (index: number, activate: (value: number) => number): Heatmap => ({
    width,
    height,
    values: (maps.data as Float32Array)
      .subarray(index * width * height, (index + 1) * width * height)
      .map(activate),
  });
  return {
    cellCenters: getMap(0, applySigmoid),
    gridArea: getMap(1, applySigmoid),
    rackTileCenters: getMap(2, applySigmoid),
    rackTileSizes: getMap(3, (logSize) => REFERENCE_RACK_TILE_PIXELS * Math.exp(logSize)),
  };
}

function createCropBatch(crops: readonly RgbImage[]): ModelInputs {
  const data = new Uint8Array(Buffer.concat(crops.map((crop) => crop.pixels)));
  return { crops: { data, shape: [crops.length, CROP_PIXELS, CROP_PIXELS, CHANNEL_COUNT] } };
}

/** Returns the probabilities of `VALUE_CLASSES` for each tile face in `crops`. */
export async function runValueModel(crops: readonly RgbImage[]): Promise<number[][]> {
  const { value } = await runModel('value', createCropBatch(crops));
  return getVectors(value).map(applySoftmax);
}

export async function runClassifier(crops: readonly RgbImage[]): Promise<CellPrediction[]> {
  const outputs = await runModel('classifier', createCropBatch(crops));
  const { kind, letter, premium, rotation, medium, appearance } = Object.fromEntries(
    Object.entries(outputs).map(([name, tensor]) => [name, getVectors(tensor)]),
  );
  return crops.map((_, index) => ({
    kindLogits: kind[index],
    letterLogits: letter[index],
    premiumProbabilities: applySoftmax(premium[index]),
    rotationProbabilities: applySoftmax(rotation[index]),
    screenshotProbability: applySoftmax(medium[index])[1],
    appearance: appearance[index],
  }));
}

/** Returns the kind logits of a board's 225 `cells`, revised by comparing them with each other. */
export async function runContextModel(cells: readonly CellPrediction[]): Promise<number[][]> {
  const createInput = (vectors: number[][]): ModelInputs[string] => ({
    data: new Float32Array(vectors.flat()),
    shape: [1, vectors.length, vectors[0].length],
  });
  const { revisedKind } = await runModel('context', {
    kind: createInput(cells.map((cell) => cell.kindLogits)),
    appearance: createInput(cells.map((cell) => cell.appearance)),
  });
  return getVectors(revisedKind);
}

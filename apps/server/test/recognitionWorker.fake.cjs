const createMatrix = (value) => Array.from({ length: 15 }, () => Array(15).fill(value));

const BOARD = {
  grid: createMatrix('A'),
  confidence: 1,
  cellConfidences: createMatrix(1),
  corners: [
    { x: 0, y: 0 },
    { x: 1, y: 0 },
    { x: 1, y: 1 },
    { x: 0, y: 1 },
  ],
  rack: null,
  layout: null,
};

/** Returns `BOARD`, unless `imageBytes` ends with the text `crash` or `block`. */
function recognizeBoard({ imageBytes }) {
  const text = Buffer.from(imageBytes).toString('latin1');
  if (text.endsWith('crash')) {
    process.exit(1);
  }
  if (text.endsWith('block')) {
    Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0);
  }
  return { status: 'recognized', board: BOARD };
}

module.exports = Object.assign(recognizeBoard, { BOARD, FAKE_WORKER_PATH: __filename });

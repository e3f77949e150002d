import { readFileSync } from 'node:fs';
import path from 'node:path';
import { runInThisContext } from 'node:vm';

import { UNCERTAIN_CELL_THRESHOLD } from '@word-finder/contract';
import { EMPTY_GRID, parseGrid } from '@word-finder/engine/board';
import { getRuleSet, LANGUAGES, LAYOUTS } from '@word-finder/engine/rules';
import { getCorners, projectPoint } from '@word-finder/server/recognition/geometry';
import { recognizeBoard } from '@word-finder/server/recognition/recognizeBoard';
import sharp from 'sharp';

import { openImage } from './photo/sensor';
import { createPosition } from './samples/sampleGame';
import { renderSamplePhoto } from './samples/samplePhoto';
import { renderSampleScreenshot } from './samples/sampleScreenshot';
import { renderScene } from './scene';

// onnxruntime checks its outputs with `instanceof`, and they are created outside Jest's sandbox.
globalThis.Float32Array = runInThisContext('Float32Array');

const readSample = (fileName) =>
  readFileSync(path.join(__dirname, '../../../apps/mobile/dev/samples', fileName));
const PHOTO = readSample('board-photo.jpg');
const SCREENSHOT = readSample('game-screenshot.jpg');
const { 'board-photo.jpg': PHOTO_GAME, 'game-screenshot.jpg': SCREENSHOT_GAME } = JSON.parse(
  readSample('samples.json'),
);

async function renderGame(render, game, ruleSet = getRuleSet('classic', 'en')) {
  const rendered = await render(createPosition(game, ruleSet));
  return { ...rendered, jpeg: await openImage(rendered.image).jpeg().toBuffer() };
}

describe('the sample photo', () => {
  let board;
  beforeAll(async () => {
    ({ board } = await recognizeBoard(PHOTO, 'en'));
  });

  test('is read exactly', () => {
    expect(board.grid).toEqual(parseGrid(PHOTO_GAME.rows));
  });

  test('has no uncertain cell', () => {
    expect(Math.min(...board.cellConfidences.flat())).toBeGreaterThan(UNCERTAIN_CELL_THRESHOLD);
  });

  test('has no rack and no layout', () => {
    expect(board).toMatchObject({ rack: null, layout: null });
  });

  test.each([90, 180, 270])('is read upright when turned by %i degrees', async (degrees) => {
    const result = await recognizeBoard(await sharp(PHOTO).rotate(degrees).toBuffer(), 'en');

    expect(result.board.grid).toEqual(board.grid);
  });

  test('keeps its first corner at the first cell when turned', async () => {
    const result = await recognizeBoard(await sharp(PHOTO).rotate(180).toBuffer(), 'en');

    const { x, y } = board.corners[0];
    expect(result.board.corners[0]).toEqual({ x: expect.closeTo(1 - x), y: expect.closeTo(1 - y) });
  });
});

describe('the sample screenshot', () => {
  let board;
  beforeAll(async () => {
    ({ board } = await recognizeBoard(SCREENSHOT, 'en'));
  });

  test('is read exactly, with its blank in lowercase', () => {
    expect(board.grid).toEqual(parseGrid(SCREENSHOT_GAME.rows));
  });

  test('has its rack', () => {
    expect(board.rack).toEqual([...SCREENSHOT_GAME.rack]);
  });

  test('has its layout', () => {
    expect(board.layout).toEqual(LAYOUTS.friends);
  });
});

describe('a photo', () => {
  test('of an empty board gives an empty grid', async () => {
    const { jpeg } = await renderGame(renderSamplePhoto, { rows: [] });

    expect((await recognizeBoard(jpeg, 'en')).board.grid).toEqual(EMPTY_GRID);
  });

  test('gives the corners of its grid as fractions of the image', async () => {
    const { jpeg, image, boardToImage } = await renderGame(renderSamplePhoto, PHOTO_GAME);
    const expected = getCorners(15, 15)
      .map((corner) => projectPoint(boardToImage, corner))
      .map(({ x, y }) => ({
        x: expect.closeTo(x / image.width),
        y: expect.closeTo(y / image.height),
      }));

    expect((await recognizeBoard(jpeg, 'en')).board.corners).toEqual(expected);
  });

  test('gives "?" for a blank', async () => {
    const rows = PHOTO_GAME.rows.map((row) => row.replace('GARDEN', 'GA?DEN'));
    const { jpeg } = await renderGame(renderSamplePhoto, { rows });

    expect((await recognizeBoard(jpeg, 'en')).board.grid).toEqual(parseGrid(rows));
  });

  test.each(['es', 'de', 'pt', 'sv', 'da'])(
    'gives the extra tiles of language %s',
    async (language) => {
      const { extraLetters, digraphs } = LANGUAGES[language];
      const rows = PHOTO_GAME.rows.with(
        13,
        `...SACO${extraLetters.join('')}${digraphs.map((digraph) => `[${digraph}]`).join('')}`,
      );
      const { jpeg } = await renderGame(
        renderSamplePhoto,
        { rows },
        getRuleSet('classic', language),
      );

      expect((await recognizeBoard(jpeg, language)).board.grid).toEqual(parseGrid(rows));
    },
  );
});

describe('a screenshot', () => {
  test('gives a short rack with "#" for a blank', async () => {
    const { jpeg } = await renderGame(renderSampleScreenshot, { ...SCREENSHOT_GAME, rack: 'Q#I' });

    expect((await recognizeBoard(jpeg, 'en')).board.rack).toEqual(['Q', '#', 'I']);
  });

  test('gives a shuffled layout', async () => {
    const layout = LAYOUTS.feud.map((row) => row.slice(2) + row.slice(0, 2));
    const { jpeg } = await renderGame(
      renderSampleScreenshot,
      { rows: [] },
      { ...getRuleSet('feud', 'en'), layout },
    );

    expect((await recognizeBoard(jpeg, 'en')).board.layout).toEqual(layout);
  });
});

describe('refusal', () => {
  test.each([
    ['noBoard', 'tiles on a table', async () => (await renderScene(1, { kind: 'noBoard' })).jpeg],
    ['noBoard', 'a single pixel', () => sharp(PHOTO).resize(1, 1).toBuffer()],
    ['noBoard', 'a single row of pixels', () => sharp(PHOTO).resize(2000, 1).toBuffer()],
    [
      'boardCutOff',
      'two thirds of a board',
      () => sharp(PHOTO).resize(800, 1131, { position: 'left' }).toBuffer(),
    ],
    [
      'boardCutOff',
      'a screenshot without its last column',
      () => sharp(SCREENSHOT).extract({ left: 0, top: 0, width: 741, height: 1400 }).toBuffer(),
    ],
    ['tooBlurred', 'illegible letters', () => sharp(PHOTO).blur(9).toBuffer()],
    ['corruptImage', 'a truncated file', () => PHOTO.subarray(0, PHOTO.length / 2)],
    ['unsupportedFormat', 'an SVG file', () => Buffer.from('<svg width="9" height="9"/>')],
  ])('is %s for %s', async (reason, _description, createImage) => {
    expect(await recognizeBoard(await createImage(), 'en')).toEqual({ status: 'refused', reason });
  });
});

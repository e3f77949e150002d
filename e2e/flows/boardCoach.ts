import path from 'node:path';

import type { AppDriver } from '../AppDriver';

export const SAMPLE_DIRECTORY = path.join(__dirname, '../../apps/mobile/dev/samples');

export async function openEmptyBoard(app: AppDriver) {
  await app.openTool('boardCoach');
  await app.tapControl(app.texts.capture.typeBoard);
}

export async function tapSquare(app: AppDriver, name: string) {
  await app.page.getByTestId(name).filter({ visible: true }).click();
}

export async function typeWord(
  app: AppDriver,
  squareName: string,
  direction: 'across' | 'down',
  word: string,
) {
  await tapSquare(app, squareName);
  if (direction === 'down') {
    await app.tapControl(app.texts.editor.directions.across);
  }
  await app.getControl(app.texts.editor.input, 'textbox').waitFor();
  await app.page.keyboard.type(word);
  await app.tapControl(app.texts.common.done);
}

export async function findPlays(app: AppDriver, rack: string) {
  await app.enterText(app.texts.wordFinder.rack, rack);
  await app.tapControl(app.texts.editor.submit);
  await app.getControl(app.texts.plays.unseen.title).waitFor();
}

export async function openCamera(app: AppDriver) {
  await app.openTool('boardCoach');
  await app.tapControl(app.texts.capture.continue);
}

export async function photographBoard(app: AppDriver) {
  await openCamera(app);
  await app.tapControl(app.texts.capture.takePhoto);
}

export async function waitForReview(app: AppDriver) {
  await app.getControl(app.texts.scan.tabs.photo, 'tab').waitFor();
}

/** Ends on Home. */
export async function spendFreeScan(app: AppDriver) {
  await photographBoard(app);
  await waitForReview(app);
  await findPlays(app, 'AEHMRST');
  await app.tapControl(app.texts.common.back);
}

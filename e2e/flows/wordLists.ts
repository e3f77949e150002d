import type { AppDriver } from '../AppDriver';

/** Returns `wordCount` distinct pseudo-words, one a line. */
export function generateWordList(wordCount: number) {
  const toLetter = (digit: string) => String.fromCharCode(65 + parseInt(digit, 26));
  return Array.from({ length: wordCount }, (_, index) =>
    ((index + 1) * 7919).toString(26).replace(/./g, toLetter),
  ).join('\n');
}

export async function openImport(app: AppDriver) {
  await app.openDictionaryPicker();
  await app.tapControl('Import your own word list');
}

export async function chooseWordList(app: AppDriver, content: string | Buffer) {
  await openImport(app);
  await app.chooseFile('Choose a file', {
    name: 'Club list.txt',
    mimeType: 'text/plain',
    buffer: Buffer.from(content),
  });
}

import type { FileStore } from './storage';

/** Writes a file and then the database row that refers to it. If either fails, neither remains. */
export async function writeFileWithRow(
  files: FileStore,
  path: string,
  base64: string,
  saveRow: () => Promise<void>,
): Promise<void> {
  await files.writeBase64(path, base64);
  try {
    await saveRow();
  } catch (error) {
    await files.deleteFile(path);
    throw error;
  }
}

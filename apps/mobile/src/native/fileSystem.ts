import { exists, mkdir, moveFile, unlink, writeFile } from '@dr.pogodin/react-native-fs';

/** react-native-fs accepts a `file://` URI but does not decode its percent escapes. */
export function convertFileUriToPath(uri: string): string {
  return decodeURIComponent(uri.replace(/^file:\/\//, ''));
}

export async function deleteFileIfExists(path: string): Promise<void> {
  if (await exists(path)) {
    await unlink(path);
  }
}

/** Writes through a temporary file, so that a full disk or a crash leaves no partial file at `path`. */
export async function writeCompleteFile(
  path: string,
  content: string,
  encoding: 'base64' | 'utf8',
): Promise<void> {
  const temporaryPath = `${path}.tmp`;
  await mkdir(path.slice(0, path.lastIndexOf('/')));
  try {
    await writeFile(temporaryPath, content, encoding);
    // On iOS, `moveFile` fails if the destination exists.
    await deleteFileIfExists(path);
    await moveFile(temporaryPath, path);
  } finally {
    await deleteFileIfExists(temporaryPath);
  }
}

import type { Steps } from './steps';
import { WordListError } from './wordListError';

/** `readLines` may truncate a longer line, but never to this length or less. */
export const MAX_LINE_LENGTH = 10_000;

const CHUNK_SIZE = 8192;
const CARRIAGE_RETURNS = /\r\n?/g;
/** The rest of a UTF-8 sequence or of a CRLF pair. */
const CONTINUATION_BYTES = /^[\x80-\xbf]{0,3}\r?\n?/;

/** Decodes the binary string `file` as UTF-8 and calls `visitLine` with each line. */
export function* readLines(file: string, visitLine: (line: string) => void): Steps<void> {
  let partialLine = '';
  let start = 0;
  while (start < file.length) {
    yield start / file.length;
    const end = findChunkEnd(file, start + CHUNK_SIZE);
    const text = partialLine + decodeUtf8(file.slice(start, end));
    const lines = text.replace(CARRIAGE_RETURNS, '\n').split('\n');
    partialLine = (lines.pop() ?? '').slice(0, MAX_LINE_LENGTH + 1);
    lines.forEach((line) => visitLine(line));
    start = end;
  }
  visitLine(partialLine);
}

function findChunkEnd(file: string, minEnd: number): number {
  return minEnd + (CONTINUATION_BYTES.exec(file.slice(minEnd, minEnd + 5))?.[0].length ?? 0);
}

function decodeUtf8(bytes: string): string {
  // NUL is valid UTF-8, but in a word list it indicates UTF-16 or a binary file.
  if (bytes.includes('\0')) {
    throw new WordListError('notUtf8', 'Invalid word list: it contains a NUL byte.');
  }
  try {
    // `TextDecoder` would need a typed array, and the copy costs more than this decoding.
    return decodeURIComponent(escape(bytes));
  } catch {
    throw new WordListError('notUtf8', 'Invalid word list: it contains malformed UTF-8.');
  }
}

import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';

export function readText(directory: string, relativePath: string): string {
  return readFileSync(path.join(directory, relativePath), 'utf8');
}

export function readGzippedText(directory: string, relativePath: string): string {
  return gunzipSync(readFileSync(path.join(directory, relativePath))).toString();
}

/** Returns the non-empty lines of `text`. */
export function splitLines(text: string): string[] {
  return text.split(/\r?\n/).filter((line) => line !== '');
}

export function readLines(directory: string, relativePath: string): string[] {
  return splitLines(readText(directory, relativePath));
}

export function readJson<Content>(directory: string, relativePath: string): Content {
  return JSON.parse(readText(directory, relativePath));
}

export function writeJson(directory: string, relativePath: string, content: unknown): void {
  writeFileSync(path.join(directory, relativePath), `${JSON.stringify(content, null, 2)}\n`);
}

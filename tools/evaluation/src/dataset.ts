import { readFileSync } from 'node:fs';

export interface DatasetOptions {
  path: string;
  /** A word list that replaces the bundled dictionary. */
  wordsPath?: string;
}

export interface Evaluation {
  /** One entry for each case, in input order. */
  outputs: object[];
  summary: Record<string, string | number>;
  /** Whether a case differs from an exact expected value. Sets the exit code to 1. */
  hasFailures?: boolean;
}

export type DatasetEvaluator = (options: DatasetOptions) => Evaluation | Promise<Evaluation>;

/** Returns the trimmed, non-empty lines of the file at `path`. */
export function readLines(path: string): string[] {
  return readFileSync(path, 'utf8')
    .split('\n')
    .map((line) => line.trim())
    .filter((line) => line !== '');
}

export function readJsonLines<T>(path: string): T[] {
  return readLines(path).map((line) => JSON.parse(line) as T);
}

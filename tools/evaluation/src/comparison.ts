import { isDeepStrictEqual } from 'node:util';
import type { Evaluation } from './dataset';

/** Returns the evaluation of a dataset in which each output must equal its expected output. */
export function compareOutputs<T extends object>(outputs: T[], expectedOutputs: T[]): Evaluation {
  const failedCaseNumbers = outputs.flatMap((output, index) =>
    isDeepStrictEqual(output, expectedOutputs[index]) ? [] : [index + 1],
  );
  const hasFailures = failedCaseNumbers.length > 0;

  return {
    outputs,
    summary: {
      Cases: outputs.length,
      Matches: outputs.length - failedCaseNumbers.length,
      ...(hasFailures && { 'Failed cases': failedCaseNumbers.join(', ') }),
    },
    hasFailures,
  };
}

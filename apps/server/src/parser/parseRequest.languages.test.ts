import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { LANGUAGE_CODES } from '@word-finder/engine/rules';
import { describeSearch } from '../../test/describeSearch';
import { parseRequest } from './parseRequest';

/** Each line of the file is `request => expected search`. */
function readCases(language) {
  return readFileSync(join(__dirname, `../../test/requests/${language}.txt`), 'utf8')
    .trim()
    .split('\n')
    .map((line) => line.split(' => '));
}

describe.each(LANGUAGE_CODES)('with a dictionary in %s', (language) => {
  test.each(readCases(language))('parses "%s"', (text, expected) => {
    expect(describeSearch(parseRequest(text, language))).toBe(expected);
  });
});

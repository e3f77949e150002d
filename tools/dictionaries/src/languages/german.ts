import { readGzippedText, splitLines } from '../textFiles';
import { groupByEndings, type Paradigm } from '../words/groupByEndings';
import type { Lexeme } from '../words/lexeme';

const WORD_FILE = 'usr/share/tanglet/gamedata/de/words';

const PARADIGMS: Paradigm[] = [
  { lemmaEnding: '', formEndings: ['e', 'em', 'en', 'er', 'ern', 'es', 'n', 'nen', 's', 'se'] },
  { lemmaEnding: '', formEndings: ['ere', 'eren', 'ste', 'sten', 'este', 'esten'] },
  { lemmaEnding: 'en', formEndings: ['', 'e', 'st', 't', 'te', 'ten', 'test', 'tet', 'end'] },
  { lemmaEnding: 'n', formEndings: ['e', 'st', 't', 'te', 'ten', 'test', 'tet', 'nd'] },
];

/** A line is a word in uppercase ASCII, then its spellings if they differ: `MASSE Masse Maße`. */
function parseSpellings(line: string): string[] {
  const [asciiSpelling, ...spellings] = line.toLowerCase().split(' ');
  return spellings.length > 0 ? spellings : [asciiSpelling];
}

/** The forms are lowercase, nouns included. */
export function readGermanLexemes(debianDirectory: string): Lexeme[] {
  const content = readGzippedText(debianDirectory, WORD_FILE);
  return groupByEndings(new Set(splitLines(content).flatMap(parseSpellings)), PARADIGMS);
}

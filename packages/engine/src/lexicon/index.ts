export { buildLexiconFile, createLexicon, type LexiconInput } from './buildLexicon';
export { LexiconFormatError } from './fileFormat';
export { listEntries, lookupWord, type Lexicon } from './lexicon';
export { loadLexicon } from './loadLexicon';
export { lookupWordInFile } from './lookupWordInFile';
export { RAREST_TIER, type LexiconEntry, type WordInfo } from './wordInfo';

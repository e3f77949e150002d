export { buildLexiconFile, createLexicon, type LexiconInput } from './buildLexicon';
export { LexiconFormatError } from './fileFormat';
export { importWordList, type ImportedWordList } from './importWordList';
export { listEntries, lookupWord, type Lexicon } from './lexicon';
export { loadLexicon } from './loadLexicon';
export { lookupWordInFile } from './lookupWordInFile';
export { MAX_WORD_LIST_BYTES, MAX_WORD_LIST_WORD_COUNT } from './parseWordList';
export { RAREST_TIER, type LexiconEntry, type WordInfo } from './wordInfo';
export { WordListError, type WordListErrorCode } from './wordListError';

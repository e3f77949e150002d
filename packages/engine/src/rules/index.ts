export { compareWords } from './collation';
export { foldText } from './folding';
export {
  getConsonants,
  getVowels,
  LANGUAGE_CODES,
  LANGUAGES,
  type LanguageCode,
} from './languages';
export { BOARD_SIZE, LAYOUTS, RULE_SET_IDS, type Layout, type RuleSetId } from './layouts';
export { countBlanks, formatRack, parseRack, type RackFormat, type RackNotice } from './rackInput';
export { getRuleSet, getRuleSetIds, RACK_SIZE, scoreWord, type RuleSet } from './ruleSets';
export { BLANK, MAX_WORD_LENGTH, MIN_WORD_LENGTH, splitIntoTiles, type Tile } from './tiles';

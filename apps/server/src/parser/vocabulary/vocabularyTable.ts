/**
 * Lists a language's phrases for each concept of the grammar. Commas separate phrases, and
 * parentheses hold alternatives: `end(|s|ing)` is "end", "ends" and "ending". A phrase may belong
 * to several concepts. Letter names, cardinal numbers and blanks come from `engine/speech`.
 */
export interface VocabularyTable {
  concepts: Record<Concept, string>;
  /** The phrases for "first" at index 0, for "second" at index 1, and so on. */
  ordinals: string[];
  /** Letter names of 3 or more letters that, alone, are more often a letter sequence: "ess". */
  ambiguousLetterNames: string;
  /** Maps each word that dictation confuses with a number to the name of that number. */
  numbersByHomophone?: Record<string, string>;
  /** Whether a verb may follow its object, as in "die ein Q enthalten". */
  hasVerbFinalClauses?: true;
}

/** Words without a constraint of their own. A word that could be one must not be a `filler`. */
type FunctionConcept = 'filler' | 'question' | 'article' | 'pronoun' | 'be' | 'at' | 'of';

type ConnectiveConcept = 'and' | 'or' | 'nor' | 'but' | 'not';

type NounConcept =
  | 'word'
  | 'letter'
  | 'letters'
  | 'vowel'
  | 'consonant'
  | 'sequence'
  | 'pattern'
  | 'anyLetter'
  | 'position'
  | 'length';

type PresenceConcept =
  'with' | 'have' | 'contain' | 'use' | 'without' | 'except' | 'required' | 'excluded';

type LocationConcept =
  | 'start'
  | 'end'
  | 'middle'
  | 'last'
  | 'secondLast'
  | 'thirdLast'
  | 'fromEnd'
  | 'anywhere'
  | 'adjacent'
  | 'followedBy'
  | 'follows'
  | 'inOrder'
  | 'anyOrder';

type QuantityConcept =
  | 'exactly'
  | 'only'
  | 'all'
  | 'anyOf'
  | 'atLeast'
  | 'atMost'
  | 'moreThan'
  | 'lessThan'
  | 'orMore'
  | 'orLess'
  | 'between'
  | 'to'
  | 'times'
  | 'counting';

type ShapeConcept = 'double' | 'repeated' | 'different' | 'same' | 'palindrome';

type RackConcept = 'make' | 'from' | 'possess' | 'rack' | 'anagram' | 'board' | 'reusable';

type PuzzleConcept = 'honeycomb' | 'green' | 'yellow' | 'gray' | 'guess' | 'remainder';

/** `unsupported` introduces a constraint that no filter expresses, such as a rhyme or a meaning. */
export type Concept =
  | FunctionConcept
  | ConnectiveConcept
  | NounConcept
  | PresenceConcept
  | LocationConcept
  | QuantityConcept
  | ShapeConcept
  | RackConcept
  | PuzzleConcept
  | 'unsupported';

/** Symbols, loanwords and puzzle names that players of every language write. */
export const SHARED_CONCEPTS = {
  filler: 'ok(|ay), hm(|m|mm), mm(|m), eh(|m), ah, oh, hey, please, scrabble, wordfeud, wwf, nyt',
  be: '=',
  and: '&, +',
  or: '/',
  to: '-',
  atLeast: 'min, minimum, >=, ≥',
  atMost: 'max, maximum, <=, ≤',
  moreThan: '>',
  lessThan: '<',
  orMore: '+',
  once: 'once',
  twice: 'twice',
  dailyPuzzle: 'wordle, woordle, ordle, quordle, daily 5, daily five',
  honeycomb: 'spelling bee, honeycomb',
  pangram: 'pangram(|s|a|as|m|me|mes|ma|mi|men|mer|e)',
  bingo: 'bingo(|s|es)',
};

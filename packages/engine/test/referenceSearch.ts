/** Linear-scan versions of the searches. They share no search code with the engine. */
import { splitIntoTiles } from '../src/rules/tiles';

const SHAPE_TESTS = {
  doubleLetter: (word) => /(.)\1/.test(word),
  startsWithDoubleLetter: (word) => /^(.)\1/.test(word),
  endsWithDoubleLetter: (word) => /(.)\1$/.test(word),
  repeatedLetter: (word) => new Set(word).size < word.length,
  sameFirstAndLastLetter: (word) => word[0] === word.at(-1),
  palindrome: (word) => word === [...word].reverse().join(''),
};

const FILTER_TESTS = {
  length: (word, { lengths }) => lengths.includes(word.length),
  startsWith: (word, { alternatives }) => alternatives.some((text) => word.startsWith(text)),
  endsWith: (word, { alternatives }) => alternatives.some((text) => word.endsWith(text)),
  substring: (word, { alternatives }) => alternatives.some((text) => word.includes(text)),
  contains: (word, { letters }) =>
    [...letters].every((letter) => countLetters(word, letter) >= countLetters(letters, letter)),
  excludes: (word, { letters }) => countLetters(word, letters) === 0,
  onlyLetters: (word, { letters }) => countLetters(word, letters) === word.length,
  pattern: (word, { pattern }) => matchesPattern(word, pattern),
  letterAt: (word, { index, letters }) => [...letters].includes(word.at(index)),
  letterCount: (word, { letters, minCount, maxCount }) =>
    countLetters(word, letters) >= minCount && countLetters(word, letters) <= maxCount,
  shape: (word, { shape }) => SHAPE_TESTS[shape](word),
};

const RANKS = {
  score: ({ score }) => score,
  length: ({ word }) => word.length,
  alphabet: () => 0,
  commonness: (_result, { tier }) => -tier,
};

function countLetters(word, letters) {
  return [...word].filter((letter) => letters.includes(letter)).length;
}

function matchesPattern(word, pattern) {
  return new RegExp(`^${pattern.replaceAll('?', '.').replaceAll('*', '.*')}$`).test(word);
}

function matchesFilter(word, filter) {
  return FILTER_TESTS[filter.type](word, filter) !== (filter.isNegated ?? false);
}

function removeTile(tiles, tile) {
  return tiles.includes(tile) && tiles.splice(tiles.indexOf(tile), 1).length === 1;
}

/** Returns how `rack` and `boardTiles` form `tiles`, or `null`. An empty `rack` has every tile. */
function assignTiles(tiles, rack, boardTiles, { tileValues }) {
  const unusedRack = [...rack];
  const unusedBoard = [...boardTiles];
  const assignment = { score: 0, blankPositions: [], boardPositions: [] };
  let position = 0;
  for (const tile of tiles) {
    const positions = [...tile].map(() => position++);
    if (removeTile(unusedBoard, tile)) {
      assignment.boardPositions.push(...positions);
      assignment.score += tileValues[tile] ?? 0;
    } else if (rack.length === 0 || removeTile(unusedRack, tile)) {
      assignment.score += tileValues[tile] ?? 0;
    } else if (removeTile(unusedRack, '#')) {
      assignment.blankPositions.push(...positions);
    } else {
      return null;
    }
  }
  return unusedBoard.length === 0 && tiles.length > boardTiles.length ? assignment : null;
}

/** Maps each visible entry with `getResult`, drops `null`, sorts by `getRank` and applies the cap. */
function scanEntries({ sortedEntries, options }, getResult, getRank) {
  const { includesOffensive = false, limit = 2000 } = options;
  const results = sortedEntries
    .filter((entry) => includesOffensive || !entry.isOffensive)
    .map((entry) => ({ entry, result: getResult(entry) }))
    .filter(({ result }) => result !== null)
    .map(({ entry, result }) => ({ result, rank: getRank(result, entry) }))
    .sort((left, right) => right.rank - left.rank)
    .map(({ result }) => result);
  return { words: results.slice(0, limit), isCapped: results.length > limit };
}

export function scanWords(
  setup,
  { rack = [], boardTiles = [], filters = [], order = 'score', joinsDigraphs = true },
) {
  const { language, ruleSet } = setup;
  const getResult = ({ word }) => {
    if (!filters.every((filter) => matchesFilter(word, filter))) {
      return null;
    }
    const tiles = joinsDigraphs ? splitIntoTiles(word, language) : [...word];
    const assignment = assignTiles(tiles, rack, boardTiles, ruleSet);
    if (assignment === null) {
      return null;
    }
    const isBingo = rack.length === 7 && tiles.length === 7 + boardTiles.length;
    const score = assignment.score + (isBingo ? ruleSet.bingoBonus : 0);
    return { ...assignment, word, score, isBingo };
  };
  return scanEntries(setup, getResult, RANKS[order]);
}

function getPuzzleResult(word, letters, ruleSet) {
  const assignment = assignTiles([...word], letters, [], ruleSet);
  return assignment && { ...assignment, word, isBingo: false };
}

export function scanAnagrams(setup, letters, minLength) {
  const getResult = ({ word }) =>
    word.length >= minLength ? getPuzzleResult(word, letters, setup.ruleSet) : null;
  return scanEntries(setup, getResult, RANKS.length);
}

export function scanCrosswordWords(setup, { pattern, length }) {
  const fitsSquares = (spelling) =>
    matchesPattern(spelling, pattern) && (length === undefined || spelling.length === length);
  const getResult = ({ word }) => {
    const transcription = word.replaceAll('Ä', 'AE').replaceAll('Ö', 'OE').replaceAll('Ü', 'UE');
    const spellings = setup.language === 'de' ? [word, transcription] : [word];
    return spellings.some(fitsSquares) ? getPuzzleResult(word, [], setup.ruleSet) : null;
  };
  return scanEntries(setup, getResult, RANKS.commonness);
}

export function scanHoneycombWords(setup, { letters, centerLetter }, getRank = RANKS.commonness) {
  const getResult = ({ word, tier }) => {
    if (
      word.length < 4 ||
      !word.includes(centerLetter) ||
      countLetters(word, letters) < word.length
    ) {
      return null;
    }
    const isPangram = new Set(word).size === 7;
    const points = (word.length === 4 ? 1 : word.length) + (isPangram ? 7 : 0);
    return { word, points, tier, isPangram, isPerfectPangram: isPangram && word.length === 7 };
  };
  const uncappedSetup = { ...setup, options: { ...setup.options, limit: Infinity } };
  const { words } = scanEntries(uncappedSetup, getResult, getRank);
  const totals = {
    wordCount: words.length,
    points: words.reduce((sum, { points }) => sum + points, 0),
    pangramCount: words.filter(({ isPangram }) => isPangram).length,
  };
  return { ...scanEntries(setup, getResult, getRank), totals };
}

export function scanPangramWords(setup, query) {
  const getRank = ({ isPangram, isPerfectPangram, tier }) =>
    100 * (Number(isPangram) + Number(isPerfectPangram)) - tier;
  return scanHoneycombWords(setup, query, getRank);
}

export function scanWordRelations(setup, word) {
  const listWords = (predicate, getRank) =>
    scanEntries(setup, (entry) => (predicate(entry.word) ? entry.word : null), getRank).words;
  const sortLetters = (text) => [...text].sort().join('');
  const tiles = splitIntoTiles(word, setup.language).join();
  const tileLists = listWords((other) => other.includes(word), RANKS.alphabet).map((other) =>
    splitIntoTiles(other, setup.language),
  );
  return {
    frontHooks: tileLists.filter((list) => list.slice(1).join() === tiles).map((list) => list[0]),
    backHooks: tileLists
      .filter((list) => list.slice(0, -1).join() === tiles)
      .map((list) => list.at(-1)),
    longerWords: listWords((other) => other !== word && other.startsWith(word), RANKS.commonness),
    anagrams: listWords(
      (other) => other !== word && sortLetters(other) === sortLetters(word),
      RANKS.alphabet,
    ),
  };
}

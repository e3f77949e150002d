/** `npm run match -w @word-finder/leave-tools -- [LANGUAGE...]` plays Smartest against Top score. */
import { rankPlaysByEquity, type Position } from '@word-finder/engine/board';
import { chooseTopScoreMove, type Move } from '@word-finder/engine/self-play';
import { parseLanguages, readGameRules } from './gameRules';
import { playMatch } from './playMatch';

const GAME_COUNT = 2000;

function chooseSmartestMove(position: Position): Move {
  const { plays, exchange } = rankPlaysByEquity(position, 1);
  return exchange === null && plays.length > 0
    ? plays[0]
    : { placements: [], leave: exchange?.leave ?? position.rack, score: 0 };
}

for (const language of parseLanguages(process.argv.slice(2))) {
  const { winCount, drawCount, meanSpread } = playMatch(
    chooseSmartestMove,
    chooseTopScoreMove,
    readGameRules(language),
    GAME_COUNT,
  );
  const winPercentage = ((100 * winCount) / GAME_COUNT).toFixed(1);
  console.log(
    `${language}: ${winCount} wins (${winPercentage}%) and ${drawCount} draws in ${GAME_COUNT} games, mean spread ${meanSpread.toFixed(1)}`,
  );
}

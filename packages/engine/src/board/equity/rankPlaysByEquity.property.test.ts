import fc from 'fast-check';
import { createPositionArbitrary, RULE_SET_CASES } from '../../../test/boardArbitraries';
import { CLASSIC, formatWord } from '../../../test/boards';
import { rankPlaysByEquity } from './rankPlaysByEquity';

const ENDGAME_CASE = ['an empty bag', { ...CLASSIC, tileCounts: { Q: 1, O: 3 } }];

test.each([...RULE_SET_CASES, ENDGAME_CASE])(
  'prunes none of the plays of highest equity with %s',
  (_, ruleSet) => {
    const property = fc.property(createPositionArbitrary(ruleSet), ({ position }) => {
      const sortedPlays = rankPlaysByEquity(position, Infinity).plays.sort(
        (first, second) => second.equity - first.equity,
      );

      for (const limit of [1, 10]) {
        expect(rankPlaysByEquity(position, limit).plays.map(formatWord)).toEqual(
          sortedPlays.slice(0, limit).map(formatWord),
        );
      }
    });

    fc.assert(property, { numRuns: 15, endOnFailure: true });
  },
);

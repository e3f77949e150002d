import fc from 'fast-check';
import { createPositionArbitrary, RULE_SET_CASES } from '../../test/boardArbitraries';
import { findReferenceScores, getPlayKey } from '../../test/referencePlays';
import { getCellTile } from './grid';
import { countPlays, findTopPlays } from './topPlays';

function formatPlays(plays) {
  return plays.map(({ placements, score }) => `${getPlayKey(placements)}: ${score}`);
}

describe.each(RULE_SET_CASES)('with %s', (_, ruleSet) => {
  const assertProperty = (numRuns, predicate) =>
    fc.assert(fc.property(createPositionArbitrary(ruleSet), predicate), {
      numRuns,
      endOnFailure: true,
    });

  test('finds the plays and scores of the brute-force reference', () => {
    assertProperty(12, ({ position, words }) => {
      const expected = Object.entries(findReferenceScores(position, words));

      expect(formatPlays(findTopPlays(position, Infinity)).sort()).toEqual(
        expected.map(([key, score]) => `${key}: ${score}`).sort(),
      );
      expect(countPlays(position)).toBe(expected.length);
    });
  });

  test('prunes none of the highest-scoring plays', () => {
    assertProperty(40, ({ position }) => {
      const sortedPlays = findTopPlays(position, Infinity).sort(
        (first, second) => second.score - first.score,
      );

      for (const limit of [1, 3, 10, 40]) {
        expect(formatPlays(findTopPlays(position, limit))).toEqual(
          formatPlays(sortedPlays.slice(0, limit)),
        );
      }
    });
  });

  test('splits the rack into the placements and the leave', () => {
    assertProperty(5, ({ position }) => {
      for (const { placements, leave } of findTopPlays(position)) {
        const placedTiles = placements.map(({ cell }) => getCellTile(cell));

        expect([...placedTiles, ...leave].sort()).toEqual([...position.rack].sort());
      }
    });
  });

  test('gives the same order for a reversed rack', () => {
    assertProperty(5, ({ position }) => {
      const reversedPosition = { ...position, rack: [...position.rack].reverse() };

      expect(formatPlays(findTopPlays(reversedPosition))).toEqual(
        formatPlays(findTopPlays(position)),
      );
    });
  });
});

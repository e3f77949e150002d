/** A parse of the tokens from a start index up to the exclusive index `end`. */
export interface Match<Value> {
  end: number;
  cost: number;
  value: Value;
}

/** Adds `match` unless `matches` has one with the same end that costs no more. */
export function addMatch<Value>(matches: Match<Value>[], match: Match<Value>): void {
  for (let index = 0; index < matches.length; index += 1) {
    if (matches[index].end === match.end) {
      if (match.cost < matches[index].cost) {
        matches[index] = match;
      }
      return;
    }
  }
  matches.push(match);
}

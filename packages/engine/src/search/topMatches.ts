export interface Match {
  word: string;
  score: number;
  /** Bit `n` is set if a blank supplies the letter at index `n`. */
  blankMask: number;
  isBingo: boolean;
  tier: number;
}

/** Keeps the `capacity` matches of the highest rank. Of equal ranks, the earliest added wins. */
export class TopMatches {
  /** The lowest rank that `add` accepts. It rises as better matches arrive. */
  minRank = 0;
  private readonly capacity: number;
  private readonly matchesByRank: Match[][] = [];
  private lowestRank = 0;
  private matchCount = 0;

  constructor(capacity: number) {
    this.capacity = capacity;
  }

  /** Precondition: `rank` is an integer of at least `minRank`. */
  add(match: Match, rank: number): void {
    const { matchesByRank, capacity } = this;
    while (matchesByRank.length <= rank) {
      matchesByRank.push([]);
    }
    matchesByRank[rank].push(match);
    this.matchCount++;
    if (this.matchCount < capacity) {
      return;
    }
    while (this.matchCount - matchesByRank[this.lowestRank].length >= capacity) {
      this.matchCount -= matchesByRank[this.lowestRank].length;
      matchesByRank[this.lowestRank++] = [];
    }
    this.minRank = this.lowestRank + 1;
  }

  /** Returns the matches by descending rank. */
  toArray(): Match[] {
    const groups = this.matchesByRank.slice().reverse();
    return ([] as Match[]).concat(...groups).slice(0, this.capacity);
  }
}

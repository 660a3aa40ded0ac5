interface Limits {
  leastGames: number;
  leastShare: number;
  leastCount?: number;
}

/** For groups of games, counts the games in which each key occurs. */
export class Shares {
  private readonly groups = new Map<
    string,
    {games: number; counts: Map<string, number>}
  >();

  add(name: string, keys: Iterable<string>): void {
    const group = this.groups.get(name) ?? {games: 0, counts: new Map()};
    this.groups.set(name, group);
    group.games += 1;
    for (const key of keys) {
      group.counts.set(key, (group.counts.get(key) ?? 0) + 1);
    }
  }

  /** Sorted. Undefined for a group with too few games. */
  common(
    name: string,
    {leastGames, leastShare, leastCount = 1}: Limits,
  ): string[] | undefined {
    const group = this.groups.get(name);
    if (!group || group.games < leastGames) {
      return undefined;
    }
    const least = Math.max(leastCount, leastShare * group.games);
    return [...group.counts]
      .flatMap(([key, count]) => (count >= least ? key : []))
      .sort();
  }
}

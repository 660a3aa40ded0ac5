import type {Match} from '@gma/analysis';
import {SAMPLE_PLAYERS, sampleHistory, sampleMatch} from '@gma/sample-matches';
import type {MatchRef, MatchSource} from '../../core/matchSource';
import {pageOf} from '../../core/matchSource/pageOf';
import {UpstreamError} from '../../core/upstream';
import {TEST_NOW} from './testServer';

const PATTERNS = sampleHistory(
  SAMPLE_PLAYERS[0].accountId,
  Date.parse(TEST_NOW) / 1000,
)
  .slice(0, 8)
  .map(entry => sampleMatch(entry.matchId))
  .filter(match => match?.timeline);

/** A match source that a test fills and breaks. It shows a game at once, whatever the clock says. */
export class ScriptedSource implements MatchSource {
  bringsReplays = true;
  isDown = false;
  readonly matches = new Map<number, Match>();
  readonly privateAccounts = new Set<number>();
  readonly failingMatches = new Set<number>();
  readonly fetched: number[] = [];
  readonly parsesRequested: number[] = [];

  /** Adds a simulated match. The accounts take the first seats, on Radiant. */
  add(accounts: number[], endedAt: string | Date, change: Partial<Match> = {}) {
    const pattern = PATTERNS[this.matches.size % PATTERNS.length];
    const match: Match = {
      ...pattern,
      id: 7_000_000_001 + this.matches.size,
      startedAt:
        Math.floor(new Date(endedAt).getTime() / 1000) - pattern.durationSec,
      players: pattern.players.map((player, seat) => ({
        ...player,
        accountId: accounts[seat] ?? null,
        name: accounts[seat] ? `Name ${accounts[seat]}` : null,
      })),
      ...change,
    };
    this.matches.set(match.id, match);
    return match;
  }

  /** One game a day, the newest a day before `TEST_NOW`. */
  addHistory(accounts: number[], count: number) {
    return Array.from({length: count}, (_, index) =>
      this.add(
        accounts,
        new Date(Date.parse(TEST_NOW) - (index + 1) * 86_400_000),
      ),
    );
  }

  /** Serves a match without its timeline, until the returned function is called. */
  withholdTimeline(match: Match) {
    this.matches.set(match.id, {...match, timeline: null});
    return () => this.matches.set(match.id, match);
  }

  async profile(accountId: number) {
    this.failIf(this.isDown);
    return {
      name: `Name ${accountId}`,
      avatarUrl: '',
      bracket: 4,
      simulated: false,
    };
  }

  async history(accountId: number, cursor: string | null) {
    this.failIf(this.isDown);
    if (this.privateAccounts.has(accountId)) {
      return 'private' as const;
    }
    const {games, nextCursor} = pageOf(
      [...this.matches.values()]
        .filter(match =>
          match.players.some(each => each.accountId === accountId),
        )
        .sort((a, b) => b.startedAt - a.startedAt)
        .map(match => ({matchId: match.id, startedAt: match.startedAt})),
      cursor,
    );
    return {games, nextCursor};
  }

  async match({matchId}: MatchRef) {
    this.failIf(this.isDown || this.failingMatches.has(matchId));
    this.fetched.push(matchId);
    return this.matches.get(matchId) ?? null;
  }

  async requestParse(matchId: number) {
    this.parsesRequested.push(matchId);
  }

  private failIf(broken: boolean) {
    if (broken) {
      throw new UpstreamError('The scripted source is down');
    }
  }
}

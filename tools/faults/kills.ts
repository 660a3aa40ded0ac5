import {sumBy} from '@gma/analysis';
import {MatchPage, ReportList, type WeeklyReport} from '@gma/contract';
import {DAY_MS} from '@gma/server/clock';
import {withArena, type Arena, type DatabaseKind} from './arena';
import {forAll, until} from './pacing';
import {
  askForReviews,
  awaitImports,
  checkReviews,
  countInInbox,
  importedRegulars,
  importOf,
  problemsOf,
  regulars,
  startImports,
  type Regular,
} from './regulars';

const QUIET = {LOG_LEVEL: 'error'};
const TOO_LATE = 'The work had ended before the kill, so the run shows nothing';

/** Imports that were acknowledged must end with each game once, unasked. */
export function killDuringImports(database: DatabaseKind): Promise<string[]> {
  const size = {players: 20, games: 60, lastAt: Date.now() - DAY_MS};
  const all = size.players * size.games;
  async function run(arena: Arena): Promise<string[]> {
    const players = await regulars(arena, size);
    await startImports(arena, players);
    let stored = 0;
    for (const share of [0.1, 0.4]) {
      await until('games to be stored', async () => {
        const statuses = await forAll(players, each => importOf(arena, each));
        stored = sumBy(statuses, status => status.imported);
        return stored >= share * all;
      });
      await arena.crash();
      console.log(`Killed with ${stored} of ${all} games imported`);
    }
    await awaitImports(arena, players);
    const problems = await forAll(players, async player => {
      const {matches} = MatchPage.parse(
        await arena.call(player.token, 'GET', '/matches?limit=200'),
      );
      const {imported} = await importOf(arena, player);
      return problemsOf(player, [
        matches.map(({id}) => id).join() !== player.matchIds.join() &&
          `lists ${matches.length} games, or the wrong ones`,
        imported !== size.games && `counts ${imported} games`,
      ]);
    });
    return stored < all ? problems.flat() : [TOO_LATE];
  }
  return withArena(QUIET, run, database);
}

export function killDuringReviews(database: DatabaseKind): Promise<string[]> {
  async function run(arena: Arena): Promise<string[]> {
    const players = await importedRegulars(arena, {
      players: 60,
      games: 4,
      lastAt: Date.now() - DAY_MS,
    });
    const acknowledged = (): number =>
      sumBy(players, player => player.reviewIds.size);

    const asking = forAll(players, player => askForReviews(arena, player)).then(
      () => [TOO_LATE],
      (error: Error) => (error instanceof TypeError ? [] : [error.message]),
    );
    await until('reviews to be asked for', () => acknowledged() >= 70);
    await arena.crash();
    console.log(
      `Killed with ${acknowledged()} reviews acknowledged, and more being asked for`,
    );
    const problems = [await asking];
    problems.push(
      ...(await forAll(players, each => checkReviews(arena, each))),
    );

    // As an app does, everyone asks again.
    await forAll(players, player => askForReviews(arena, player));
    problems.push(
      ...(await forAll(players, each => checkReviews(arena, each))),
    );
    return problems.flat();
  }
  return withArena(QUIET, run, database);
}

/** The players joined eight days ago. A restarted backend has the real time, so that is where the clock moves to. */
export function killDuringMonday(database: DatabaseKind): Promise<string[]> {
  async function run(arena: Arena): Promise<string[]> {
    const joinedAt = Date.now() - 8 * DAY_MS;
    await arena.setClock(new Date(joinedAt));
    const players = await importedRegulars(arena, {
      players: 200,
      games: 2,
      lastAt: joinedAt,
    });
    async function reportsOf({token}: Regular): Promise<WeeklyReport[]> {
      return ReportList.parse(await arena.call(token, 'GET', '/reports'))
        .reports;
    }
    const before = (await forAll(players.slice(0, 1), reportsOf)).flat().length;
    const hasReport = async (player: Regular): Promise<boolean> =>
      (await reportsOf(player)).length > before;

    await arena.setClock(new Date());
    let seen: boolean[] = [];
    await until('the first reports', async () => {
      seen = await forAll(
        players.filter((_, n) => n % 10 === 0),
        hasReport,
      );
      return seen.includes(true);
    });
    await arena.crash();
    console.log(
      `Killed with reports for ${seen.filter(Boolean).length} of ${seen.length} watched players`,
    );

    await forAll(players, player => until('a report', () => hasReport(player)));
    const problems = await forAll(players, async player => {
      const weeks = (await reportsOf(player)).map(report => report.weekStart);
      const told = await countInInbox(arena, player, 'weekly_report');
      return problemsOf(player, [
        new Set(weeks).size < weeks.length && 'has a week twice',
        told !== 1 && `was told ${told} times of the report`,
      ]);
    });
    return seen.includes(false) ? problems.flat() : [TOO_LATE];
  }
  return withArena(QUIET, run, database);
}

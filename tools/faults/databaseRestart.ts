import {setTimeout as sleep} from 'node:timers/promises';
import {DAY_MS} from '@gma/server/clock';
import {Refusal} from '../client';
import {withArena, type Arena} from './arena';
import {checkGoals, setGoal} from './goals';
import {forAll, until} from './pacing';
import {
  askForReviews,
  awaitImports,
  checkReviews,
  regulars,
  type Regular,
} from './regulars';

const PLAYERS = 60;
const GOALS_EACH = 8;
const RESTARTS = 3;
const RETRY_MS = 100;

/** Players import, set goals and ask for reviews while PostgreSQL crashes. Neither backend process may end. */
export function restartDatabaseUnderLoad(): Promise<string[]> {
  return withArena({LOG_LEVEL: 'silent'}, async arena => {
    const workerUrl = await arena.addWorker();
    const players = await regulars(arena, {
      players: PLAYERS,
      games: 4,
      lastAt: Date.now() - DAY_MS,
    });
    const tally = {goals: 0, unavailable: 0, hasEnded: false};
    const load = forAll(players, player => play(arena, player, tally)).finally(
      () => (tally.hasEnded = true),
    );
    async function restarts(): Promise<void> {
      for (let turn = 0; turn < RESTARTS; turn++) {
        const share = (turn + 0.3) / RESTARTS;
        await until(
          'load',
          () => tally.hasEnded || tally.goals >= share * PLAYERS * GOALS_EACH,
        );
        await arena.restartDatabase();
      }
    }
    const [problems] = await Promise.all([load, restarts()]);
    console.log(
      `${RESTARTS} restarts, ${tally.goals} goals acknowledged, ${tally.unavailable} calls answered 503`,
    );
    await until(
      'the worker',
      async () => (await fetch(`${workerUrl}/ready`)).ok,
    );
    problems.push(
      ...(await forAll(players, each => checkReviews(arena, each))),
    );
    return tally.unavailable > 0 ? problems.flat() : ['No call met an outage'];
  });
}

async function play(
  arena: Arena,
  player: Regular,
  tally: {goals: number; unavailable: number},
): Promise<string[]> {
  /** Tries again after a 503, and lets any other fault end the run. */
  async function patiently<Result>(
    work: () => Promise<Result>,
  ): Promise<Result> {
    for (;;) {
      try {
        return await work();
      } catch (error) {
        if (!(error instanceof Refusal && error.status === 503)) {
          throw error;
        }
        tally.unavailable++;
        await sleep(RETRY_MS);
      }
    }
  }
  const {token} = player;
  await patiently(() => arena.call(token, 'POST', '/import/refresh'));
  await patiently(() => awaitImports(arena, [player]));

  let tries = 0;
  const labels: string[] = [];
  while (labels.length < GOALS_EACH) {
    await patiently(async () => {
      const label = `Goal ${++tries}`;
      await setGoal(arena, player, label);
      labels.push(label);
    });
    tally.goals++;
    if (labels.length === 2) {
      await patiently(() => askForReviews(arena, player));
    }
  }
  return patiently(() => checkGoals(arena, player, labels));
}

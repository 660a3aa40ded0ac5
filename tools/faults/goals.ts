import {GoalList} from '@gma/contract';
import {Refusal, type Client} from '../client';
import {problemsOf, type Regular} from './regulars';

/** The smallest write that a player can make. */
export async function setGoal(
  client: Client,
  {token}: Regular,
  label: string,
): Promise<void> {
  await client.call(token, 'POST', '/goals', {
    metric: 'custom',
    label,
    windowGames: 5,
  });
}

/** Each acknowledged goal must exist once. */
export async function checkGoals(
  client: Client,
  player: Regular,
  labels: string[],
): Promise<string[]> {
  const {goals} = GoalList.parse(
    await client.call(player.token, 'GET', '/goals'),
  );
  return problemsOf(
    player,
    labels.map(label => {
      const copies = goals.filter(goal => goal.label === label).length;
      return copies !== 1 && `has "${label}" ${copies} times`;
    }),
  );
}

/** False on a 503. Any other fault ends the run. */
export function isServed(call: Promise<unknown>): Promise<boolean> {
  return call.then(
    () => true,
    error =>
      error instanceof Refusal && error.status === 503
        ? false
        : Promise.reject(error),
  );
}

import {heroById} from '../game/heroes';
import {itemById} from '../game/items';
import {fightJobsOf, type FightJob} from '../heroes';
import {at} from '../numbers';
import type {PlayerView} from '../study/playerView';

/** The main one first. Undefined for an unknown hero, and in Ability Draft. */
function jobsOf({
  facts,
  player,
  position,
}: PlayerView): readonly FightJob[] | undefined {
  return fightJobsOf(at(facts.contexts, player).heroId, position);
}

export function hasJob(view: PlayerView, ...jobs: FightJob[]): boolean {
  return jobsOf(view)?.some(job => jobs.includes(job)) ?? false;
}

/** As `hasJob`, but an unknown hero might have any job. */
export function mayHaveJob(view: PlayerView, ...jobs: FightJob[]): boolean {
  return !jobsOf(view) || hasJob(view, ...jobs);
}

/** Whether the hero, as it was built, is meant to start fights or to stand at their front. */
export function goesInFirst(view: PlayerView): boolean {
  const mainJob = jobsOf(view)?.[0];
  if (mainJob === undefined) {
    return view.position === 3;
  }
  return (
    mainJob === 'initiator' ||
    mainJob === 'frontliner' ||
    (hasJob(view, 'initiator', 'controller') &&
      view.line.items.some(id => itemById(id)?.key.endsWith('blink')))
  );
}

/** A scoreboard's position is a guess from the farm itself, so a support hero with little farm may well have supported. */
export function mayHaveSupported({support, replay, line}: PlayerView): boolean {
  const roles = heroById(line.heroId)?.roles ?? [];
  return (
    support ||
    (!replay && roles.includes('Support') && !roles.includes('Carry'))
  );
}

/** A core who is meant to be on the other side of the map. */
export function playsApart(view: PlayerView): boolean {
  return !view.support && hasJob(view, 'split_pusher');
}

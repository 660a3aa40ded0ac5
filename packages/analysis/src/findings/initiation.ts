import {decidingSpellsOf, fightJobsOf} from '../heroes';
import type {DeathScene} from '../study/deathScenes';
import type {ReplayView} from '../study/playerView';
import {hasCast, heroesHaveOwnKits} from './kits';

/** The deciding spell that an initiator cast in the fight where they were the first of their team to die. */
export function initiationOf(
  {fight, wholeFight}: DeathScene,
  view: ReplayView,
): string | null {
  const {heroId} = view.line;
  const wentFirst =
    fight?.alliesDeadBefore === 0 &&
    fightJobsOf(heroId, view.position)?.includes('initiator') &&
    heroesHaveOwnKits(view);
  return wentFirst
    ? (decidingSpellsOf(heroId, 'fight')?.find(spell =>
        hasCast(wholeFight, view.player, spell),
      ) ?? null)
    : null;
}

/** Going first is an initiator's job, so dying for a fight that came out level on kills is no mistake. */
export function initiatedFairTrade(
  scene: DeathScene,
  view: ReplayView,
): boolean {
  return (
    scene.fight !== null &&
    scene.fight.kills >= scene.fight.losses &&
    initiationOf(scene, view) !== null
  );
}

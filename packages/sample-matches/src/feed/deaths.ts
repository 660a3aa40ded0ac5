import {
  at,
  HARD_DISABLES,
  heroKnowledgeOf,
  LANING_ENDS_SEC,
  spellDoesAny,
  type DeathScene,
  type Place,
  type ReplayView,
} from '@gma/analysis';
import {Dice} from '../dice';

/** How one of a match's deaths looked from the player's seat. */
export interface Ending {
  scene: DeathScene;
  place: Place;
  fallSec: number;
  /** The last seconds of the fall are spent stunned. */
  stunSec: number;
  isAlone: boolean;
  /** Outside a fight, no log says what was pressed: it is everything, or nothing. */
  pressesAll: boolean;
}

/** Radiant's; Dire's are these, turned about the centre. */
const SPOTS = {
  lanes: {safe: [170, 88], mid: [124, 124], off: [84, 160]},
  base: [86, 90],
  forward: [
    [128, 158],
    [130, 156],
    [176, 124],
  ],
} as const;

export function spotFor(
  {side}: ReplayView,
  [x, y]: readonly [number, number],
): Place {
  return side === 'radiant' ? {x, y} : {x: 253 - x, y: 253 - y};
}

export function laneSpotOf(view: ReplayView): Place {
  const {position} = view;
  const lane =
    position === 2 ? 'mid' : [1, 5].includes(position) ? 'safe' : 'off';
  return spotFor(view, SPOTS.lanes[lane]);
}

/** The times, killers and fight places are the match's own. */
export function endingsOf(view: ReplayView): Ending[] {
  const dice = new Dice(view.match.id % 1_000_003);
  return view.scenes.map(scene => {
    const {killer, wholeFight, timeSec} = scene;
    const killerSpells = Object.keys(
      heroKnowledgeOf(view.match.players[killer ?? -1]?.heroId ?? 0)?.spells ??
        {},
    );
    const canHold = killerSpells.some(key => spellDoesAny(key, HARD_DISABLES));
    const isHeld = canHold && !wholeFight && dice.chance(0.4);
    const fallSec = isHeld ? 4 : dice.whole(6, 9);
    const isLaning = timeSec < LANING_ENDS_SEC;
    return {
      scene,
      place:
        wholeFight?.parts?.[view.player]?.deathPlaces[0] ??
        (scene.underSiege
          ? spotFor(view, SPOTS.base)
          : isLaning
            ? laneSpotOf(view)
            : spotFor(view, at(SPOTS.forward, dice.whole(0, 2)))),
      fallSec,
      stunSec: isHeld ? fallSec : canHold ? 2 : 0,
      pressesAll: !wholeFight && !isHeld && dice.chance(0.4),
      isAlone:
        !wholeFight &&
        !isLaning &&
        !scene.underSiege &&
        scene.alliesLost.length === 0,
    };
  });
}

import type {RecordedDeath} from '@gma/contract';
import {mapAreaOf} from '../game/mapAreas';
import {incomeScale, LANING_ENDS_SEC} from '../game/mechanics';
import {spellDoesAny} from '../heroes';
import {at} from '../numbers';
import {deathSecOf, HERO_STATES} from '../recording';
import type {DeathScene} from '../study/deathScenes';
import type {PlayerView} from '../study/playerView';
import type {DeathRecap, RecapSave} from '../study/recorded';
import {attackersOf} from './attack';
import {
  canPress,
  fallOf,
  isIn,
  longestSec,
  REACTION_SEC,
  spanOf,
  type Span,
} from './fall';
import {wouldHaveHelped} from './saves';
import {farAllyDistance, missingBefore} from './surroundings';

export {FAR_ALLY} from './surroundings';

/** From then on, in a normal game, gold is rightly kept for buyback. */
export const BUYBACK_MATTERS_SEC = 30 * 60;
const STRIP_SEC = 10;
/** The feed's clock and the replay's differ by up to this much. */
const SAME_DEATH_SEC = 3;
/** The longest Berserker's Call. */
const HIDDEN_DISABLE_SEC = 3;
const CLOSE_CALL_SEC = 4;

export function recapOf(view: PlayerView, death: RecordedDeath): DeathRecap {
  const {match} = view;
  const feedSec = deathSecOf(death);
  const scene = view.replay
    ? view.scenes.find(
        ({timeSec}) => Math.abs(timeSec - feedSec) <= SAME_DEATH_SEC,
      )
    : undefined;
  const place = {x: death.x, y: death.y};
  const span = spanOf(death);
  const strip = stripOf(death);
  const pace = incomeScale(match.queue);
  const shortBy = (death.buybackCost ?? 0) - death.gold;
  return {
    timeSec: scene?.timeSec ?? feedSec,
    place,
    area: mapAreaOf(place, match.patch),
    ...(span
      ? attackFactsOf(view, death, span, strip, scene)
      : {
          fall: null,
          saves: [],
          pressable: [],
          missing: null,
          allyDistance: null,
        }),
    hadScroll: death.hadScroll,
    lackedScroll:
      span !== null && !death.hadScroll && feedSec >= LANING_ENDS_SEC / pace,
    buybackShortBy:
      shortBy > 0 && feedSec >= BUYBACK_MATTERS_SEC / pace && !scene?.boughtBack
        ? shortBy
        : null,
    paidOff: scene?.paidOff ?? false,
    seconds: strip.map(index =>
      index < 0
        ? null
        : {
            health: at(death.health, index),
            mana: at(death.mana, index),
            state: HERO_STATES.find(state => isIn(death, index, state)) ?? null,
          },
    ),
  };
}

/** For each of the last seconds, the entry that was current in it, or -1. */
function stripOf(death: RecordedDeath): number[] {
  const living = death.clock.slice(0, -1);
  const firstSec = deathSecOf(death) - STRIP_SEC;
  return Array.from({length: STRIP_SEC}, (_, second) =>
    living.findLastIndex(sec => sec <= firstSec + second),
  );
}

function attackFactsOf(
  view: PlayerView,
  death: RecordedDeath,
  span: Span,
  strip: number[],
  scene: DeathScene | undefined,
): Pick<
  DeathRecap,
  'fall' | 'saves' | 'pressable' | 'missing' | 'allyDistance'
> {
  const attackers = attackersOf(view, death, span, scene);
  const hiddenDisable = attackers
    .flatMap(({spells}) => spells)
    .find(spell => spellDoesAny(spell, ['taunt', 'fear']));
  const fall = fallOf(death, span, hiddenDisable ?? null);
  const neededSec = REACTION_SEC + (hiddenDisable ? HIDDEN_DISABLE_SEC : 0);
  const attack = {
    attackers,
    wasSilenced: fall.silencedSec >= REACTION_SEC,
    isCloseCall:
      deathSecOf(death) < LANING_ENDS_SEC && fall.freeSec >= CLOSE_CALL_SEC,
  };
  const actives = [true, false].flatMap(isItem =>
    Object.entries(isItem ? death.items : death.spells).flatMap(
      ([key, letters]) => {
        const fate = fateOf(death, span, letters, isItem, neededSec);
        const ready = strip.map(index => letters[index] === 'r');
        return fate ? {key, isItem, fate, ready} : [];
      },
    ),
  );
  return {
    fall,
    saves: actives.filter(({key, isItem}) =>
      wouldHaveHelped(key, isItem, attack),
    ),
    pressable: actives.flatMap(({key, fate}) => (fate === 'unused' ? key : [])),
    missing: missingBefore(view, death, span.start),
    allyDistance: farAllyDistance(death, span.start),
  };
}

/** Null for one that was ready, but with no time to press it. */
function fateOf(
  death: RecordedDeath,
  span: Span,
  letters: string,
  isItem: boolean,
  neededSec: number,
): RecapSave['fate'] | null {
  // The death's own post shows a press in the last moment.
  if (/r[m-]*c/.test(letters)) {
    return 'used';
  }
  const isPressable = (index: number): boolean =>
    index >= firstSightOf(death) &&
    letters[index] === 'r' &&
    canPress(death, index, isItem) &&
    // With one defence running, the next can wait.
    !isIn(death, index, 'immune');
  if (longestSec(death, span, isPressable) >= neededSec) {
    return 'unused';
  }
  const during = letters.slice(span.start, -1);
  if (/^c+$/.test(during)) {
    return 'cooldown';
  }
  return /^m+$/.test(letters.slice(span.start + 1, -1)) ? 'no_mana' : null;
}

/** The first entry with an enemy near. Damage before it was no cue to press anything. */
function firstSightOf({sight}: RecordedDeath): number {
  const firsts = (sight?.enemies ?? [])
    .map(({seen}) => seen.indexOf('n'))
    .filter(index => index >= 0);
  return firsts.length > 0 ? Math.min(...firsts) : 0;
}

import {
  at,
  isDeadAt,
  itemByKey,
  kitAt,
  LANING_ENDS_SEC,
  otherSide,
  sideOf,
  spellMechanicsOf,
  studyMatch,
  teamOf,
  totalAt,
  type Match,
  type Place,
  type ReplayView,
} from '@gma/analysis';
import {endingsOf, laneSpotOf, spotFor, type Ending} from './deaths';
import {postOf, type Seat, type SeenHero} from './post';

export {postOf, type Seat};

const START_SEC = -30;
/** Posts come each second near a death, and otherwise as seldom as a recording allows. */
const BUILD_UP_SEC = 30;
const LEAST_LIFE_SEC = 15;
const QUIET_STEP_SEC = 3;
const FARM: [number, number] = [128, 98];
const FAR_CORNER: [number, number] = [170, 168];
const COOLDOWN_SEC = 40;
const SLOTS = 6;

/** What the game's feed would have posted to one player of a simulated match. None without a replay. */
export function* samplePosts(
  match: Match,
  player: number,
): Generator<Record<string, unknown>> {
  const view = at(studyMatch(match).views, player);
  if (!view.replay) {
    return;
  }
  const endings = endingsOf(view);
  for (let sec = START_SEC; sec < match.durationSec; sec++) {
    const ending = endings.find(
      ({scene}) => sec <= scene.timeSec && sec >= scene.timeSec - BUILD_UP_SEC,
    );
    if (ending || sec % QUIET_STEP_SEC === 0) {
      yield postOf(seatAt(view, sec, ending));
    }
  }
  yield postOf({...seatAt(view, match.durationSec), winner: match.winner});
}

function seatAt(view: ReplayView, sec: number, ending?: Ending): Seat {
  const {match, replay, player, side, line, own} = view;
  const {sampleTimes, roshanKills} = replay.timeline;
  const leftSec = (ending?.scene.timeSec ?? Infinity) - sec;
  const place =
    ending?.place ??
    (sec < LANING_ENDS_SEC ? laneSpotOf(view) : spotFor(view, FARM));
  const fallen = replay.deathsOf.map(
    deaths => deaths.filter(({timeSec}) => timeSec <= sec).length,
  );
  const lossesOf = (team: typeof side): number =>
    teamOf(team).reduce((sum, each) => sum + at(fallen, each), 0);
  const earnedBy = (time: number): number =>
    totalAt(own.gold, sampleTimes, Math.max(0, time));
  const boughtSec = own.purchases.findLast(
    each => each.timeSec <= sec,
  )?.timeSec;
  const kit = kitAt(view, player, sec);
  // What the fight's log shows pressed is pressed as the damage starts.
  const part = ending?.scene.wholeFight?.parts?.[player];
  const cooldownOf = (wasUsed: boolean): number =>
    ending && (wasUsed || ending.pressesAll) && leftSec < ending.fallSec
      ? COOLDOWN_SEC + leftSec
      : 0;
  return {
    ...place,
    matchId: match.id,
    heroId: line.heroId,
    side,
    clockSec: sec,
    score: {radiant: lossesOf('dire'), dire: lossesOf('radiant')},
    deaths: at(fallen, player),
    lastHits: Math.round(totalAt(own.lastHits, sampleTimes, Math.max(0, sec))),
    gold: Math.round(earnedBy(sec) - earnedBy(boughtSec ?? 0)),
    buybackCost: Math.round(200 + earnedBy(sec) / 13),
    // The match's respawn times are not the game's, so a death can come before the last is over.
    health:
      isDeadAt(replay, player, sec) && leftSec > LEAST_LIFE_SEC
        ? 0
        : Math.min(100, Math.ceil((100 * leftSec) / (ending?.fallSec ?? 1))),
    mana: 70,
    states:
      ending && leftSec > 0 && leftSec <= ending.stunSec ? ['stunned'] : [],
    spells: Object.fromEntries(
      kit.spells.map(key => [
        key,
        spellMechanicsOf(key)?.isPassive
          ? null
          : cooldownOf(part?.spellsCast[key] !== undefined),
      ]),
    ),
    items: Object.fromEntries(
      heldOf(kit.items).map(key => [
        key,
        cooldownOf(part?.itemsUsed.includes(key) ?? false),
      ]),
    ),
    // It is spent on the way back from the first death after the lanes.
    hasScroll: !view.scenes
      .filter(({timeSec}) => timeSec >= LANING_ENDS_SEC)
      .slice(0, 1)
      .some(({timeSec, deadSec}) => {
        const backSec = sec - timeSec - deadSec;
        return backSec > 0 && backSec < 180;
      }),
    minimap: minimapAt(view, sec, place, ending),
    roshanKillsSec: roshanKills
      .map(({timeSec}) => timeSec)
      .filter(timeSec => timeSec <= sec),
  };
}

/** The latest purchases that have not gone into another. */
function heldOf(bought: readonly string[]): string[] {
  return bought
    .filter(key => !bought.some(item => itemByKey(item)?.parts.includes(key)))
    .slice(-SLOTS);
}

function minimapAt(
  view: ReplayView,
  sec: number,
  place: Place,
  ending?: Ending,
): Seat['minimap'] {
  const {match, replay, side} = view;
  const isAttack =
    ending !== undefined && ending.scene.timeSec - sec <= ending.fallSec;
  const enemies = teamOf(otherSide(side));
  const killer = ending?.scene.killer ?? -1;
  const gankers = ending?.isAlone
    ? [killer, ...enemies.filter(enemy => enemy !== killer).slice(0, 2)]
    : [];
  const placeOf = (other: number): Place | null => {
    if (sideOf(other) === side) {
      return ending?.isAlone ? spotFor(view, FARM) : place;
    }
    if (isAttack && (other === killer || ending.scene.wholeFight)) {
      return place;
    }
    return gankers.includes(other) ? null : spotFor(view, FAR_CORNER);
  };
  const seen = (team: readonly number[]): SeenHero[] =>
    team.flatMap(other => {
      const where = other === view.player ? null : placeOf(other);
      return where
        ? {
            ...where,
            heroId: at(match.players, other).heroId,
            isDead: isDeadAt(replay, other, sec),
          }
        : [];
    });
  return {allies: seen(teamOf(side)), enemies: seen(enemies)};
}

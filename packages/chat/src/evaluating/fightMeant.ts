import {
  fightAreaOf,
  heroById,
  holds,
  itemByKey,
  kitKeysOf,
  maxBy,
  swingFor,
  type FightFacts,
  type PlayerView,
  type ReplayView,
  type StudiedFight,
} from '@gma/analysis';
import type {ChatFact} from '@gma/wording';
import {
  isWithin,
  momentOf,
  NEAR_SEC,
  nearest,
  nth,
  type Asking,
  type Facts,
} from './answer';
import {BIG_ITEM_COST} from './purchases';

/** The one fight that a question means. Undefined where it means none in particular, and null where there is no such fight. */
export function fightMeant(
  asking: Asking,
  {replay, side, match}: ReplayView,
): StudiedFight | null | undefined {
  const {span, place, rank, has} = asking;
  const timeSec = momentOf(asking);
  if (timeSec !== null) {
    return (
      nearest(replay.fights, timeSec, fight => [
        fight.firstDeathSec,
        fight.lastDeathSec,
      ])?.entry ?? null
    );
  }
  const isAt = (fight: StudiedFight): boolean =>
    has('roshan')
      ? fightAreaOf(fight, match)?.name === 'roshan_pit' ||
        ([undefined, 'top_river', 'bottom_river'].includes(
          fightAreaOf(fight, match)?.name,
        ) &&
          replay.timeline.roshanKills.some(
            kill => Math.abs(kill.timeSec - fight.firstDeathSec) <= NEAR_SEC,
          ))
      : fightAreaOf(fight, match)?.name === 'base' ||
        replay.objectives.some(
          ({kind, timeSec: fellSec}) =>
            kind === 'barracks' &&
            Math.abs(fellSec - fight.firstDeathSec) <= NEAR_SEC,
        );
  const isPlaced = asking.topic === 'fights' && has('roshan', 'barracks');
  const list = replay.fights.filter(
    fight => isWithin(span, fight.firstDeathSec) && (!isPlaced || isAt(fight)),
  );
  if (place !== null && !(place === 1 && has('die'))) {
    return nth(list, place) ?? null;
  }
  const isOne =
    has('one', 'biggest') ||
    rank === 'worst' ||
    rank === 'best' ||
    isPlaced ||
    (has('what') &&
      has('fault', 'lost', 'won') &&
      !has('several') &&
      asking.want === 'fact');
  const sign =
    rank === 'worst' || has('lost', 'fault', 'wentWrong')
      ? -1
      : rank === 'best' || has('won')
        ? 1
        : 0;
  return isOne && !(has('several') && !isPlaced)
    ? (maxBy(list, fight =>
        sign === 0
          ? Math.abs(swingFor(fight, side))
          : sign * swingFor(fight, side),
      ) ?? null)
    : undefined;
}

export function pressedIn(
  {parts}: StudiedFight,
  {player, line, match}: PlayerView,
): Facts {
  const part = parts?.[player];
  const kit = kitKeysOf(heroById(line.heroId)?.key ?? '');
  return [
    part &&
      match.timeline &&
      holds(match.timeline, 'fightDetails') && {
        kind: 'pressed',
        player,
        spells: Object.keys(part.spellsCast).filter(key => kit.includes(key)),
        items: part.itemsUsed.filter(
          key => (itemByKey(key)?.cost ?? 0) > BIG_ITEM_COST,
        ),
      },
  ];
}

export function fightRecordOf(
  {player}: PlayerView,
  list: FightFacts[],
): ChatFact & {kind: 'fightRecord'} {
  const whereWas = (presence: string): number[] =>
    list
      .filter(({share}) => share.presence === presence)
      .map(({startSec}) => startSec);
  return {
    kind: 'fightRecord',
    player,
    present: whereWas('present').length,
    absent: whereWas('absent'),
    dead: whereWas('dead').length,
    diedFirst: list.filter(fight => fight.diedFirst).length,
  };
}

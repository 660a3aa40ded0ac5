import {itemById} from '../../game/items';
import {isSupport} from '../../game/roles';
import {heroInGameOf, itemAgainstSpell, itemAnswersTo} from '../../heroes';
import {otherSide, teamOf} from '../../match/sides';
import {at, maxBy, sumBy} from '../../numbers';
import {LANING_ENDS_SEC, type LaneResult} from '../../study/lanes';
import type {PlayerView, ReplayView} from '../../study/playerView';

/** What the player did well against particular enemies, who are player indexes. */
export type MatchupStrength =
  | {
      kind: 'won_lane';
      lane: LaneResult;
      /** The player's own, on those opponents. */
      kills: number;
    }
  | {
      kind: 'shut_down';
      enemy: number;
      /** Of the enemy's `deaths`. */
      kills: number;
      deaths: number;
      gpm: number;
      usualGpm: number;
    }
  | {
      kind: 'right_item';
      item: string;
      enemy: number;
      spell: string;
      result: 'stops' | 'removes';
    };

const SHUT_DOWN = {kills: 3, shareOfDeaths: 0.4, gpmZ: -0.5};
const MOST_DANGEROUS = 3;

function killsOn(
  {replay, player}: ReplayView,
  enemy: number,
  untilSec = Infinity,
): number {
  return at(replay.deathsOf, enemy).filter(
    ({killer, timeSec}) => killer === player && timeSec < untilSec,
  ).length;
}

export function wonLane(view: ReplayView): MatchupStrength | null {
  const {lane} = view;
  return lane?.outcome === 'won' &&
    view.replay.judgedUntilSec >= LANING_ENDS_SEC
    ? {
        kind: 'won_lane',
        lane,
        kills: sumBy(lane.opponents, enemy =>
          killsOn(view, enemy, LANING_ENDS_SEC),
        ),
      }
    : null;
}

/** An enemy core whom the player kept killing, and who stayed poor. */
export function shutDown(view: ReplayView): MatchupStrength | null {
  const {facts, match, replay} = view;
  if (replay.judgedUntilSec < match.durationSec) {
    return null;
  }
  const victims = teamOf(otherSide(view.side)).flatMap(enemy => {
    const gpm = at(facts.comparisons, enemy).gpm;
    const {deaths} = at(match.players, enemy);
    const kills = killsOn(view, enemy);
    return gpm &&
      gpm.z <= SHUT_DOWN.gpmZ &&
      !isSupport(at(facts.positions, enemy)) &&
      kills >= Math.max(SHUT_DOWN.kills, SHUT_DOWN.shareOfDeaths * deaths)
      ? {
          kind: 'shut_down' as const,
          enemy,
          kills,
          deaths,
          gpm: gpm.value,
          usualGpm: gpm.expected,
        }
      : [];
  });
  return maxBy(victims, ({kills}) => kills) ?? null;
}

/** An item that works against a spell of their most dangerous heroes, for a player who then died less than their peers. */
export function rightItem({
  facts,
  match,
  player,
  position,
  side,
  line,
  comparisons,
}: PlayerView): MatchupStrength | null {
  if ((comparisons.deaths?.z ?? 0) >= 0) {
    return null;
  }
  const heroOf = (index: number): number => at(facts.contexts, index).heroId;
  const held = line.items.map(id => itemById(id)?.key);
  const deadliestFirst = [...teamOf(otherSide(side))].sort(
    (a, b) => at(match.players, b).kills - at(match.players, a).kills,
  );
  for (const enemy of deadliestFirst.slice(0, MOST_DANGEROUS)) {
    for (const {item, spell} of itemAnswersTo(
      heroOf(enemy),
      heroOf(player),
      position,
    ) ?? []) {
      const result = held.includes(item)
        ? itemAgainstSpell(item, spell)?.result
        : undefined;
      if (
        (result === 'stops' || result === 'removes') &&
        heroInGameOf(match, enemy).spells.includes(spell)
      ) {
        return {kind: 'right_item', item, enemy, spell, result};
      }
    }
  }
  return null;
}

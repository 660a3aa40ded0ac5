import {teamOf} from '../match/sides';
import {at, sumBy} from '../numbers';
import {tookPart, type StudiedFight} from './fights';
import type {ReplayView} from './playerView';
import {isDeadAt} from './replay';
import {holds} from '../match';

/** What one player did in one fight. */
export interface FightShare {
  /** `absent`: alive, with no damage, healing or death in it. `unknown`: the parse has no figures for this fight. */
  presence: 'present' | 'absent' | 'dead' | 'unknown';
  kills: number;
  died: boolean;
  damage: number;
  /** 0 for a core, whose healing is mostly lifesteal. */
  healing: number;
  teamDamage: number;
  dealtMost: boolean;
}

export function shareIn(
  fight: StudiedFight,
  {player, side, replay, support}: ReplayView,
): FightShare {
  const {parts} = fight;
  const {damage = 0, healing = 0, deaths = 0} = parts?.[player] ?? {};
  const died = holds(replay.timeline, 'kills')
    ? fight.deaths.some(death => death.player === player)
    : deaths > 0;
  const kills = fight.deaths.filter(death => death.killer === player).length;
  const damageOf = (ally: number): number =>
    parts ? at(parts, ally).damage : 0;
  let presence: FightShare['presence'] = parts ? 'absent' : 'unknown';
  // Poison and summons go on dealing damage after their owner has died.
  const wasDeadThroughout = [fight.firstDeathSec, fight.lastDeathSec].every(
    timeSec => isDeadAt(replay, player, timeSec),
  );
  if (
    died ||
    kills > 0 ||
    (parts && tookPart(at(parts, player)) && !wasDeadThroughout)
  ) {
    presence = 'present';
  } else if (
    isDeadAt(replay, player, fight.startSec) ||
    isDeadAt(replay, player, fight.firstDeathSec)
  ) {
    presence = 'dead';
  }
  return {
    presence,
    kills,
    died,
    damage,
    healing: support ? healing : 0,
    teamDamage: sumBy(teamOf(side), damageOf),
    dealtMost:
      damage > 0 && teamOf(side).every(ally => damageOf(ally) <= damage),
  };
}

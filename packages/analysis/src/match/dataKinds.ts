import type {
  FightPartPayload,
  MatchPayload,
  PlayerPayload,
  WardPayload,
} from './payload';
import type {DataKind, Timeline} from './types';

/** Whether the match has a timeline with every one of these kinds of data. */
export function holds(
  timeline: Timeline | null | undefined,
  ...kinds: readonly DataKind[]
): boolean {
  return (
    timeline != null && kinds.every(kind => timeline.dataKinds.includes(kind))
  );
}

/** A kind counts only where the payload has it for all ten players. */
export function dataKindsOf({players, teamfights}: MatchPayload): DataKind[] {
  const all = (has: (player: PlayerPayload) => unknown): boolean =>
    players.every(has);
  const allParts = (
    has: (part: FightPartPayload) => unknown,
  ): boolean | undefined =>
    teamfights?.every(fight => fight.players.every(has));
  const hasWards = all(player => player.obs_log && player.sen_log);
  const allWards = (has: (ward: WardPayload) => boolean): boolean =>
    hasWards && all(player => player.obs_log?.every(has));
  const present: Record<DataKind, boolean | undefined> = {
    kills: all(player => player.kills_log) || all(player => player.deaths_log),
    purchases: all(player => player.purchase_log),
    wardTimes: hasWards,
    wardPlaces: allWards(ward => (ward.x ?? ward.key) != null),
    wardEnds:
      allWards(ward => ward.ehandle != null) &&
      all(player => player.obs_left_log && player.sen_left_log),
    fights: teamfights != null,
    fightDetails: allParts(part => part.ability_uses && part.killed),
    deathPlaces: allParts(part => part.deaths_pos),
    casts: all(player => player.ability_uses && player.item_uses),
    spellTargets: all(player => player.ability_targets),
    damage: all(player => player.damage_targets),
    nonHeroKillers: all(player => player.killed_by),
    lanePlaces: all(player => player.lane_pos),
    connections: all(player => player.connection_log),
  };
  return (Object.keys(present) as DataKind[]).filter(kind => present[kind]);
}

import type {Side} from '@gma/contract';
import type {ObjectivePayload} from './payload';
import {byTime} from './samples';
import {otherSide, SLOTS} from './sides';
import type {BuildingFall, Lane, Timeline} from './types';

type Objectives = Pick<
  Timeline,
  'buildings' | 'roshanKills' | 'tormentorKills' | 'aegises' | 'aegisDenials'
>;
type Building = Omit<BuildingFall, 'timeSec' | 'killer'>;

const SIDES: Record<number, Side> = {2: 'radiant', 3: 'dire'};
const LANES: Record<string, Lane> = {bot: 'bottom', mid: 'middle', top: 'top'};
const KINDS: Record<string, BuildingFall['kind']> = {
  tower: 'tower',
  melee_rax: 'meleeBarracks',
  range_rax: 'rangedBarracks',
  fort: 'ancient',
};
const BUILDING_UNIT =
  /^npc_dota_(good|bad)guys_(tower|melee_rax|range_rax|fort)(\d)?(?:_(bot|mid|top))?$/;

export function readObjectives(log: ObjectivePayload[]): Objectives {
  const read: Objectives = {
    buildings: [],
    roshanKills: [],
    tormentorKills: [],
    aegises: [],
    aegisDenials: [],
  };
  for (const entry of log) {
    const timeSec = Math.round(entry.time);
    const side = SIDES[entry.team ?? 0];
    const player = playerOfSlot(entry.player_slot);
    const building = readBuilding(entry, side);
    if (building) {
      read.buildings.push({timeSec, ...building, killer: player});
    } else if (entry.type === 'CHAT_MESSAGE_ROSHAN_KILL' && side) {
      read.roshanKills.push({timeSec, side});
    } else if (entry.type === 'CHAT_MESSAGE_MINIBOSS_KILL' && side) {
      read.tormentorKills.push({timeSec, side});
    } else if (
      (entry.type === 'CHAT_MESSAGE_AEGIS' ||
        entry.type === 'CHAT_MESSAGE_AEGIS_STOLEN') &&
      player !== null
    ) {
      const stolen = entry.type === 'CHAT_MESSAGE_AEGIS_STOLEN';
      read.aegises.push({timeSec, player, stolen});
    } else if (entry.type === 'CHAT_MESSAGE_DENIED_AEGIS' && player !== null) {
      read.aegisDenials.push({timeSec, player});
    }
  }
  for (const events of Object.values(read)) {
    events.sort(byTime);
  }
  return read;
}

function playerOfSlot(slot: number | null | undefined): number | null {
  const player = SLOTS.indexOf(slot ?? -1);
  return player === -1 ? null : player;
}

function readBuilding(
  entry: ObjectivePayload,
  actingSide: Side | undefined,
): Building | null {
  switch (entry.type) {
    case 'building_kill':
      return namedBuilding(String(entry.key));
    case 'CHAT_MESSAGE_TOWER_KILL':
      return actingSide
        ? {owner: otherSide(actingSide), kind: 'tower', tier: null, lane: null}
        : null;
    case 'CHAT_MESSAGE_BARRACKS_KILL':
      return flaggedBarracks(Math.log2(Number(entry.key)));
    default:
      return null;
  }
}

function namedBuilding(unit: string): Building | null {
  const [, team, kindName = '', tier, lane = ''] =
    BUILDING_UNIT.exec(unit) ?? [];
  const kind = KINDS[kindName];
  return kind
    ? {
        owner: team === 'good' ? 'radiant' : 'dire',
        kind,
        tier: tier ? Number(tier) : null,
        lane: LANES[lane] ?? null,
      }
    : null;
}

/** The oldest parses name barracks by a bit: Dire's six, then Radiant's, from bottom to top and melee first. */
function flaggedBarracks(bit: number): Building | null {
  if (!Number.isInteger(bit) || bit < 0 || bit > 11) {
    return null;
  }
  return {
    owner: bit < 6 ? 'dire' : 'radiant',
    kind: bit % 2 === 0 ? 'meleeBarracks' : 'rangedBarracks',
    tier: null,
    lane: Object.values(LANES)[(bit % 6) >> 1] ?? null,
  };
}

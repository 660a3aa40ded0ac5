import {withCheckedReplay} from './checkReplay';
import {patchOf} from './readLobby';
import {sideOf} from './sides';
import type {DataKind, Match, Timeline} from './types';

/** A match as releases up to 0.2.0 stored it. What `upgradeMatch` fills in is absent, at any depth. */
export type FirstFormatMatch = Omit<Match, 'timeline'> & {
  timeline: (Timeline & {hasLogs: boolean}) | null;
};

/** Gives a stored match today's shape. What its reader dropped stays empty, and `dataKinds` says so. */
export function upgradeMatch(stored: FirstFormatMatch): Match {
  const match: Match = {
    ...stored,
    format: 1,
    lobbyType: null,
    hasBots: false,
    patch: patchOf(stored.startedAt),
    score: null,
    draft: [],
    replayFault: null,
  };
  return stored.timeline
    ? withCheckedReplay(match, upgradeTimeline(stored.timeline))
    : match;
}

function upgradeTimeline({
  hasLogs,
  ...old
}: Timeline & {hasLogs: boolean}): Timeline {
  const dataKinds: DataKind[] = hasLogs
    ? ['kills', 'purchases', 'wardTimes', 'fights']
    : ['fights'];
  return {
    ...old,
    dataKinds,
    cutOffAtSec: null,
    players: old.players.map(own => ({
      ...own,
      spellsCast: {},
      itemUses: {},
      spellTargets: {},
      damageDealt: {},
      nonHeroKillers: {},
      lanePlaces: [],
    })),
    aegises: old.aegises.map(aegis => {
      const kill = old.roshanKills.findLast(
        ({timeSec}) => timeSec <= aegis.timeSec,
      );
      return {
        ...aegis,
        stolen: kill !== undefined && kill.side !== sideOf(aegis.player),
      };
    }),
    aegisDenials: [],
    fights: old.fights.map(fight => ({
      ...fight,
      players: fight.players.map(part => ({
        ...part,
        spellsCast: {},
        victims: [],
        deathPlaces: [],
      })),
    })),
    wards: [],
    connections: [],
  };
}

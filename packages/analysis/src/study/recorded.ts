import type {HeroState, PathSample, Place} from '@gma/contract';
import type {MapArea} from '../game/mapAreas';

/** One of the player's spells or items that would have helped against those enemies. */
export interface RecapSave {
  key: string;
  isItem: boolean;
  /** `unused`: ready, and the player was free to press it for long enough. */
  fate: 'unused' | 'used' | 'cooldown' | 'no_mana';
  /** For each of the recap's `seconds`. */
  ready: boolean[];
}

/** How the player went from their last good health to death. */
export interface Fall {
  /** A percentage. */
  fromHealth: number;
  isFromFull: boolean;
  durationSec: number;
  /** Under attack, and neither stunned, hexed, nor both silenced and muted. */
  freeSec: number;
  /** Of those, the seconds without spells. */
  silencedSec: number;
  /** `held`: disabled with no time to press anything. `burst`: no time either, but no disable. */
  pace: 'held' | 'burst' | 'free';
  /** An attacker's taunt or fear. The feed shows neither, so `freeSec` may be too high. */
  hiddenDisable: string | null;
}

/** A death as the player's own game showed it. Plain JSON; heroes are player indexes. */
export interface DeathRecap {
  /** The replay's time, where it has this death. */
  timeSec: number;
  place: Place;
  area: MapArea;
  /** Null where a gap in the recording hides how it began. */
  fall: Fall | null;
  saves: RecapSave[];
  /** Every spell and item that was ready, unpressed and pressable for long enough, helpful or not. */
  pressable: string[];
  /** The living enemies who were missing just before, and the shortest of their absences. */
  missing: {enemies: number[]; forSec: number} | null;
  /** In game units, where no ally was near as it began. */
  allyDistance: number | null;
  hadScroll: boolean;
  /** After the lanes, when there is no reason to be without one. */
  lackedScroll: boolean;
  /** Late in the game, the gold that buyback would still have needed. */
  buybackShortBy: number | null;
  /** The fight or trade went the team's way, so it is no mistake. */
  paidOff: boolean;
  /** The last ten, oldest first. */
  seconds: ({health: number; mana: number; state: HeroState | null} | null)[];
}

/** One user's recording of their game. It is never part of a shared study. */
export interface RecordedGame {
  recaps: DeathRecap[];
  path: PathSample[];
}

/** Whether the feed shows that the player died with this spell or item unused. Null where it did not see that death. */
export function wasLeftUnused(
  recorded: RecordedGame | undefined,
  timeSec: number,
  key: string,
): boolean | null {
  const recap = seenDeathAt(recorded, timeSec);
  return recap
    ? recap.saves.some(save => save.key === key && save.fate === 'unused')
    : null;
}

export function seenDeathAt(
  recorded: RecordedGame | undefined,
  timeSec: number,
): DeathRecap | undefined {
  return recorded?.recaps.find(
    recap => recap.timeSec === timeSec && recap.fall,
  );
}

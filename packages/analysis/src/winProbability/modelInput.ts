import type {PlayerTimeline, Timeline} from '../match/types';

/** All that the model may see of a timeline. Everything in it carries a time, so none of it tells the future. */
export interface ModelInput extends Pick<
  Timeline,
  | 'sampleTimes'
  | 'deaths'
  | 'buybacks'
  | 'buildings'
  | 'roshanKills'
  | 'tormentorKills'
  | 'aegises'
> {
  players: Pick<
    PlayerTimeline,
    'gold' | 'xp' | 'lastHits' | 'denies' | 'observerTimes' | 'purchases'
  >[];
}

/** Leads count for Radiant and against Dire. */
export function signOf(player: number): number {
  return player < 5 ? 1 : -1;
}

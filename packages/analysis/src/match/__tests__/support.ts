import {samplePayload} from '@gma/sample-matches';
import {HERO_UNIT_PREFIX, heroById, readMatch} from '../..';

/** A ranked sample game of over 35 minutes. */
const SAMPLE_ID = 99_000_416_000;

/** A sample payload after `change` has had its way with it. */
export function changed(change = _payload => {}) {
  const payload = samplePayload(SAMPLE_ID);
  change(payload);
  return payload;
}

export const readChanged = (change?) => readMatch(changed(change));

export const unitOf = player => HERO_UNIT_PREFIX + heroById(player.hero_id).key;

/** Makes it a parse from before `deaths_log`, in which nobody has died yet. */
export function clearDeaths(payload) {
  payload.objectives = [];
  for (const player of payload.players) {
    Object.assign(player, {kills_log: [], buyback_log: [], deaths: 0});
    delete player.deaths_log;
  }
}

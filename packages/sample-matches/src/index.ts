import {readMatch, type Match} from '@gma/analysis';
import {payloadOf, type SamplePayload} from './payload';
import {fixtureOf} from './schedule';
import {simulate} from './simulate';

export type {SamplePayload} from './payload';
export {SAMPLE_PLAYERS, type SamplePlayer} from './roster';
export {sampleHistory, type SampleGame} from './schedule';

/** A simulated match in OpenDota's shape, decided by its ID alone. Null for any other ID. */
export function samplePayload(matchId: number): SamplePayload | null {
  const fixture = fixtureOf(matchId);
  return fixture && payloadOf(simulate(fixture));
}

export function sampleMatch(matchId: number): Match | null {
  const payload = samplePayload(matchId);
  return payload && readMatch(payload);
}
export {postOf, samplePosts, type Seat} from './feed';

import type {Recording} from '@gma/contract';
import {deathSecOf, withoutSeconds} from './recordedDeath';

interface Limits {
  bytes: number;
  deaths: number;
  samples: number;
}

/** A recording is all ASCII, so its JSON has a byte for each character. */
export function bytesOf(recording: Recording): number {
  return JSON.stringify(recording).length;
}

/** Over the limit, the earliest deaths keep only their time and place; then the path is cut short. Null where nothing fits. */
export function withinLimits(
  recording: Recording,
  limits: Limits,
): Recording | null {
  const deaths = recording.deaths.slice(-limits.deaths);
  const path = recording.path.slice(0, limits.samples);
  const fitted = {...recording, deaths, path};
  const isTooLarge = (): boolean => bytesOf(fitted) > limits.bytes;
  deaths.forEach((death, index) => {
    deaths[index] = isTooLarge() ? withoutSeconds(death) : death;
  });
  while (path.length > 0 && isTooLarge()) {
    path.length = Math.floor(path.length * 0.9);
  }
  return isTooLarge() ? null : fitted;
}

/** A part that comes twice changes nothing. */
export function joinParts(earlier: Recording, part: Recording): Recording {
  const joined = <Entry>(
    entries: Entry[],
    secOf: (entry: Entry) => number,
  ): Entry[] =>
    [...new Map(entries.map(entry => [secOf(entry), entry])).values()].sort(
      (a, b) => secOf(a) - secOf(b),
    );
  return {
    ...part,
    deaths: joined([...earlier.deaths, ...part.deaths], deathSecOf),
    path: joined([...earlier.path, ...part.path], ([sec]) => sec),
  };
}

import {readFileSync} from 'node:fs';
import {basename, dirname} from 'node:path';
import {isDeepStrictEqual} from 'node:util';
import {gunzipSync} from 'node:zlib';
import {at, reviewOf, studyMatch, sumBy} from '@gma/analysis';
import type {Pictures, Place, ReviewContent} from '@gma/contract';
import {sayReview} from '@gma/wording';
import type {RealMatch} from '../../data/realMatches';

// These rules read the file itself, and nothing that our reader made of it.

interface RawPlayer {
  player_slot: number;
  deaths: number;
  obs_log?: {time: number; x?: number; y?: number; key?: string}[];
  damage_inflictor_received?: Record<string, number>;
  gold_t?: number[];
  times?: number[];
  hero_id: number;
}

interface RawMatch {
  players: RawPlayer[];
  teamfights?: {
    start: number;
    end: number;
    players: {
      damage: number;
      deaths_pos?: Record<string, Record<string, number>>;
    }[];
  }[];
}

type Rule = (review: ReviewContent, raw: RawMatch, player: number) => boolean[];

const keysOf = (places: Place[]): string[] =>
  places.map(({x, y}) => `${x},${y}`).sort();

function deathsIn(fights: RawMatch['teamfights'], player: number): Place[] {
  return (fights ?? []).flatMap(({players}) =>
    Object.entries(players[player]?.deaths_pos ?? {}).flatMap(([x, column]) =>
      Object.entries(column).flatMap(([y, count]) =>
        Array<Place>(count).fill({x: Number(x), y: Number(y)}),
      ),
    ),
  );
}

function observersOf({obs_log}: RawPlayer): (Place & {time: number})[] {
  return (obs_log ?? []).map(({time, x, y, key}) => {
    const [keyX, keyY] = x === undefined ? JSON.parse(key ?? '[]') : [];
    return {time, x: x ?? keyX, y: y ?? keyY};
  });
}

function drawn(
  rule: (pictures: Pictures, raw: RawMatch, player: number) => boolean[],
): Rule {
  return ({pictures}, raw, player) =>
    pictures ? rule(pictures, raw, player) : [];
}

const RULES: Record<string, Rule> = {
  "map: the player's fight deaths, and no others": ({map}, raw, player) => [
    isDeepStrictEqual(
      keysOf(map?.deaths ?? []),
      keysOf(deathsIn(raw.teamfights, player)),
    ),
  ],
  "map: the player's observers, and no others": ({map}, raw, player) => [
    isDeepStrictEqual(
      keysOf(map?.observers ?? []),
      keysOf(observersOf(at(raw.players, player))),
    ),
  ],
  "a drawn death is at its hero's place in that fight": drawn(({fights}, raw) =>
    fights.flatMap(({places, startSec, endSec}) => {
      const during = raw.teamfights?.filter(
        ({start, end}) => start <= endSec && end >= startSec,
      );
      return places.map(({player, x, y}) =>
        keysOf(deathsIn(during, player)).includes(`${x},${y}`),
      );
    }),
  ),
  "placed and unplaced deaths are the scoreboard's": drawn(
    ({fights, unplacedDeaths}, raw, player) => [
      unplacedDeaths +
        fights
          .flatMap(({places}) => places)
          .filter(each => each.player === player).length ===
        at(raw.players, player).deaths,
    ],
  ),
  'a drawn observer was placed there and then': drawn(({observers}, raw) =>
    (observers ?? []).map(
      ({player, x, y, fromSec, toSec}) =>
        toSec >= fromSec &&
        observersOf(at(raw.players, player)).some(
          ward => ward.x === x && ward.y === y && ward.time === fromSec,
        ),
    ),
  ),
  'damage taken is no more than the file has': drawn(
    ({damageTaken}, raw, player) => {
      const total = (amounts: Record<string, number> = {}): number =>
        sumBy(Object.values(amounts), amount => amount);
      return damageTaken
        ? [
            total(damageTaken.byType) <=
              total(at(raw.players, player).damage_inflictor_received),
          ]
        : [];
    },
  ),
  "a lane's curve ends at its heroes' gold at 10:00": drawn(
    ({laneCurves}, raw) =>
      Object.values(laneCurves ?? {}).map(
        ({heroIds, gold}) =>
          gold.at(-1) ===
          sumBy(
            raw.players.filter(line => heroIds.includes(line.hero_id)),
            line => line.gold_t?.[line.times?.indexOf(600) ?? 10] ?? NaN,
          ),
      ),
  ),
};

/** Checks `map` and `pictures` against the files in `matches/`, which alone hold all that they use. */
export function evaluatePictures(real: RealMatch[]): boolean {
  const tallies = Object.entries(RULES).map(([rule, check]) => ({
    rule,
    check,
    claims: 0,
    brokenIn: [] as string[],
  }));
  for (const {match, path} of real) {
    if (!match.timeline || basename(dirname(path)) !== 'matches') {
      continue;
    }
    const bytes = readFileSync(path);
    const raw: RawMatch = JSON.parse(
      String(path.endsWith('.gz') ? gunzipSync(bytes) : bytes),
    );
    const study = studyMatch(match);
    match.players.forEach(({heroId, slot}, player) => {
      const review = heroId !== 0 && sayReview(reviewOf(study, player, []));
      for (const tally of tallies) {
        const results = review ? tally.check(review, raw, player) : [];
        tally.claims += results.length;
        if (results.includes(false)) {
          tally.brokenIn.push(`${match.id}/${slot}`);
        }
      }
    });
  }
  console.table(
    tallies.map(({rule, claims, brokenIn}) => ({
      rule,
      claims,
      broken: brokenIn.length,
      examples: brokenIn.slice(0, 3).join(', '),
    })),
  );
  return tallies.every(
    ({claims, brokenIn}) => claims > 0 && brokenIn.length === 0,
  );
}

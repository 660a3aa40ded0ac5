import {
  at,
  heroById,
  itemByKey,
  sideOf,
  sumBy,
  teamOf,
  type Cause,
  type FightDeciders,
  type ReviewFacts,
} from '@gma/analysis';

interface Logged {
  time: number;
  key?: string;
  ehandle?: number;
}

interface RawPlayer {
  player_slot: number;
  hero_id: number;
  kills: number;
  deaths: number;
  assists: number;
  gold_per_min: number;
  times?: number[];
  gold_t?: number[];
  lh_t?: number[];
  kills_log?: Logged[];
  buyback_log?: Logged[];
  purchase_log?: Logged[];
  obs_log?: Logged[];
  obs_left_log?: Logged[];
}

/** The parts of OpenDota's file that the story rests on, with the players in slot order. */
export interface RawMatch {
  radiant_score?: number;
  dire_score?: number;
  players: RawPlayer[];
  objectives?: {time: number; type: string; player_slot?: number}[];
  teamfights?: {
    start: number;
    end: number;
    players: {damage: number; ability_uses?: Record<string, number>}[];
  }[];
}

type Rule = (facts: ReviewFacts, raw: RawMatch) => boolean[];

/** No fight or pick-off lasts longer than this. */
const FIGHT_SEC = 240;
const OBSERVER_LIFE_SEC = 360;

/** Each claim of the story, held against the raw file and not against our reading of it. */
export const STORY_RULES: Record<string, Rule> = {
  'has the score that the game showed': ({story: {score}, you}, raw) =>
    score
      ? [
          score.own ===
            (sideOf(you.player) === 'radiant'
              ? raw.radiant_score
              : raw.dire_score),
        ]
      : [],
  'has the gold lead of a lane': (facts, raw) =>
    causesIn(facts, 'lane').map(
      ({players, losers, comparesCores, goldLead}) => {
        const gold = (heroes: number[]): number =>
          sumBy(heroes.slice(0, comparesCores ? 1 : 5), player =>
            sampled(raw, player, 'gold_t', 600),
          );
        return gold(players) - gold(losers) === goldLead;
      },
    ),
  "has a rich hero's gold, last hits and kills": (facts, raw) =>
    causesIn(facts, 'rich_hero').map(cause => {
      const {timeSec, rival, goldLead, lastHits, victims} = cause;
      const player = at(cause.players, 0);
      return (
        sampled(raw, player, 'gold_t', timeSec) -
          sampled(raw, rival, 'gold_t', timeSec) ===
          goldLead &&
        sampled(raw, player, 'lh_t', timeSec) === lastHits &&
        victims.length <= at(raw.players, player).kills &&
        victims.every(
          victim =>
            victims.filter(other => other === victim).length <=
            killsOf(raw, player, -Infinity, timeSec, victim),
        )
      );
    }),
  'has the time of an early item': ({story}, raw) =>
    story.explanation.kind === 'chain' && story.explanation.earlyItem
      ? [story.explanation.earlyItem].map(({player, item, boughtSec}) =>
          (at(raw.players, player).purchase_log ?? []).some(
            ({key, time}) => key === item && time === boughtSec,
          ),
        )
      : [],
  'names a spell that was cast in that fight': (facts, raw) =>
    fightsIn(facts).flatMap(({keySpell, timeSec}) =>
      keySpell
        ? (raw.teamfights ?? []).some(
            ({start, end, players}) =>
              start <= timeSec &&
              timeSec <= end &&
              players[keySpell.player]?.ability_uses?.[keySpell.spell],
          )
        : [],
    ),
  "has the kills of a fight's star": (facts, raw) =>
    fightsIn(facts).flatMap(({star, timeSec}) =>
      star
        ? star.kills <= killsOf(raw, star.player, timeSec, timeSec + FIGHT_SEC)
        : [],
    ),
  'names the killer and victim of a pick-off': (facts, raw) =>
    causesIn(facts, 'pick_off').map(
      ({players, victims, timeSec}) =>
        killsOf(raw, at(players, 0), timeSec, timeSec, at(victims, 0)) > 0,
    ),
  'names who stole the Aegis': (facts, raw) =>
    causesIn(facts, 'stolen_aegis').map(({players, timeSec}) =>
      (raw.objectives ?? []).some(
        ({type, time, player_slot}) =>
          type === 'CHAT_MESSAGE_AEGIS_STOLEN' &&
          time === timeSec &&
          player_slot === at(raw.players, at(players, 0)).player_slot,
      ),
    ),
  'has a buyback before each second death': (facts, raw) =>
    causesIn(facts, 'buyback_death').map(({players, timeSec, afterSec}) =>
      (at(raw.players, at(players, 0)).buyback_log ?? []).some(
        ({time}) => time === timeSec - afterSec,
      ),
    ),
  "has the carry's line and items": (facts, raw) =>
    causesIn(facts, 'carry').map(({players, kills, deaths, assists, items}) => {
      const line = at(raw.players, at(players, 0));
      // The file lists the Spirit Bear's items and a consumed Scepter in other ways.
      const held = JSON.stringify(line);
      return (
        line.kills === kills &&
        line.deaths === deaths &&
        line.assists === assists &&
        items.every(
          item =>
            item.startsWith('ultimate_scepter') ||
            new RegExp(`"(item|backpack)_\\d":${itemByKey(item)?.id}\\b`).test(
              held,
            ),
        )
      );
    }),
  'has the gold gap of a role': (facts, raw) =>
    causesIn(facts, 'outfarmed').flatMap(({gaps}) =>
      gaps.map(
        ({player, rival, gpm}) =>
          at(raw.players, player).gold_per_min -
            at(raw.players, rival).gold_per_min ===
          gpm,
      ),
    ),
  "has a lane opponent's kills": ({laning, you}, raw) =>
    laning?.threat
      ? [
          laning.threat.kills <=
            killsOf(raw, laning.threat.player, 0, 600, you.player),
        ]
      : [],
  'has no observer up in a gap in vision': ({story: {wards}, you}, raw) =>
    wards?.gap
      ? [wards.gap].map(({fromSec, toSec}) =>
          teamOf(sideOf(you.player)).every(ally => {
            const {obs_log = [], obs_left_log = []} = at(raw.players, ally);
            return obs_log.every(({time, ehandle}) => {
              const endSec =
                obs_left_log.find(
                  left => left.ehandle === ehandle && left.time >= time,
                )?.time ?? time + OBSERVER_LIFE_SEC;
              return time >= toSec || endSec <= fromSec;
            });
          }),
        )
      : [],
  'has no Dust where it says so': ({story: {wards}, you}, raw) =>
    wards?.unseen
      ? [
          !at(raw.players, you.player).purchase_log?.some(
            ({key}) => key === 'dust',
          ),
        ]
      : [],
};

function causesIn<Kind extends Cause['kind']>(
  {story}: ReviewFacts,
  kind: Kind,
): Extract<Cause, {kind: Kind}>[] {
  return (
    story.explanation.kind === 'chain' ? story.explanation.causes : []
  ).filter(
    (cause): cause is Extract<Cause, {kind: Kind}> => cause.kind === kind,
  );
}

function fightsIn(facts: ReviewFacts): (FightDeciders & {timeSec: number})[] {
  return [...causesIn(facts, 'fight'), ...facts.story.keyFights];
}

function sampled(
  raw: RawMatch,
  player: number,
  field: 'gold_t' | 'lh_t',
  timeSec: number,
): number {
  const line = at(raw.players, player);
  return line[field]?.[line.times?.indexOf(timeSec) ?? -1] ?? NaN;
}

function killsOf(
  raw: RawMatch,
  killer: number,
  fromSec: number,
  toSec: number,
  victim?: number,
): number {
  const name =
    victim !== undefined &&
    `npc_dota_hero_${heroById(at(raw.players, victim).hero_id)?.key}`;
  return (at(raw.players, killer).kills_log ?? []).filter(
    ({time, key}) =>
      time >= fromSec && time <= toSec && (!name || key === name),
  ).length;
}

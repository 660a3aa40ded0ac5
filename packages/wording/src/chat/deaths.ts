import type {DeathFacts, Finding, HeroMatchup, MapArea} from '@gma/analysis';
import {sayFinding} from '../findings';
import {
  chance,
  clock,
  counted,
  listed,
  score,
  sentences,
  times,
} from '../format';
import {heroList} from '../names';
import {sayObjectives} from '../objectives';
import {
  during,
  heroTally,
  place,
  who,
  whoWas,
  type Asker,
  type Party,
  type Span,
  type Tally,
} from './people';

const MOST_LISTED = 12;

export const DEATH_WORDS = {
  deathList: (
    facts: {
      party: Party;
      deaths: {timeSec: number; killer: number | null}[];
      span: Span | null;
      killer: number | null;
      setting: 'alone' | 'fight' | null;
    },
    {you, review}: Asker,
  ) => {
    const {party, deaths, killer, setting} = facts;
    const where = `${setting ? (setting === 'alone' ? ' outside teamfights' : ' in teamfights') : ''}${during(facts.span, review)}`;
    if (deaths.length === 0) {
      return killer === null
        ? `The replay shows no death of ${party === you.player ? 'yours' : who(party, you)}${where}.`
        : `${who(killer, you)} never got the kill on ${who(party, you)}${where}.`;
    }
    const each = deaths.map(
      death =>
        `${clock(death.timeSec)}${killer === null && death.killer !== null ? ` (${who(death.killer, you)})` : ''}`,
    );
    return `${killer === null ? `${who(party, you)} died` : `${who(killer, you)} killed ${who(party, you)}`} ${times(deaths.length)}${where}${deaths.length > MOST_LISTED ? '' : `: at ${listed(each)}`}.`;
  },
  diedFirst: (facts: {player: number; times: number[]}, {you}: Asker) =>
    facts.times.length === 0
      ? `${whoWas(facts.player, you)} never the team's first loss in a teamfight.`
      : `${whoWas(facts.player, you)} the team's first loss at ${listed(facts.times.map(clock))}.`,
  untimed: ({count}: {count: number}) =>
    `The scoreboard has ${counted(count, 'more death')}, with no recorded time.`,
  killers: ({party, rows}: {party: Party; rows: Tally<number>}, {you}: Asker) =>
    `Who killed ${who(party, you)}: ${heroTally(rows, you)}.`,
  victims: (
    {party, rows, span}: {party: Party; rows: Tally<number>; span: Span | null},
    {you, review}: Asker,
  ) =>
    `${who(party, you)} killed ${rows.length > 0 ? heroTally(rows, you) : 'nobody'}${during(span, review)}.`,
  kill: (
    {
      player,
      killer,
      timeSec,
      isFirstBlood,
    }: {
      player: number;
      killer: number | null;
      timeSec: number;
      isFirstBlood: boolean;
    },
    {you}: Asker,
  ) =>
    `${killer === null ? `${who(player, you)} died` : `${who(killer, you)} killed ${who(player, you)}`} at ${clock(timeSec)}${isFirstBlood ? ', for first blood' : ''}.`,
  deathPattern: (
    facts: {
      player: number;
      total: number;
      inFights: number;
      first: number;
      inLane: number;
      alone: number;
    },
    {you}: Asker,
  ) =>
    `Of the ${counted(facts.total, 'death')} that I can judge for ${who(facts.player, you)}, ${listed(
      [
        facts.inFights > 0 &&
          `${facts.inFights} came in teamfights${facts.first > 0 ? ` (${facts.first} as the team's first loss)` : ''}`,
        facts.inLane > 0 &&
          `${facts.inLane} came in the laning stage, outside teamfights`,
        facts.alone > 0 &&
          `${facts.alone} came later in pick-offs or small skirmishes`,
      ].filter(part => part !== false),
    )}.`,
  places: (
    {party, rows, total}: {party: Party; rows: Tally<MapArea>; total: number},
    {you}: Asker,
  ) =>
    rows.length === 0
      ? `The replay places only deaths in the teamfights that it logged, and has none for ${who(party, you)}.`
      : `The replay places only deaths in teamfights. Of ${counted(total, 'death')}, ${who(party, you)} died ${listed(rows.map(({key, count}) => `${times(count)}${place(key, you)}`))}.`,
  death: (
    {
      player,
      death,
      area,
    }: {player: number; death: DeathFacts; area: MapArea | null},
    {you}: Asker,
  ) => {
    const {killer, fight, enemiesLost, conceded, timeSec} = death;
    const setting = fight
      ? `in a fight that went ${score(fight)}${fight.alliesDeadBefore === 0 ? ', as the first of the team to fall' : `, after ${counted(fight.alliesDeadBefore, 'teammate')} had fallen`}`
      : enemiesLost.length > 0
        ? `in a trade for ${heroList(you, enemiesLost)}`
        : 'outside any teamfight, with no kill in return';
    return sentences(
      `At ${clock(timeSec)} ${killer === null ? `${who(player, you)} died` : `${who(killer, you)} killed ${who(player, you)}`}${place(area, you)}, ${setting}.`,
      conceded.length > 0 &&
        `The other team took ${sayObjectives(conceded)} before the respawn.`,
    );
  },
  nearest: ({
    thing,
    timeSec,
  }: {
    thing: 'death' | 'teamfight';
    timeSec: number;
  }) =>
    `There was no such ${thing} around ${clock(timeSec)}; this is the nearest.`,
  cost: ({
    before,
    after,
    own,
  }: {
    before: number;
    after: number;
    own: number | null;
  }) =>
    `Your team's chance went from ${chance(before)} to ${chance(after)}${own === null ? '' : `, with about ${counted(own, 'point')} of that yours`}.`,
  spared: (
    {
      player,
      timeSec,
      spared,
      played,
    }: {player: number; timeSec: number; spared: number; played: number},
    {you}: Asker,
  ) =>
    `Had ${who(player, you)} survived at ${clock(timeSec)}, with all else the same, I estimate your team's chance at ${chance(spared)} instead of ${chance(played)}.`,
  finding: (
    {
      finding,
      matchup,
      part,
    }: {
      finding: Finding;
      matchup: HeroMatchup | null;
      part: 'all' | 'advice' | 'tip';
    },
    {you}: Asker,
  ) => {
    const {happened, advice} = sayFinding(finding, you, matchup);
    return sentences(
      part === 'all' && `At ${clock(finding.timeSec)}: ${happened}`,
      ...[...advice].slice(0, part === 'advice' ? 2 : 1).map(({text}) => text),
    );
  },
};

import {at, heroName, type Objective} from '@gma/analysis';
import type {Position, ReviewContent} from '@gma/contract';
import {
  chance,
  clock,
  counted,
  lead,
  listed,
  ordinal,
  sentences,
  uncapitalised,
  whole,
} from '../format';
import {heroAt, roleName} from '../names';
import {sayObjectives} from '../objectives';
import {NOTES, type Note} from './notes';
import {
  during,
  teamOfPlayer,
  who,
  whoWas,
  type Asker,
  type Span,
} from './people';

/** The parts of the review that an answer can quote. */
const SECTIONS = {
  verdict: review => review.verdict,
  story: review => review.whatLostTheGame,
  mainCause: ({mainCause}) => mainCause && `The main cause: ${mainCause}`,
  ownPart: review => review.ownPart,
  habit: ({habit}) => `The one thing to work on: ${habit}`,
  habitEvidence: ({habitPlan}) =>
    `Your weak spot in this game: ${habitPlan.evidence}`,
  drill: ({habitPlan}) => `Next game: ${uncapitalised(habitPlan.drill)}`,
  strengths: ({positives}) => `What went well: ${positives.join(' ')}`,
  firstStrength: ({strengths}) =>
    strengths[0] &&
    `On the good side, ${uncapitalised(strengths[0].title)}${strengths[0].moment ? ` at ${clock(strengths[0].moment.timeSec)}` : ''}. ${strengths[0].text}`,
  build: review => review.buildNotes,
  lane: review => review.laneNotes,
  fights: review => review.fightNotes,
  topKiller: review => review.topKiller?.text,
  wards: review => review.wardNotes,
} satisfies Record<
  string,
  (review: ReviewContent) => string | null | undefined
>;

export type Section = keyof typeof SECTIONS;

export interface Standing {
  timeSec: number;
  chance: number;
  goldLead: number;
}

export interface PlayerLine {
  player: number;
  kills: number;
  deaths: number;
  assists: number;
  imp: number;
}

const imp = (value: number): string => `IMP ${value > 0 ? '+' : ''}${value}`;
const kda = ({kills, deaths, assists}: PlayerLine): string =>
  `${kills}/${deaths}/${assists}`;
const standing = (point: Standing): string =>
  `at ${clock(point.timeSec)} (${chance(point.chance)}, ${lead(point.goldLead)} in gold)`;

const BANDS = {
  above: 'better than usual',
  usual: 'about as usual',
  below: 'worse than usual',
};
export type Band = keyof typeof BANDS;

export const GAME_WORDS = {
  note: ({note}: {note: Note}) => NOTES[note],
  section: ({section}: {section: Section}, {review}: Asker) =>
    SECTIONS[section](review) ?? '',
  quote: (
    {
      list,
      index,
    }: {list: 'causes' | 'leaks' | 'buildChecks' | 'strengths'; index: number},
    {review}: Asker,
  ) => {
    const entry = at<{
      text: string;
      title?: string;
      moment?: {timeSec: number} | null;
    }>(review[list], index);
    return entry.moment
      ? `${entry.title} at ${clock(entry.moment.timeSec)}. ${entry.text}`
      : entry.text;
  },
  outcome: (_: object, {review: {result, durationSec, score}}: Asker) =>
    `${result ? `You ${result === 'win' ? 'won' : 'lost'}` : 'The game ended with no result'} in ${clock(durationSec)}${score ? `, with the kills at ${score.own}-${score.enemy}` : ''}.`,
  outOfGame: (
    {timeSec, endSec}: {timeSec: number; endSec: number},
    {review}: Asker,
  ) =>
    `${endSec < review.durationSec ? 'The replay stops' : 'The game ended'} at ${clock(endSec)}, before ${clock(timeSec)}.`,
  absent: ({heroId}: {heroId: number}) =>
    `${heroName(heroId)} was not in this game.`,
  mistake: (
    {index, part}: {index: number; part: 'all' | 'happened' | 'advice'},
    {review}: Asker,
  ) => {
    const {
      timeSec,
      happened,
      advice,
      betterMove,
      wpBefore,
      wpAfter,
      wpDelta,
      ownDelta,
    } = at(review.mistakes, index);
    const name = `your ${index === 0 ? '' : `${ordinal(index + 1)} `}costliest moment`;
    const fix = sentences(advice, betterMove?.text ?? null);
    return part === 'advice'
      ? `For ${name}, at ${clock(timeSec)}: ${fix}`
      : sentences(
          `${name} was at ${clock(timeSec)}.`,
          happened,
          `Your team's chance fell from ${chance(wpBefore)} to ${chance(wpAfter)}, with about ${whole(ownDelta ?? wpDelta)} of those points yours.`,
          part === 'all' && fix,
        );
  },
  otherMistakes: ({from}: {from: number}, {review}: Asker) =>
    `After it: ${listed(review.mistakes.slice(from).map(({timeSec, title, wpDelta}) => `${clock(timeSec)} (${uncapitalised(title)}, -${counted(wpDelta, 'point')})`))}.`,
  standing: (point: Standing) =>
    `At ${clock(point.timeSec)} your team was ${lead(point.goldLead)} in gold earned, with a ${chance(point.chance)} chance to win.`,
  extremes: ({high, low}: {high: Standing | null; low: Standing | null}) =>
    `After the lanes, your team's chance was ${listed([high && `at its highest ${standing(high)}`, low && `at its lowest ${standing(low)}`].filter(part => part !== null))}.`,
  swing: ({span, before, after}: {span: Span; before: number; after: number}) =>
    `The game turned between ${clock(span.fromSec)} and ${clock(span.toSec)}, when your chance went from ${chance(before)} to ${chance(after)}.`,
  stretch: (
    facts: {
      span: Span;
      kills: number;
      losses: number;
      taken: Objective[];
      conceded: Objective[];
      before: number;
      after: number;
    },
    {review}: Asker,
  ) =>
    sentences(
      `${during(facts.span, review).trim()}, your team killed ${facts.kills} and lost ${facts.losses}, and its chance went from ${chance(facts.before)} to ${chance(facts.after)}.`,
      facts.taken.length > 0 && `You took ${sayObjectives(facts.taken)}.`,
      facts.conceded.length > 0 &&
        `They took ${sayObjectives(facts.conceded)}.`,
    ),
  blame: (
    {player, share}: {player: number; share: 'most' | 'part' | 'little'},
    {you}: Asker,
  ) =>
    ({
      most: `More of this loss is on ${who(player, you)} than on anyone else in the team.`,
      part: `The loss was not mainly down to ${who(player, you)}, though ${who(player, you)} had a part in it.`,
      little: `The loss was not down to ${who(player, you)}.`,
    })[share],
  line: (
    line: PlayerLine & {
      gpm: number;
      heroDamage: number | null;
      place: number;
      band: Band;
    },
    {you}: Asker,
  ) =>
    `${who(line.player, you)} went ${kda(line)} with ${whole(line.gpm)} GPM${line.heroDamage === null ? '' : ` and ${whole(line.heroDamage)} hero damage`}: ${BANDS[line.band]} for the hero and position (${imp(line.imp)}, ${ordinal(line.place)} in ${teamOfPlayer(line.player, you)}).`,
  ratings: (
    {
      lines,
      scope,
      worstFirst,
    }: {
      lines: PlayerLine[];
      scope: 'us' | 'them' | 'all' | 'named';
      worstFirst: boolean;
    },
    {you}: Asker,
  ) => {
    const [first, ...rest] = lines.map(
      line => `${who(line.player, you)} (${kda(line)}, ${imp(line.imp)})`,
    );
    const where = {
      us: 'in your team',
      them: 'in their team',
      all: 'of all ten',
      named: 'between them',
    }[scope];
    return `Against what is usual for each hero and position, the ${worstFirst ? 'weakest' : 'strongest'} game ${where} came from ${first}${rest.length > 0 ? `, then ${listed(rest)}` : ''}.`;
  },
  lineUp: (
    {
      team,
      players,
    }: {team: 'us' | 'them'; players: {player: number; position: Position}[]},
    {you}: Asker,
  ) =>
    `${who(team, you)} had ${listed(players.map(({player, position}) => `${heroAt(you, player)} as ${roleName(position)}`))}.`,
  leavers: ({players}: {players: number[]}, {you}: Asker) =>
    `${listed(players.map(player => who(player, you)))} abandoned the game.`,
  role: (
    {player, position}: {player: number; position: Position},
    {you}: Asker,
  ) =>
    `${whoWas(player, you)} the ${roleName(position)} of ${teamOfPlayer(player, you)}.`,
  draftEdge: (
    {
      isOurs,
      stage,
      estimate,
      players,
    }: {
      isOurs: boolean;
      stage: 'early' | 'late';
      estimate: number;
      players: number[];
    },
    {you}: Asker,
  ) =>
    `${isOurs ? 'Your' : 'Their'} line-up was the stronger ${stage}, thanks to ${listed(players.map(player => heroAt(you, player)))}: an estimated ${chance(estimate)} with even gold.`,
};

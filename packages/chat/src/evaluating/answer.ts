import {
  at,
  heroInGameOf,
  otherSide,
  sideOf,
  teamOf,
  type MatchStudy,
  type PlayerView,
} from '@gma/analysis';
import type {ReviewContent} from '@gma/contract';
import type {
  ChatFact,
  HeroTopic,
  Note,
  Party,
  Section,
  Span,
  Tally,
} from '@gma/wording';
import type {Claim, Focus, Query} from '../query';
import type {Term} from '../vocabulary';

/** A query, and the game that it is put to. */
export interface Asking extends Query {
  study: MatchStudy;
  review: ReviewContent;
  me: PlayerView;
  /** The player whom it is about; the asker where it is about a team. */
  view: PlayerView;
  party: Party;
  isMine: boolean;
  /** The named heroes of the other team. */
  enemies: number[];
  has(...anyOf: Term[]): boolean;
}

export type Facts = (ChatFact | false | null | undefined)[];

export interface Answer {
  facts: Facts;
  /** Which claims hold. A claim that is left out gets no yes or no. */
  truths?: Partial<Record<Claim, boolean>>;
  focus?: Focus;
  /** The match cannot show what was asked, so the question is free. */
  isUnknown?: boolean;
}

export const note = (key: Note): ChatFact => ({kind: 'note', note: key});
export const section = (key: Section): ChatFact => ({
  kind: 'section',
  section: key,
});

/** Says that the data is missing, then gives the nearest thing that it has. Advice does not need the data. */
export function unseen({me, want}: Asking, ...facts: Facts): Answer {
  const isAdvice = want === 'advice' && facts.some(Boolean);
  return {
    facts: [
      note(me.replay ? 'notLogged' : isAdvice ? 'scoreboardOnly' : 'noReplay'),
      ...facts,
    ],
    isUnknown: !isAdvice,
  };
}

/** The claims that follow from one judgement. */
export function judged(isGood: boolean): Answer['truths'] {
  return {good: isGood, bad: !isGood, fault: !isGood};
}

export function wantsReasons({want, claim}: Asking): boolean {
  return want === 'why' || want === 'advice' || claim === 'possible';
}

export function playersOf(party: Party, {side}: PlayerView): readonly number[] {
  return typeof party === 'number'
    ? [party]
    : teamOf(party === 'us' ? side : otherSide(side));
}

export function teamOfPlayer(
  player: number,
  {side}: PlayerView,
): 'us' | 'them' {
  return sideOf(player) === side ? 'us' : 'them';
}

export function heroLines(
  {study}: Asking,
  player: number,
  topic: HeroTopic,
  about: string | null = null,
): ChatFact {
  return {
    kind: 'heroLines',
    hero: heroInGameOf(study.match, player),
    topic,
    about,
  };
}

export function deathList(
  party: Party,
  deaths: readonly {timeSec: number; killer: number | null}[],
  span: Span | null,
  killer: number | null = null,
  setting: 'alone' | 'fight' | null = null,
): ChatFact {
  const rows = deaths.map(death => ({
    timeSec: death.timeSec,
    killer: death.killer,
  }));
  return {kind: 'deathList', party, span, killer, setting, deaths: rows};
}

export function heroIdOf({study}: Asking, player: number): number {
  return at(study.match.players, player).heroId;
}

/** The review's habit or leak of one of these kinds, if it has one. */
export function habitsOn({review, isMine}: Asking, kinds: string[]): Facts {
  const index = review.leaks.findIndex(({kind}) => kinds.includes(kind));
  return !isMine
    ? []
    : kinds.includes(review.habitKind)
      ? [section('habit')]
      : index < 0
        ? []
        : [{kind: 'quote', list: 'leaks', index}];
}

export function momentOf({span}: Pick<Query, 'span'>): number | null {
  return span && span.fromSec === span.toSec ? span.toSec : null;
}

/** A stretch from 0:00 takes in what came before the horn, and a moment all that came before it. */
export function isWithin(span: Span | null, timeSec: number): boolean {
  return (
    !span ||
    ((timeSec >= span.fromSec ||
      span.fromSec === 0 ||
      span.fromSec === span.toSec) &&
      timeSec <= span.toSec)
  );
}

/** Players remember times loosely. */
export const NEAR_SEC = 90;

/** The entry closest to a time, and by how much it misses. A whole minute stands for all of its seconds. */
export function nearest<T>(
  list: readonly T[],
  timeSec: number,
  spanOf: (entry: T) => [from: number, to: number],
): {entry: T; offSec: number} | undefined {
  const untilSec = timeSec % 60 === 0 ? timeSec + 59 : timeSec;
  return list
    .map(entry => {
      const [fromSec, toSec] = spanOf(entry);
      return {entry, offSec: Math.max(0, fromSec - untilSec, timeSec - toSec)};
    })
    .sort((a, b) => a.offSec - b.offSec)[0];
}

export function nth<T>(list: readonly T[], place: number): T | undefined {
  return list.at(place > 0 ? place - 1 : place);
}

export function tally<Key>(keys: readonly Key[]): Tally<Key> {
  const rows = new Map<string, {key: Key; count: number}>();
  for (const key of keys) {
    const id = JSON.stringify(key);
    rows.set(id, {key, count: (rows.get(id)?.count ?? 0) + 1});
  }
  return [...rows.values()].sort((a, b) => b.count - a.count);
}

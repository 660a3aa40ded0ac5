import {
  at,
  holds,
  otherSide,
  sideOf,
  type MatchStudy,
  type PlayerView,
  type ReplayView,
} from '@gma/analysis';
import type {ReviewContent, Side} from '@gma/contract';
import {capitalised, counted} from '@gma/wording';
import type {Cue} from './reading/cues';
import type {Subject} from './reading/question';
import {heroOf} from './heroOf';

/** A question, with all that its answer may draw on. */
export interface Asking extends Subject {
  study: MatchStudy;
  review: ReviewContent;
  /** The player who asks. */
  me: PlayerView;
  /** Whom it is about: the first other player named, or else the one who asks. */
  view: PlayerView;
  /** The players named, the asker apart. */
  others: number[];
  /** The team named, if one is. */
  team: Side | null;
  /** Part of the question was not understood. */
  hasUnknownWord: boolean;
  has(...anyOf: Cue[]): boolean;
}

export interface Reply {
  text: string;
  declined?: true;
  /** What "that", "the next one" and "he" mean in the next question. */
  timeSec?: number;
  place?: number;
  player?: number;
}

export interface Topic {
  name: string;
  fits(asking: Asking): boolean;
  answer(asking: Asking): Reply | string;
}

export function decline(text: string): Reply {
  return {text, declined: true};
}

/** Answers from the replay, or says that there is none to show `what`. */
export function fromReplay(
  {view}: Asking,
  what: string,
  answer: (view: ReplayView) => Reply | string,
): Reply | string {
  return view.replay
    ? answer(view)
    : decline(
        `This match has only a scoreboard, which does not show ${what}. I can still go through farm, damage, kills, deaths and final items.`,
      );
}

/** As `fromReplay`, for what needs the kill, buyback or ward logs. */
export function fromLogs(
  asking: Asking,
  what: string,
  answer: (view: ReplayView) => Reply | string,
): Reply | string {
  return fromReplay(asking, what, view =>
    holds(view.replay.timeline, 'kills')
      ? answer(view)
      : decline(
          `The logs of this replay are missing, so it does not show ${what}.`,
        ),
  );
}

/** The entry that "the second" or "the last" means, or how many there were. */
export function entryAt<Entry>(
  list: readonly Entry[],
  place: number,
  noun: string,
  answer: (entry: Entry, place: number) => Reply,
): Reply {
  const wanted = place === -1 ? list.length : place;
  return wanted >= 1 && wanted <= list.length
    ? {place: wanted, ...answer(at(list, wanted - 1), wanted)}
    : decline(
        list.length === 0
          ? `I have no ${noun} to show for this game.`
          : `I have only ${counted(list.length, noun)} to show for this game.`,
      );
}

/** `you` or `Lina`. */
export function who({me}: Asking, player: number): string {
  return player === me.player ? 'you' : heroOf(me, player);
}

/** `You` or `Lina`. */
export function Who(asking: Asking, player: number): string {
  return capitalised(who(asking, player));
}

/** `your` or `Lina's`. */
export function whose({me}: Asking, player: number): string {
  return player === me.player ? 'your' : `${heroOf(me, player)}'s`;
}

/** `you`, `your Lina` or `their Lina`. */
export function withTeam({me}: Asking, player: number): string {
  return player === me.player
    ? 'you'
    : `${sideOf(player) === me.side ? 'your' : 'their'} ${heroOf(me, player)}`;
}

/** `your team` or `the enemy`. */
export function teamName({me}: Asking, side: Side): string {
  return side === otherSide(me.side) ? 'the enemy' : 'your team';
}

export function isMe({view, me}: Asking): boolean {
  return view.player === me.player;
}

/** The team that the question is about, rather than one of its players. */
export function teamAsked({team, players, wording}: Asking): Side | null {
  return players.length === 0 && !/\b(i|me|mine)\b/.test(wording) ? team : null;
}

/** `on your team` or `on their team`. */
export function onTeam({me}: Asking, side: Side): string {
  return `on ${side === me.side ? 'your' : 'their'} team`;
}

/** Everyone that the question names: the asker first, if they are set beside another. */
export function everyoneNamed(asking: Asking): number[] {
  const {me, others, players} = asking;
  const isCompared =
    players.includes(me.player) ||
    (asking.has('self') && asking.has('compare', 'against', 'lead')) ||
    /\b(me|i) and hero|hero and (me|i)\b/.test(asking.wording);
  return others.length === 0 || isCompared ? [me.player, ...others] : others;
}

import {sideOf, type MapArea, type Viewpoint} from '@gma/analysis';
import type {ReviewContent} from '@gma/contract';
import {clock, listed, times} from '../format';
import {sayMapArea} from '../mapAreas';
import {heroAt} from '../names';

/** The player who asks, and the review that they have read. */
export interface Asker {
  you: Viewpoint;
  review: ReviewContent;
}

/** A player's index, or a whole team. */
export type Party = number | 'us' | 'them';

/** A moment when its ends are equal. */
export interface Span {
  fromSec: number;
  toSec: number;
}

/** `you`, `Axe`, `your team`. */
export function who(party: Party, you: Viewpoint): string {
  if (typeof party !== 'number') {
    return party === 'us' ? 'your team' : 'their team';
  }
  return party === you.player ? 'you' : heroAt(you, party);
}

export function whose(party: Party, you: Viewpoint): string {
  return party === you.player ? 'your' : `${who(party, you)}'s`;
}

export function whoWas(party: Party, you: Viewpoint): string {
  return party === you.player ? 'you were' : `${who(party, you)} was`;
}

export function teamOfPlayer(player: number, you: Viewpoint): string {
  return who(sideOf(player) === sideOf(you.player) ? 'us' : 'them', you);
}

/** With a space before it, or empty for the whole game. */
export function during(
  span: Span | null,
  {durationSec}: ReviewContent,
): string {
  if (!span) {
    return '';
  }
  const [from, to] = [clock(span.fromSec), clock(span.toSec)];
  if (span.fromSec === 0 || from === to) {
    return ` by ${to}`;
  }
  return span.toSec >= durationSec
    ? ` after ${from}`
    : ` between ${from} and ${to}`;
}

/** Things of one kind, with how many of each, the most first. */
export type Tally<Key> = {key: Key; count: number}[];

export function heroTally(rows: Tally<number>, you: Viewpoint): string {
  return listed(rows.map(({key, count}) => `${who(key, you)} ${times(count)}`));
}

/** With a space before it, or empty where it is not known. */
export function place(area: MapArea | null, you: Viewpoint): string {
  return area ? ` ${sayMapArea(area, sideOf(you.player))}` : '';
}

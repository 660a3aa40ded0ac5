import type {FollowedFocus, PastFocus} from '@gma/analysis';
import type {Coach} from '@gma/contract';
import {counted, sentences} from '../format';
import {sayHabitAverage, sayHabitMeasure} from '../habits/figures';
import {HABIT_WORDS} from '../habits/habits';
import {sayBesidePeers} from './focusCause';

const SINCE: Record<Exclude<FollowedFocus['status'], 'tooEarly'>, string> = {
  held: 'It has held',
  slipped: 'It has slipped back',
  better: 'It has improved since',
  unchanged: 'It has not improved since',
};

export function sayBeforeAndAfter({kind, before, during}: PastFocus): string {
  return `${sayHabitMeasure(kind)}: ${sayBesidePeers(kind, before)} before the focus, and ${sayHabitAverage(kind, during.own)} against ${sayHabitAverage(kind, during.peers)} over its last ${during.games} games.`;
}

function saySince({kind, since, status, gamesShort}: FollowedFocus): string {
  return since && status !== 'tooEarly'
    ? `${SINCE[status]}: ${sayBesidePeers(kind, since)} in your last ${since.games} games.`
    : `It is checked again after ${counted(gamesShort, 'more game')} that can show it.`;
}

export function sayPastFocus(
  past: FollowedFocus,
): Coach['pastFocuses'][number] {
  return {
    title: HABIT_WORDS[past.kind].title,
    status: past.status,
    text: sentences(sayBeforeAndAfter(past), saySince(past)),
  };
}

export function saySlip(past: FollowedFocus): string {
  const {kind, during} = past;
  return `${sayHabitMeasure(kind)} reached ${sayHabitAverage(kind, during.own)} while it was your focus. ${saySince(past)}`;
}

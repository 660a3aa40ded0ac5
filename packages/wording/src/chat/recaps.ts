import type {DeathRecap, MapArea} from '@gma/analysis';
import {nameOf} from '../findings/advice/advice';
import {atTimes, clock, counted, listed, sentences, times} from '../format';
import {sayRecap} from '../review/recaps';
import {place, type Asker, type Tally} from './people';

const STATES = {
  teleport: ['had no teleport scroll', 'had a teleport scroll'],
  mana: ['lacked the mana for a save', 'never lacked the mana for a save'],
  cooldown: ['had a save on cooldown', 'had no save on cooldown throughout'],
  awareness: ['had two or more enemies missing', 'had nobody missing'],
} as const;

/** What the asker's own recording shows. */
export const RECAP_WORDS = {
  recap({recap}: {recap: DeathRecap}, {you}: Asker) {
    const {where, text} = sayRecap(recap, you);
    return `Your recording has the death at ${clock(recap.timeSec)} ${where}. ${text}`;
  },
  recordedPlaces: (
    {rows, missed}: {rows: Tally<MapArea>; missed: number},
    {you}: Asker,
  ) =>
    sentences(
      `You died ${listed(rows.map(({key, count}) => `${times(count)}${place(key, you)}`))}.`,
      missed > 0 && `Your recording missed ${counted(missed, 'death')}.`,
    ),
  savesLeft: (save: {key: string; isItem: boolean; timesSec: number[]}) =>
    `You died ${times(save.timesSec.length)} with ${nameOf(save)} ready and the time to press it, ${atTimes(save.timesSec)}.`,
  atDeaths({
    about,
    timesSec,
    deaths,
  }: {
    about: keyof typeof STATES;
    timesSec: number[];
    deaths: number;
  }) {
    const [did, didNot] = STATES[about];
    if (deaths === 1) {
      return `At that death you ${timesSec.length > 0 ? did : didNot}.`;
    }
    return timesSec.length > 0
      ? `You ${did} at ${timesSec.length} of your ${deaths} recorded deaths, ${atTimes(timesSec)}.`
      : `At your ${deaths} recorded deaths you ${didNot}.`;
  },
};

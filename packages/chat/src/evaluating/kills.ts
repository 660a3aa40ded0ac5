import {holds} from '@gma/analysis';
import {
  deathList,
  isWithin,
  nth,
  playersOf,
  tally,
  unseen,
  type Answer,
  type Asking,
} from './answer';
import {figure} from './figures';
import {figureOf} from './measures';

export function kills(asking: Asking): Answer {
  const {view, me, party, heroes, span, place, has, want} = asking;
  const victim = heroes.find(hero => hero !== party);
  if (!view.replay || !holds(view.replay.timeline, 'kills')) {
    return victim !== undefined ||
      span ||
      place ||
      has('firstBlood') ||
      want === 'who' ||
      want === 'when'
      ? unseen(asking, figureOf(asking, party, 'kills'))
      : figure({...asking, measure: 'kills'});
  }
  const killers = playersOf(party, me);
  const all = view.replay.deaths.filter(({killer}) => killer !== null);
  const own = all.filter(
    death =>
      killers.includes(death.killer ?? -1) &&
      (victim === undefined || death.player === victim) &&
      isWithin(span, death.timeSec),
  );
  const one = has('firstBlood')
    ? all[0]
    : place === null
      ? undefined
      : nth(has('me', 'us', 'them') || heroes.length > 0 ? own : all, place);
  if (one) {
    const isGiven = has('die', 'gave');
    return {
      truths: {
        happened: isGiven ? killers.includes(one.player) : own.includes(one),
      },
      focus: {timeSec: one.timeSec},
      facts: [
        {
          kind: 'kill',
          player: one.player,
          killer: one.killer,
          timeSec: one.timeSec,
          isFirstBlood: one === all[0],
        },
      ],
    };
  }
  if (victim !== undefined) {
    return {
      truths: {happened: own.length > 0},
      focus: {player: victim},
      facts: [
        deathList(victim, own, span, typeof party === 'number' ? party : null),
      ],
    };
  }
  const count = figure({
    ...asking,
    measure: 'kills',
    rank: null,
    want: want === 'who' ? 'fact' : want,
  });
  return {
    ...count,
    facts: [
      ...count.facts,
      own.length > 0 && {
        kind: 'victims',
        party,
        span,
        rows: tally(own.map(({player}) => player)),
      },
    ],
  };
}

import {
  at,
  LANING_ENDS_SEC,
  otherSide,
  sumBy,
  teamOf,
  type ConfirmedDeath,
  type ReplayView,
} from '@gma/analysis';
import {clock, counted, listed, sentences} from '@gma/wording';
import type {Cue} from '../reading/cues';
import {isWithin, type Span} from '../reading/times';
import {
  decline,
  everyoneNamed,
  fromLogs,
  teamAsked,
  teamName,
  who,
  type Asking,
  type Topic,
} from '../topic';
import {untimed} from './deaths';

const LOGS = [
  ['wards', 'observerTimes', 'placed', 'observer ward'],
  ['sentries', 'sentryTimes', 'placed', 'sentry ward'],
  ['runes', 'runeTimes', 'took', 'rune'],
] as const;
const PLACED = LOGS.map(([cue]) => cue);
const KILLS: Cue[] = ['kill', 'die', 'kda'];
const UNTIMED: Cue[] = [
  'damage',
  'towerDamage',
  'healing',
  'stacks',
  'stuns',
  'assists',
  'dewards',
  'killShare',
];
const OTHER = {killer: 'player', player: 'killer'} as const;
const MOST_NAMED = 6;

/** The stretch to count over. "In lane" is one, and so is a moment for what only adds up. */
function stretchOf({span, has, wording}: Asking): Span | null {
  if (span === null) {
    return has('lane') && !/\blane (partner|opponent)/.test(wording)
      ? {fromSec: 0, toSec: LANING_ENDS_SEC}
      : null;
  }
  if (span.fromSec < span.toSec) {
    return span;
  }
  return has('count', 'kda', ...PLACED, ...UNTIMED) && !has('that')
    ? {fromSec: 0, toSec: span.toSec}
    : null;
}

function logsInWords(
  {has}: Asking,
  {replay}: ReplayView,
  players: readonly number[],
  span: Span,
): string {
  return listed(
    LOGS.filter(([cue]) => has(cue)).map(([, log, verb, noun]) => {
      const count = sumBy(
        players,
        player =>
          at(replay.timeline.players, player)[log].filter(timeSec =>
            isWithin(span, timeSec),
          ).length,
      );
      return `${verb} ${counted(count, noun)}`;
    }),
  );
}

function killsInWords(
  asking: Asking,
  deaths: ConfirmedDeath[],
  players: readonly number[],
): string {
  const said = (noun: string, own: keyof typeof OTHER): string => {
    const found = deaths.filter(death =>
      players.some(player => death[own] === player),
    );
    const details = found.map(death => {
      const other = death[OTHER[own]];
      return other === null
        ? `at ${clock(death.timeSec)}`
        : `${own === 'killer' ? 'on' : 'to'} ${who(asking, other)} at ${clock(death.timeSec)}`;
    });
    const isNamed =
      players.length === 1 && found.length > 0 && found.length <= MOST_NAMED;
    return `${counted(found.length, noun)}${isNamed ? ` (${listed(details)})` : ''}`;
  };
  return `had ${said('kill', 'killer')} and ${said('death', 'player')}`;
}

/** A figure over part of the game. The whole game's would be a wrong answer. */
export const counts: Topic = {
  name: 'counts',
  fits: asking =>
    stretchOf(asking) !== null &&
    asking.has(...KILLS, ...PLACED, ...UNTIMED) &&
    asking.place === null &&
    !asking.has(
      'worst',
      'firstBlood',
      'fight',
      'teamfight',
      'roshan',
      'tormentor',
      'tower',
    ) &&
    !(asking.span === null && asking.has('why', 'improve', 'instead')),
  answer: asking =>
    asking.has(...UNTIMED) ||
    (asking.has('who') && asking.has('most', 'least') && !asking.has('self'))
      ? decline('I have that figure only for the whole game, not by time.')
      : fromLogs(asking, 'what happened when', view => {
          const {fromSec = 0, toSec = 0} = stretchOf(asking) ?? {};
          const span = {
            fromSec,
            toSec: Math.min(toSec, view.match.durationSec),
          };
          const team = teamAsked(asking);
          const groups = team
            ? [team, otherSide(team)].map(
                side => [teamName(asking, side), teamOf(side)] as const,
              )
            : everyoneNamed(asking).map(
                player => [who(asking, player), [player]] as const,
              );
          const isOfLogs = asking.has(...PLACED);
          const deaths = view.replay.deaths.filter(({timeSec}) =>
            isWithin(span, timeSec),
          );
          return sentences(
            `${fromSec > 0 ? `From ${clock(fromSec)} to` : 'By'} ${clock(span.toSec)} ${groups.map(([name, players]) => `${name} ${isOfLogs ? logsInWords(asking, view, players, span) : killsInWords(asking, deaths, players)}`).join('; ')}.`,
            !isOfLogs && !team && untimed(view),
          );
        }),
};

import {sideOf, type ConfirmedDeath, type ReplayView} from '@gma/analysis';
import {
  atTimes,
  capitalised,
  clock,
  listed,
  ordinal,
  sentences,
  times,
} from '@gma/wording';
import {
  entryAt,
  fromLogs,
  isMe,
  teamName,
  who,
  Who,
  whose,
  type Asking,
  type Reply,
  type Topic,
} from '../topic';
import {deathsOf, untimed} from './deaths';

/** The players behind some deaths, the most frequent first. */
function tally(
  deaths: ConfirmedDeath[],
  role: 'killer' | 'player',
): {player: number; moments: number[]}[] {
  return [...new Set(deaths.flatMap(death => death[role] ?? []))]
    .map(player => ({
      player,
      moments: deaths
        .filter(death => death[role] === player)
        .map(death => death.timeSec),
    }))
    .sort((a, b) => b.moments.length - a.moments.length);
}

function tallyInWords(
  asking: Asking,
  view: ReplayView,
  role: 'killer' | 'player',
): Reply | string {
  const isKillers = role === 'killer';
  const rows = tally(
    view.replay.deaths.filter(
      death => death[isKillers ? 'player' : 'killer'] === view.player,
    ),
    role,
  );
  const note = isKillers && untimed(view);
  if (rows.length === 0) {
    return sentences(
      `The replay shows no ${isKillers ? `enemy hero killing ${who(asking, view.player)}` : `kill by ${who(asking, view.player)}`}.`,
      note,
    );
  }
  return entryAt(
    rows,
    asking.place ?? 1,
    isKillers ? 'killer' : 'victim',
    (row, place) => {
      const [killer, victim] = isKillers
        ? [row.player, view.player]
        : [view.player, row.player];
      const count = row.moments.length;
      const rest = place === 1 ? rows.slice(1) : [];
      const tied = rest.filter(other => other.moments.length === count);
      const fewer = rest.slice(tied.length);
      return {
        player: row.player,
        text: sentences(
          `${Who(asking, killer)} killed ${who(asking, victim)} ${times(count)}, ${atTimes(row.moments)}.`,
          tied.length > 0 &&
            `That is a tie with ${listed(tied.map(other => who(asking, other.player)))}.`,
          fewer.length > 0 &&
            `After that: ${listed(fewer.map(other => `${who(asking, other.player)} (${other.moments.length})`))}.`,
          note,
          isKillers &&
            isMe(asking) &&
            count > 2 &&
            `Next time, find ${who(asking, killer)} before you show yourself.`,
        ),
      };
    },
  );
}

export const firstBlood: Topic = {
  name: 'firstBlood',
  fits: ({has, place, others}) =>
    has('firstBlood') ||
    (place === 1 &&
      has('who') &&
      has('die', 'kill') &&
      !has('self', 'fight', 'teamfight', 'roshan', 'tower') &&
      others.length === 0),
  answer: asking =>
    fromLogs(asking, 'first blood', ({replay}) => {
      const death = replay.deaths.find(entry => entry.killer !== null);
      return death?.killer == null
        ? 'The replay shows no kill in this game.'
        : {
            timeSec: death.timeSec,
            text: `First blood went to ${teamName(asking, sideOf(death.killer))} at ${clock(death.timeSec)}: ${who(asking, death.killer)} killed ${who(asking, death.player)}.`,
          };
    }),
};

export const duel: Topic = {
  name: 'duel',
  fits: ({has, others, wording}) =>
    has('kill', 'die', 'pickOff') &&
    !has('compare') &&
    (others.length === 1
      ? /\b(i|me|my death)\b/.test(wording)
      : others.length === 2 && /hero (\w+ )?(kill|die to) hero/.test(wording)),
  answer: asking =>
    fromLogs(asking, 'who killed whom', ({replay}) => {
      const [one = 0, other = asking.me.player] = asking.others;
      if (sideOf(one) === sideOf(other)) {
        return `${Who(asking, one)} and ${who(asking, other)} were on the same team.`;
      }
      const said = (killer: number, victim: number): string => {
        const moments = replay.deaths
          .filter(death => death.killer === killer && death.player === victim)
          .map(death => death.timeSec);
        return moments.length === 0
          ? `The replay shows no kill by ${who(asking, killer)} on ${who(asking, victim)}.`
          : `${Who(asking, killer)} killed ${who(asking, victim)} ${times(moments.length)}, ${atTimes(moments)}.`;
      };
      const both = [said(one, other), said(other, one)];
      return (
        /\bi (\w+ )?kill/.test(asking.wording) ? both.reverse() : both
      ).join(' ');
    }),
};

export const victims: Topic = {
  name: 'victims',
  fits: ({has, wording, place}) =>
    /^who (fed|feed) hero|\blist (all )?(my|hero) kill/.test(wording) ||
    (has('kill') &&
      (/\b(who|whom|which|when)\b.*\b(did|do|have) (i|hero|he|she) .*kill|victim/.test(
        wording,
      ) ||
        (place !== null && /\b(my|hero) \w+ kill/.test(wording)))),
  answer: asking =>
    fromLogs(asking, 'who killed whom', view =>
      asking.place === null || asking.has('most')
        ? tallyInWords(asking, view, 'player')
        : entryAt(
            view.replay.deaths.filter(death => death.killer === view.player),
            asking.place,
            'kill',
            ({timeSec, player}, place) => ({
              timeSec,
              text: `${capitalised(whose(asking, view.player))} ${ordinal(place)} kill was on ${who(asking, player)}, at ${clock(timeSec)}.`,
            }),
          ),
    ),
};

export const killers: Topic = {
  name: 'killers',
  fits: ({has, wording, place}) =>
    (place === null || has('most')) &&
    !has('compare') &&
    (/\b(kill|murder|hunt|got|finish|farm|bully) (me|hero|him|her)\b|\bkill by|killer|nemesis/.test(
      wording,
    ) ||
      (has('who') &&
        has('die', 'pickOff') &&
        /\b(i|me|my death|die to)\b/.test(wording))),
  answer: asking =>
    fromLogs(asking, 'who killed whom', view =>
      tallyInWords(asking, view, 'killer'),
    ),
};

export const otherKillers: Topic = {
  name: 'otherKillers',
  fits: ({wording}) =>
    /\b(die|died|death|kill) (to|by|from) (a |the |their )?(tower|creep|neutral|fountain|rosh|torm)/.test(
      wording,
    ),
  answer: asking =>
    fromLogs(asking, 'who killed whom', view => {
      const moments = deathsOf(view)
        .filter(death => death.killer === null)
        .map(death => death.timeSec);
      return sentences(
        moments.length > 0
          ? `${Who(asking, view.player)} died with no enemy hero on the last hit ${times(moments.length)}, ${atTimes(moments)}. The replay does not say to what.`
          : `Every timed death of ${isMe(asking) ? 'yours' : whose(asking, view.player)} was to an enemy hero.`,
        untimed(view),
      );
    }),
};

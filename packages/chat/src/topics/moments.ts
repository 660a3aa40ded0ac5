import {
  at,
  chanceFor,
  itemById,
  LANING_ENDS_SEC,
  levelAtXp,
  maxBy,
  otherSide,
  sampleIndexAt,
  shownPurchases,
  sideOf,
  takenBetween,
  type ReplayView,
} from '@gma/analysis';
import {
  capitalised,
  chance,
  clock,
  counted,
  lead,
  listed,
  sayObjectives,
  sentences,
  whole,
} from '@gma/wording';
import {isWithin, type Span} from '../reading/times';
import {
  decline,
  everyoneNamed,
  fromReplay,
  teamAsked,
  teamName,
  who,
  Who,
  type Asking,
  type Reply,
  type Topic,
} from '../topic';
import {leadName, ownLeadAt} from './course';
import {deathInWords, deathsOf} from './deaths';
import {fightInWords} from './fights';

/** How far a player's memory of a time may be off. */
const NEAR_SEC = 60;
const MOST_KILLS_NAMED = 3;

function chanceAt({me}: Asking, {replay}: ReplayView, timeSec: number): string {
  return chance(chanceFor(me.side, replay.chance.at(timeSec)));
}

function totalsAt(
  asking: Asking,
  {replay: {timeline}}: ReplayView,
  timeSec: number,
): Reply | string {
  const index = sampleIndexAt(timeline.sampleTimes, timeSec);
  if (index < 0) {
    return decline('The replay has no figures from that early in the game.');
  }
  const sampledSec = at(timeline.sampleTimes, index);
  return everyoneNamed(asking)
    .map(player => {
      const own = at(timeline.players, player);
      const worth = asking.has('netWorth') ? own.netWorth?.[index] : undefined;
      const usual =
        sampledSec === LANING_ENDS_SEC &&
        at(asking.study.standings, player).lastHitsAt10;
      return sentences(
        asking.has('netWorth') &&
          worth === undefined &&
          'This replay records gold earned, not net worth.',
        `At ${clock(sampledSec)} ${who(asking, player)} had ${counted(own.lastHits[index] ?? 0, 'last hit')}${usual ? ` (usual ${whole(usual.expected)})` : ''}, ${counted(own.denies[index] ?? 0, 'deny', 'denies')} and ${worth === undefined ? `${whole(own.gold[index] ?? 0)} gold earned` : `a net worth of ${whole(worth)}`}, at level ${levelAtXp(own.xp[index] ?? 0)} (${whole(own.xp[index] ?? 0)} XP).`,
      );
    })
    .join(' ');
}

function itemsAt(
  asking: Asking,
  {match, player}: ReplayView,
  {fromSec, toSec}: Span,
): string {
  const since = fromSec === toSec ? -Infinity : fromSec;
  const names = shownPurchases(match, player).flatMap(({itemId, timeSec}) =>
    timeSec !== null && timeSec >= since && timeSec <= toSec
      ? (itemById(itemId)?.name ?? [])
      : [],
  );
  return `${since > 0 ? `From ${clock(fromSec)} to` : 'By'} ${clock(toSec)} ${names.length > 0 ? `${who(asking, player)} had bought ${listed(names)}` : `the replay shows no finished item for ${who(asking, player)}`}.`;
}

function stretch(
  asking: Asking,
  view: ReplayView,
  {fromSec, toSec}: Span,
): string {
  const {me} = asking;
  const {deaths, objectives} = view.replay;
  const inside = deaths.filter(({timeSec}) =>
    isWithin({fromSec, toSec}, timeSec),
  );
  const losses = inside.filter(
    death => sideOf(death.player) === me.side,
  ).length;
  const own = inside.filter(death => death.player === view.player);
  const kills = inside.filter(death => death.killer === view.player).length;
  const killsInWords =
    inside.length > MOST_KILLS_NAMED || asking.has('count')
      ? `your team took ${counted(inside.length - losses, 'kill')} and lost ${counted(losses, 'hero', 'heroes')}. ${Who(asking, view.player)} had ${counted(kills, 'kill')} and ${counted(own.length, 'death')}${own.length > 0 ? ` (${listed(own.map(death => clock(death.timeSec)))})` : ''}`
      : listed(
          inside.map(
            ({killer, player, timeSec}) =>
              `${killer === null ? `${who(asking, player)} died` : `${who(asking, killer)} killed ${who(asking, player)}`} at ${clock(timeSec)}`,
          ),
        ) || 'the replay shows no death';
  return sentences(
    `From ${clock(fromSec)} to ${clock(toSec)} ${killsInWords}.`,
    ...[me.side, otherSide(me.side)].map(side => {
      const taken = takenBetween(objectives, side, fromSec, toSec);
      return (
        taken.length > 0 &&
        `${capitalised(teamName(asking, side))} took ${sayObjectives(taken)}.`
      );
    }),
    `Your chance went from ${chanceAt(asking, view, fromSec)} to ${chanceAt(asking, view, toSec)}, and your team ended it ${lead(ownLeadAt(asking, view, toSec))} in ${leadName(asking)}.`,
  );
}

function around(asking: Asking, view: ReplayView, timeSec: number): Reply {
  const {has, review} = asking;
  const nearest = <Entry>(
    list: Entry[],
    secOf: (entry: Entry) => number,
  ): Entry | undefined =>
    maxBy(
      list.filter(entry => Math.abs(secOf(entry) - timeSec) <= NEAR_SEC),
      entry => -Math.abs(secOf(entry) - timeSec),
    );
  const death = nearest(deathsOf(view), entry => entry.timeSec);
  const fight = nearest(view.replay.fights, ({startSec, endSec}) =>
    Math.min(Math.max(timeSec, startSec), endSec),
  );
  const mistake = review.mistakes.find(entry => entry.timeSec === timeSec);
  const asksFight = has('fight', 'teamfight', 'who') && !has('kill');
  if (mistake && !asksFight && asking.others.length === 0) {
    const price = `Your team's chance went from ${chance(mistake.wpBefore)} to ${chance(mistake.wpAfter)}.`;
    return {
      timeSec,
      text: has('instead', 'improve')
        ? `${mistake.title} at ${clock(timeSec)}. ${mistake.advice}`
        : `At ${clock(timeSec)}: ${mistake.happened} ${price} ${mistake.advice}`,
    };
  }
  if (
    death &&
    !asksFight &&
    (!fight ||
      has('die', 'kill', 'instead') ||
      fight.deaths.includes(death) ||
      Math.abs(death.timeSec - timeSec) <
        Math.abs(fight.firstDeathSec - timeSec))
  ) {
    return {timeSec: death.timeSec, text: deathInWords(asking, view, death)};
  }
  const premise =
    has('die') &&
    !has('who') &&
    !death &&
    `The replay shows no death for ${who(asking, view.player)} near ${clock(timeSec)}.`;
  if (fight) {
    return {
      timeSec: fight.firstDeathSec,
      text: sentences(premise, fightInWords(asking, view, fight)),
    };
  }
  const span = {
    fromSec: Math.max(0, timeSec - NEAR_SEC),
    toSec: Math.min(view.match.durationSec, timeSec + NEAR_SEC),
  };
  return {
    timeSec,
    text: sentences(
      premise,
      has('fight', 'teamfight') &&
        `There was no teamfight near ${clock(timeSec)}.`,
      stretch(asking, view, span),
    ),
  };
}

export const afterTheEnd: Topic = {
  name: 'moment',
  fits: ({span, review}) =>
    span !== null &&
    span.fromSec >
      review.durationSec + (span.fromSec === span.toSec ? NEAR_SEC / 2 : 0),
  answer: ({review}) =>
    decline(`The game ended at ${clock(review.durationSec)}, before that.`),
};

export const moment: Topic = {
  name: 'moment',
  fits: ({span, has}) =>
    span !== null &&
    !has('lane', 'buyback', 'roshan', 'tormentor') &&
    // Over a stretch, these have lists of their own.
    (span.fromSec === span.toSec || !has('mistake', 'fight', 'teamfight')),
  answer: asking =>
    fromReplay(asking, 'what happened when', view => {
      const {has} = asking;
      const {durationSec} = view.match;
      const {fromSec = 0, toSec = 0} = asking.span ?? {};
      const span = {
        fromSec: Math.min(fromSec, durationSec),
        toSec: Math.min(toSec, durationSec),
      };
      const isInstant = fromSec === toSec;
      if (
        (isInstant || fromSec === 0) &&
        asking.others.length === 0 &&
        (has('lead', 'chance') ||
          (teamAsked(asking) !== null &&
            has('gold', 'netWorth', 'xp', 'farm')) ||
          (/\b(win|lose|winning|losing)\b/.test(asking.wording) &&
            !has('fight', 'teamfight', 'why', 'tower')))
      ) {
        return `At ${clock(span.toSec)} your team was ${chanceAt(asking, view, span.toSec)} to win, and ${lead(ownLeadAt(asking, view, span.toSec))} in ${leadName(asking)}.`;
      }
      if (
        has('lead')
          ? asking.others.length > 0
          : has('lastHits', 'denies', 'farm', 'gold', 'netWorth', 'xp', 'level')
      ) {
        const end = totalsAt(asking, view, span.toSec);
        const start =
          isInstant || fromSec === 0 ? '' : totalsAt(asking, view, fromSec);
        return typeof end === 'string' && typeof start === 'string'
          ? sentences(start, end)
          : end;
      }
      if (has('build', 'buy')) {
        return itemsAt(asking, view, span);
      }
      if (isInstant && has('count')) {
        return stretch(asking, view, {fromSec: 0, toSec: span.toSec});
      }
      return isInstant
        ? around(asking, view, span.toSec)
        : stretch(asking, view, span);
    }),
};

export const ending: Topic = {
  name: 'ending',
  fits: ({has}) =>
    has('end') &&
    (has('happen') || (has('game') && !has('when', 'duration', 'why'))),
  answer: asking =>
    fromReplay(asking, 'how the game ended', view => {
      const toSec = view.match.durationSec;
      return stretch(asking, view, {
        fromSec: Math.max(0, toSec - 3 * NEAR_SEC),
        toSec,
      });
    }),
};

export const levelTime: Topic = {
  name: 'levelTime',
  fits: ({has, wording}) =>
    has('level', 'when') && /\b(level|lvl) \d+\b/.test(wording),
  answer: asking =>
    fromReplay(asking, 'when levels came', ({own, replay, player, line}) => {
      const level = Number(/(?:level|lvl) (\d+)/.exec(asking.wording)?.[1]);
      const timeSec =
        replay.timeline.sampleTimes[
          own.xp.findIndex(xp => levelAtXp(xp) >= level)
        ];
      return timeSec === undefined
        ? `${Who(asking, player)} finished at level ${line.level}.`
        : `${Who(asking, player)} had reached level ${level} by ${clock(timeSec)}. XP is sampled once a minute, so it came in the minute before.`;
    }),
};

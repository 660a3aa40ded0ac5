import {
  at,
  findingsOf,
  matchupOf,
  holds,
  isUntraded,
  maxBy,
  pointsLost,
  priceOf,
  scoreFor,
  sideOf,
  sumBy,
  untimedDeaths,
  viewpointOf,
  type ConfirmedDeath,
  type DeathScene,
  type ReplayView,
  type StudiedFight,
} from '@gma/analysis';
import {
  atTimes,
  capitalised,
  chance,
  clock,
  counted,
  listed,
  sayFinding,
  sayObjectives,
  score,
  sentences,
  uncapitalised,
} from '@gma/wording';
import {
  entryAt,
  everyoneNamed,
  fromLogs,
  isMe,
  onTeam,
  teamAsked,
  who,
  Who,
  withTeam,
  type Asking,
  type Topic,
} from '../topic';
import {standingInWords} from './figureWords';

const MOST_TIMES_LISTED = 8;

export function deathsOf({replay, player}: ReplayView): ConfirmedDeath[] {
  return at(replay.deathsOf, player);
}

/** Scenes stop at an abandon and before the last stand, so they cannot count deaths. */
export function fightOf(
  {replay}: ReplayView,
  death: ConfirmedDeath,
): StudiedFight | undefined {
  return replay.fights.find(fight => fight.deaths.includes(death));
}

export function untimed(view: ReplayView): string | false {
  const count = untimedDeaths(view);
  return (
    count > 0 &&
    `${capitalised(counted(count, 'death'))} ${count === 1 ? 'has' : 'have'} no recorded time or killer.`
  );
}

/** The review's name for a moment of the asker's, and its advice. */
export function adviceAt({me}: Asking, timeSec: number): string | false {
  const finding =
    me.replay && findingsOf(me).find(entry => entry.timeSec === timeSec);
  if (!me.replay || !finding) {
    return false;
  }
  const {title, advice} = sayFinding(
    finding,
    viewpointOf(me),
    matchupOf(finding, me),
  );
  return sentences(
    `My read: ${uncapitalised(title)}.`,
    advice[0]?.text ?? false,
  );
}

export function deathInWords(
  asking: Asking,
  view: ReplayView,
  death: ConfirmedDeath,
): string {
  const {timeSec, killer} = death;
  const fight = fightOf(view, death);
  const scene = view.scenes.find(entry => entry.timeSec === timeSec);
  const {wpBefore, wpAfter} = priceOf(view.replay, asking.me.side, timeSec);
  const victim = who(asking, view.player);
  const setting = fight
    ? ` in a fight that went ${score(scoreFor(fight, view.side))}${view.side === asking.me.side ? '' : ' for them'}`
    : scene && isUntraded(scene)
      ? ', with nothing taken in return'
      : '';
  return sentences(
    `At ${clock(timeSec)} ${killer === null ? `${victim} died, with no enemy hero on the last hit` : `${who(asking, killer)} killed ${victim}`}${setting}.`,
    `Your team's chance went from ${chance(wpBefore)} to ${chance(wpAfter)}.`,
    isMe(asking) && scene !== undefined && aftermath(asking, scene),
  );
}

function aftermath(
  asking: Asking,
  {paidOff, conceded, timeSec}: DeathScene,
): string {
  return sentences(
    conceded.length > 0 &&
      `Before you were back, they took ${sayObjectives(conceded)}.`,
    paidOff
      ? 'The exchange was worth it, so it is no mistake.'
      : adviceAt(asking, timeSec),
  );
}

export const oneDeath: Topic = {
  name: 'death',
  fits: ({has, place, wording}) =>
    (has('die') || /kill (me|hero)/.test(wording)) &&
    !has('fight', 'teamfight') &&
    !(has('who') && has('most')) &&
    (place !== null ||
      (has('worst') && !has('who', 'count')) ||
      /biggest death/.test(wording)),
  answer: asking =>
    fromLogs(asking, 'single deaths', view => {
      const deaths = deathsOf(view);
      const byCost = deaths.toSorted(
        (a, b) => costOf(view, b) - costOf(view, a),
      );
      const isByCost = asking.has('worst', 'most');
      return entryAt(
        isByCost ? byCost : deaths,
        asking.place ?? 1,
        'timed death',
        death => ({
          timeSec: death.timeSec,
          text: deathInWords(asking, view, death),
        }),
      );
    }),
};

export function costOf(
  {replay, side}: ReplayView,
  {timeSec}: {timeSec: number},
): number {
  return pointsLost(priceOf(replay, side, timeSec));
}

export const timeDead: Topic = {
  name: 'timeDead',
  fits: ({has, wording}) =>
    has('die') &&
    (has('duration') ||
      /\b(time|minute|second)\b.*\b(dead|respawn)/.test(wording)),
  answer: asking =>
    fromLogs(asking, 'time spent dead', view => {
      const deaths = deathsOf(view);
      const deadSec = sumBy(deaths, death => death.backAtSec - death.timeSec);
      return sentences(
        `${Who(asking, view.player)} spent about ${clock(deadSec)} of this ${clock(view.match.durationSec)} game dead, over ${counted(deaths.length, 'death')}.`,
        untimed(view),
      );
    }),
};

export const deaths: Topic = {
  name: 'deaths',
  fits: asking =>
    asking.has('die') &&
    !asking.has('who', 'kill', 'assists') &&
    everyoneNamed(asking).length === 1 &&
    !(asking.team && asking.has('compare')) &&
    teamAsked(asking) === null,
  answer(asking) {
    const {view, has} = asking;
    const count = standingInWords(asking, 'die', view.player);
    if (
      !has('when', 'why') &&
      !holds(view.replay?.timeline, 'kills') &&
      count
    ) {
      return count;
    }
    return fromLogs(asking, 'when or why heroes died', timed => {
      const own = deathsOf(timed);
      const worst = maxBy(
        timed.scenes.filter(scene => !scene.paidOff),
        scene => costOf(timed, scene),
      );
      const inFights = own.filter(death => fightOf(timed, death)).length;
      const moments = own.map(death => death.timeSec);
      return {
        timeSec: worst?.timeSec,
        text: sentences(
          count,
          own.length === 1 &&
            `It came ${atTimes(moments)}, ${inFights > 0 ? 'in' : 'outside'} a teamfight.`,
          own.length > 1 &&
            `They came ${own.length <= MOST_TIMES_LISTED || !has('count', 'why') ? `at ${listed(moments.map(clock))}` : atTimes(moments)}, ${inFights || 'none'} of them in teamfights.`,
          untimed(timed),
          isMe(asking) &&
            worst !== undefined &&
            sentences(
              own.length > 1 && `The costliest was at ${clock(worst.timeSec)}.`,
              adviceAt(asking, worst.timeSec),
            ),
        ),
      };
    });
  },
};

export const buybacks: Topic = {
  name: 'buyback',
  fits: ({has}) => has('buyback'),
  answer: asking =>
    fromLogs(asking, 'buybacks', view => {
      const {has, team, others, review} = asking;
      const isOfAll = others.length === 0 && (has('who') || team !== null);
      const spent = view.replay.timeline.buybacks.filter(({player}) =>
        isOfAll
          ? team === null || sideOf(player) === team
          : player === view.player,
      );
      const buyers = [...new Set(spent.map(({player}) => player))];
      const mistake = review.mistakes.find(
        ({kind, timeSec}) =>
          kind.endsWith('buyback') ||
          view.scenes.some(
            scene => scene.timeSec === timeSec && scene.boughtBack,
          ),
      );
      const nobody = isOfAll
        ? `Nobody${team ? ` ${onTeam(asking, team)}` : ''} bought back.`
        : `${Who(asking, view.player)} never bought back.`;
      return sentences(
        ...buyers.map(
          buyer =>
            `${capitalised(withTeam(asking, buyer))} bought back ${atTimes(spent.filter(({player}) => player === buyer).map(({timeSec}) => timeSec))}.`,
        ),
        spent.length === 0 &&
          `${nobody} The data does not show whether the gold for one was there.`,
        !isOfAll &&
          isMe(asking) &&
          spent.length > 0 &&
          (mistake
            ? `At ${clock(mistake.timeSec)}: ${mistake.text}`
            : 'No buyback is among your costliest moments.'),
      );
    }),
};

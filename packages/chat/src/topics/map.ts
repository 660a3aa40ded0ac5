import {
  at,
  viewpointOf,
  otherSide,
  teamOf,
  type Lane,
  type Objective,
  type ReplayView,
} from '@gma/analysis';
import {
  atTimes,
  capitalised,
  clock,
  listed,
  sayLaneResult,
  sayObjective,
  sayObjectives,
  sentences,
  times,
} from '@gma/wording';
import {
  decline,
  entryAt,
  fromReplay,
  isMe,
  teamName,
  Who,
  withTeam,
  type Asking,
  type Reply,
  type Topic,
} from '../topic';
import {fightInWords} from './fights';
import {standingInWords} from './figureWords';
import {heroOf} from '../heroOf';

const LANES: Lane[] = ['top', 'middle', 'bottom'];
/** An Aegis is picked up soon after the kill. */
const PICK_UP_SEC = 120;
const NEAR_SEC = 30;
const MOST_TIMED = 3;

function laneNamed({has, team, me}: Asking): Lane | undefined {
  const isRadiant = (team ?? me.side) === 'radiant';
  if (has('safeLane', 'offLane')) {
    return has('safeLane') === isRadiant ? 'bottom' : 'top';
  }
  return has('topLane')
    ? 'top'
    : has('midLane')
      ? 'middle'
      : has('bottomLane')
        ? 'bottom'
        : undefined;
}

/** A lane's result, told from the asker's side. */
function laneStory({me, study}: Asking, lane: Lane | null): string | false {
  const ally = [me.player, ...teamOf(me.side)]
    .map(player => at(study.views, player))
    .find(view => view.replay && view.lane?.lane === lane);
  if (!ally?.replay || !ally.lane) {
    return false;
  }
  return sayLaneResult(
    ally.lane,
    viewpointOf(me),
    ally.player === me.player ? 'You' : `Your ${heroOf(me, ally.player)}`,
  );
}

export const lanes: Topic = {
  name: 'lane',
  fits: ({has}) =>
    has(
      'lane',
      'allLanes',
      'topLane',
      'midLane',
      'bottomLane',
      'safeLane',
      'offLane',
    ),
  answer: asking =>
    fromReplay(asking, 'how the lanes went', view => {
      const {review, has, others, wording} = asking;
      // Of "my supports", the one who shared the lane is meant.
      const isOwn =
        isMe(asking) ||
        others.some(
          other => asking.me.replay && asking.me.lane?.partners.includes(other),
        );
      const lane = laneNamed(asking) ?? (isOwn ? undefined : view.own.lane);
      const isOfAll =
        others.length === 0 &&
        lane === undefined &&
        (has('allLanes') || /\b(other|each|every|which) lane/.test(wording));
      if (
        isOfAll ||
        (lane !== undefined &&
          lane !== (asking.me.replay && asking.me.own.lane))
      ) {
        return (
          sentences(
            ...(isOfAll ? LANES : [lane ?? null]).map(each =>
              laneStory(asking, each),
            ),
          ) || decline('That lane had no fixed opponents, so it has no result.')
        );
      }
      if (!review.lane) {
        return decline(review.laneNotes);
      }
      const mistake = review.mistakes.find(({kind}) => kind.includes('lane'));
      return sentences(
        review.laneNotes,
        mistake !== undefined &&
          `Your death at ${clock(mistake.timeSec)} hurt. ${mistake.advice}`,
      );
    }),
};

function bySide(
  asking: Asking,
  taken: Objective[],
  said: (own: Objective[]) => string,
): string {
  const first = asking.team ?? asking.me.side;
  return [first, otherSide(first)]
    .map(
      side =>
        `${capitalised(teamName(asking, side))} ${said(taken.filter(({takenBy}) => takenBy === side))}.`,
    )
    .join(' ');
}

function single(
  asking: Asking,
  {replay}: ReplayView,
  objective: Objective,
): Reply {
  const {takenBy, timeSec, kind} = objective;
  const aegis = replay.timeline.aegises.find(
    pickUp =>
      kind === 'roshan' && Math.abs(pickUp.timeSec - timeSec) <= PICK_UP_SEC,
  );
  return {
    timeSec,
    text: sentences(
      `${capitalised(teamName(asking, takenBy))} took ${sayObjective(objective)} at ${clock(timeSec)}.`,
      aegis !== undefined &&
        `The Aegis went to ${withTeam(asking, aegis.player)}.`,
    ),
  };
}

function mistakeOver({review}: Asking, kinds: RegExp): string | false {
  const mistake = review.mistakes.find(({kind}) => kinds.test(kind));
  return (
    mistake !== undefined && `At ${clock(mistake.timeSec)}: ${mistake.text}`
  );
}

export const bosses: Topic = {
  name: 'roshan',
  fits: ({has}) => has('roshan', 'tormentor'),
  answer: asking =>
    fromReplay(asking, 'Roshan or the Tormentor', view => {
      const [kind, name] = asking.has('roshan')
        ? ['roshan', 'Roshan']
        : ['tormentor', 'the Tormentor'];
      const taken = view.replay.objectives.filter(
        objective => objective.kind === kind,
      );
      const {aegises} = view.replay.timeline;
      if (taken.length === 0) {
        return `The replay shows neither team taking ${name}.`;
      }
      if (asking.has('fight', 'teamfight')) {
        const fought = view.replay.fights.filter(({startSec, endSec}) =>
          taken.some(
            ({timeSec}) =>
              timeSec >= startSec - NEAR_SEC && timeSec <= endSec + NEAR_SEC,
          ),
        );
        return entryAt(
          fought,
          asking.place ?? 1,
          `${capitalised(kind)} fight`,
          fight => ({
            timeSec: fight.firstDeathSec,
            text: fightInWords(asking, view, fight),
          }),
        );
      }
      if (asking.place !== null) {
        return entryAt(
          taken,
          asking.place,
          `${capitalised(kind)} kill`,
          objective => single(asking, view, objective),
        );
      }
      return sentences(
        bySide(asking, taken, own =>
          own.length === 0
            ? `never took ${name}`
            : `took ${name} ${times(own.length)}, ${atTimes(own.map(({timeSec}) => timeSec))}`,
        ),
        kind === 'roshan' &&
          aegises.length > 0 &&
          `The Aegis went to ${listed(aegises.map(({player, timeSec}) => `${withTeam(asking, player)} (${clock(timeSec)})`))}.`,
        kind === 'roshan' && mistakeOver(asking, /roshan|aegis/),
      );
    }),
};

export const buildings: Topic = {
  name: 'buildings',
  // A player's part in them is building damage, which a scoreboard has too.
  fits: ({has, me, wording}) =>
    has('tower', 'barracks', 'objectives') &&
    !has('damage', 'towerDamage') &&
    !(has('tower') && has('who') && has('most', 'least')) &&
    !(
      has('tower') &&
      !me.replay &&
      !has('when', 'count') &&
      /\bi\b/.test(wording)
    ),
  answer: asking =>
    fromReplay(asking, 'when objectives fell', view => {
      const {has, place, team, wording} = asking;
      const kinds = has('barracks')
        ? ['barracks']
        : has('objectives')
          ? ['tower', 'barracks', 'roshan', 'tormentor']
          : /tower|\bt\d/.test(wording)
            ? ['tower']
            : ['tower', 'barracks'];
      const lane = laneNamed(asking) ?? /\btop\b/.exec(wording)?.[0];
      const tier = /\b(?:t|tier )([1-4])\b/.exec(wording)?.[1];
      const taken = view.replay.objectives.filter(
        objective =>
          kinds.includes(objective.kind) &&
          (lane === undefined || objective.lane === lane) &&
          (tier === undefined || objective.tier === Number(tier)),
      );
      if (place !== null) {
        const isLoss =
          has('lose') ||
          (/\b(our|their) /.test(wording) &&
            /\b(fall|fell|down|die)\b/.test(wording));
        const taker = team && (isLoss ? otherSide(team) : team);
        return entryAt(
          taken.filter(({takenBy}) => (taker ?? takenBy) === takenBy),
          place,
          'fallen building',
          objective => single(asking, view, objective),
        );
      }
      return sentences(
        bySide(asking, taken, own =>
          own.length > MOST_TIMED
            ? `took ${sayObjectives(own)}, the first at ${clock(at(own, 0).timeSec)}`
            : `took ${listed(own.map(each => `${sayObjective(each)} at ${clock(each.timeSec)}`)) || (has('barracks') ? 'no barracks' : 'none')}`,
        ),
        has('lastHits') &&
          `${Who(asking, view.player)} had the last hit on ${taken.filter(({lastHitBy}) => lastHitBy === view.player).length}.`,
        has('self') &&
          !has('barracks') &&
          standingInWords(asking, 'towerDamage', view.player),
        mistakeOver(asking, /unconverted|building/),
      );
    }),
};

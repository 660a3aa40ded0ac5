import {
  at,
  leaversOf,
  maxBy,
  mistakesOf,
  otherSide,
  peerGroupOf,
  sideOf,
  teamOf,
  viewpointOf,
} from '@gma/analysis';
import {
  capitalised,
  clock,
  listed,
  ordinal,
  roleName,
  sayLeavers,
  sayPeers,
  sentences,
  uncapitalised,
  whole,
} from '@gma/wording';
import type {Cue} from '../reading/cues';
import {
  everyoneNamed,
  isMe,
  onTeam,
  teamAsked,
  whose,
  withTeam,
  type Asking,
  type Topic,
} from '../topic';
import {deed, FIGURES, scoreline, verdictOn} from './figureWords';
import {heroOf} from '../heroOf';

/** As the review's verdict: within this, a game is level with its peers'. */
const TYPICAL_IMP = 10;
const SCOREBOARD: Cue[] = [
  'farm',
  'xp',
  'damage',
  'towerDamage',
  'kill',
  'die',
  'assists',
];

const JUDGING =
  /\bhow (did|was|were) (i|my game)|^(?!what|which|should|how)(\w+ ){0,3}(i|my game|this|that|it) .*\b(good|bad|badly|ok|okay|alright|decent|fine|terrible|awful|well|average|par|solid|poor|poorly|great|horrible)\b/;

/** Whether the asker carried, was carried, or won it. */
const OF_CREDIT = /\bi (\w+ )?(carry|carried)\b(?! my)|\bi .*reason we w[io]n/;

const OF_A_DEED =
  /\b(i|we) (have )?\w+ hero\b|hero \w+ (me|us)\b|^what (did|was) hero (?!do|like)\w/;

function impOf({study}: Asking, player: number): string {
  const imp = at(study.imps, player);
  return `IMP ${imp > 0 ? '+' : ''}${imp}`;
}

export function gameOf(asking: Asking, player: number): string {
  const {line, position} = at(asking.study.views, player);
  const imp = at(asking.study.imps, player);
  const verdict =
    Math.abs(imp) < TYPICAL_IMP
      ? 'a typical game'
      : imp > 0
        ? 'better than a typical game'
        : 'worse than a typical game';
  return `${capitalised(withTeam(asking, player))} (${roleName(position)}) went ${scoreline(line)} with ${whole(line.gpm)} GPM${line.heroDamage === null ? '' : ` and ${whole(line.heroDamage)} hero damage`}: ${impOf(asking, player)}, ${verdict} on that hero.`;
}

export const standout: Topic = {
  name: 'standout',
  fits: ({has, others, wording}) =>
    others.length === 0 &&
    (has('mvp') ||
      OF_CREDIT.test(wording) ||
      (has('best', 'worst') &&
        (has('who', 'hero') ||
          (has('us', 'them') &&
            has('self', 'performance') &&
            !/\bmy (play|move|decision)/.test(wording)))) ||
      (has('who') &&
        has('performance', 'strength') &&
        has('most', 'least', 'strength'))),
  answer(asking) {
    const {study, team, has, me, wording} = asking;
    const sign = has('worst', 'least') && !wording.includes('hurt') ? -1 : 1;
    const side = /threat|dangerous|hurt/.test(wording)
      ? otherSide(me.side)
      : OF_CREDIT.test(wording)
        ? me.side
        : team;
    const pool = (
      side ? teamOf(side) : [...teamOf('radiant'), ...teamOf('dire')]
    ).filter(player => at(study.match.players, player).heroId !== 0);
    const player =
      maxBy(pool, each => sign * at(study.imps, each)) ?? me.player;
    const above = pool.filter(
      each => at(study.imps, each) > at(study.imps, me.player),
    );
    return {
      player,
      text: sentences(
        `Against what is usual for each hero and role, the ${sign > 0 ? 'best' : 'weakest'} game ${side ? onTeam(asking, side) : 'of the ten'} was ${player === me.player ? 'yours' : whose(asking, player)}.`,
        gameOf(asking, player),
        player !== me.player &&
          `You had ${impOf(asking, me.player)}${pool.includes(me.player) ? `, which comes ${ordinal(above.length + 1)}` : ''}.`,
      ),
    };
  },
};

export const lineUp: Topic = {
  name: 'lineUp',
  fits: ({has, wording, others}) =>
    others.length === 0 &&
    (has('draft') ||
      /\b(who (was|were|did (we|i) play) (on|in|against)|(what|which) (hero|heroes) (was|were|did)|who (was|were) (the enemy|the enemies|my teammate))/.test(
        wording,
      )),
  answer(asking) {
    const {me, study, review, has} = asking;
    const heroes = (side: typeof me.side): string =>
      listed(
        teamOf(side)
          .toSorted((a, b) => at(study.positions, a) - at(study.positions, b))
          .map(player => heroOf(me, player)),
      );
    return sentences(
      `From carry to hard support, your team had ${heroes(me.side)}, and they had ${heroes(otherSide(me.side))}.`,
      has('draft') &&
        'I judge how a game was played, and cannot say who won the draft.',
      has('draft') &&
        (review.buildChecks.find(({kind}) => /answer/i.test(kind))?.text ??
          false),
    );
  },
};

export const role: Topic = {
  name: 'role',
  fits: ({has}) => has('role'),
  answer(asking) {
    const {player, position, side} = asking.view;
    return `${isMe(asking) ? `You played ${heroOf(asking.me, player)}` : `${heroOf(asking.me, player)} played`} as ${roleName(position)} (position ${position}) for the ${capitalised(side)}. I infer positions from lanes and farm.`;
  },
};

export const rank: Topic = {
  name: 'rank',
  fits: ({has, wording}) =>
    has('rank') &&
    /\b(what|which) (rank|bracket|medal)|average (rank|medal)/.test(wording),
  answer: ({me}) =>
    `I compare your figures with what is usual for ${sayPeers(peerGroupOf(me))}.`,
};

export const leavers: Topic = {
  name: 'leavers',
  fits: ({has}) => has('leaver'),
  answer: ({me}) =>
    sayLeavers(leaversOf(me), viewpointOf(me)) ?? 'Nobody abandoned this game.',
};

export const teamGame: Topic = {
  name: 'team',
  fits: asking =>
    teamAsked(asking) !== null &&
    (asking.has('performance', 'mistake') ||
      /\b(team|teammate|ally|allies|enemy|enemies|opponent|they) (do|good|bad|any good)\b/.test(
        asking.wording,
      )),
  answer(asking) {
    const {study, team, me} = asking;
    const lines = teamOf(team ?? me.side)
      .toSorted((a, b) => at(study.imps, b) - at(study.imps, a))
      .map(
        player =>
          `${player === me.player ? 'you' : heroOf(me, player)} ${scoreline(at(study.match.players, player))} (${impOf(asking, player)})`,
      );
    return `${team === me.side ? 'Your' : 'Their'} team, best game first: ${listed(lines)}. An IMP of 0 is a typical game on that hero.`;
  },
};

export const otherPlayer: Topic = {
  name: 'player',
  // A scoreline is no answer to a word that we could not read, or to a deed that no other topic knew.
  fits: ({others, has, hasUnknownWord, wording}) =>
    others.length > 0 &&
    (has('performance', 'compare', 'summary', 'mistake', 'blame', 'improve') ||
      !(
        hasUnknownWord ||
        has('count', 'when', 'where', 'who') ||
        OF_A_DEED.test(wording)
      )),
  answer(asking) {
    const {view, me, has, others} = asking;
    const players =
      has('self') &&
      has('improve', 'performance') &&
      /\b(i|me)\b/.test(asking.wording)
        ? [me.player, ...others]
        : everyoneNamed(asking);
    const seeksFault =
      has('mistake', 'throwing', 'blame') ||
      /wrong|done better/.test(asking.wording);
    const [worst] = view.replay && seeksFault ? mistakesOf(view) : [];
    return sentences(
      ...players.map(player => gameOf(asking, player)),
      seeksFault &&
        !worst &&
        (view.replay
          ? 'No single moment of theirs cost enough to list.'
          : 'The scoreboard cannot point to a moment.'),
      worst !== undefined &&
        `${capitalised(whose(asking, view.player))} costliest moment was at ${clock(worst.finding.timeSec)}, when ${sideOf(view.player) === me.side ? 'your' : 'their'} team's chance fell ${whole(worst.wpDelta)} points.`,
    );
  },
};

function belowPar({me}: Asking): string | false {
  const deeds = FIGURES.filter(({cue}) => SCOREBOARD.includes(cue)).flatMap(
    figure => {
      const standing = me.standings[figure.metric];
      return standing && verdictOn(figure.metric, standing) < 0
        ? deed(figure, standing.value)
        : [];
    },
  );
  return deeds.length > 0 && `Worse than par: you ${listed(deeds)}.`;
}

export const ownGame: Topic = {
  name: 'performance',
  fits: ({has, players, me, wording, hasUnknownWord}) =>
    has('imp') ||
    players.includes(me.player) ||
    (has('self') &&
      (has('performance', 'rank') ||
        (!hasUnknownWord && JUDGING.test(wording)))),
  answer: asking =>
    sentences(
      gameOf(asking, asking.me.player),
      asking.has('why') && belowPar(asking),
      asking.has('imp') &&
        'IMP is our own figure, from -100 to 100, where 0 is typical for the hero and position.',
      asking.review.strengths[0] !== undefined &&
        `Your best point: ${uncapitalised(asking.review.strengths[0].title)}.`,
      `To fix: ${asking.review.habitPlan.title}.`,
    ),
};

import {capitalised, clock, listed, sentences, whole} from '../../format';
import {bracketName} from '../../game/ranks';
import {roleName} from '../../game/roles';
import {otherSide, sideOf, teamOf} from '../../match/sides';
import {at, maxBy} from '../../numbers';
import {abandonsInWords} from '../../review/caveats';
import {mistakesOf} from '../../review/mistakes';
import {heroOf} from '../../study/playerView';
import {
  decline,
  everyoneNamed,
  isMe,
  whose,
  withTeam,
  type Asking,
  type Topic,
} from '../topic';
import {scoreline} from './figureWords';

/** As the review's verdict: within this, a game is level with its peers'. */
const TYPICAL_IMP = 10;

const JUDGING =
  /\bhow (did|was|were) (i|my game)|^(?!what|which|should|how)(\w+ ){0,3}(i|my game|this|that|it) .*\b(good|bad|badly|ok|okay|alright|decent|fine|terrible|awful|well|average|par|solid|poor|poorly|great|horrible)\b/;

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
  fits: ({has, others}) =>
    others.length === 0 &&
    (has('mvp') ||
      (has('best', 'worst') &&
        (has('who', 'hero') ||
          (has('us', 'them') && has('self', 'performance')))) ||
      (has('who') &&
        has('performance', 'strength') &&
        has('most', 'least', 'strength'))),
  answer(asking) {
    const {study, team, has, me, wording} = asking;
    const sign = has('worst', 'least') && !wording.includes('hurt') ? -1 : 1;
    const side = /threat|dangerous|hurt/.test(wording)
      ? otherSide(me.side)
      : team;
    const pool = (
      side ? teamOf(side) : [...teamOf('radiant'), ...teamOf('dire')]
    ).filter(player => at(study.match.players, player).heroId !== 0);
    const player =
      maxBy(pool, each => sign * at(study.imps, each)) ?? me.player;
    return {
      player,
      text: sentences(
        `Against what is usual for each hero and role, the ${sign > 0 ? 'best' : 'weakest'} game ${side ? `on ${side === me.side ? 'your' : 'their'} team` : 'of the ten'} was ${player === me.player ? 'yours' : whose(asking, player)}.`,
        gameOf(asking, player),
        player !== me.player && `You had ${impOf(asking, me.player)}.`,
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
  answer({study, view}) {
    const {ranked, bracket} = at(study.contexts, view.player);
    return ranked
      ? `I compare this game with ${bracketName(bracket)} players on the same hero and position.`
      : decline(
          'This match carries no ranks, so I compare you with the lobby.',
        );
  },
};

export const leavers: Topic = {
  name: 'leavers',
  fits: ({has}) => has('leaver'),
  answer: ({me}) => abandonsInWords(me) ?? 'Nobody abandoned this game.',
};

export const teamGame: Topic = {
  name: 'team',
  fits: ({team, others, wording, has}) =>
    team !== null &&
    others.length === 0 &&
    !/\b(i|me)\b/.test(wording) &&
    (has('performance') ||
      /\b(team|teammate|ally|allies|enemy|enemies|opponent|they) (do|good|bad|any good)\b/.test(
        wording,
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
  fits: ({others}) => others.length > 0,
  answer(asking) {
    const {view, me, has, others} = asking;
    const players =
      has('self') &&
      has('improve', 'performance') &&
      /\b(i|me)\b/.test(asking.wording)
        ? [me.player, ...others]
        : everyoneNamed(asking);
    const [worst] =
      view.replay && has('mistake', 'throwing', 'blame')
        ? mistakesOf(view)
        : [];
    return sentences(
      ...players.map(player => gameOf(asking, player)),
      worst !== undefined &&
        `${capitalised(whose(asking, view.player))} costliest moment was at ${clock(worst.timeSec)}, when ${sideOf(view.player) === me.side ? 'your' : 'their'} team's chance fell ${whole(worst.wpDelta)} points.`,
    );
  },
};

export const ownGame: Topic = {
  name: 'performance',
  fits: ({has, players, me, wording}) =>
    has('imp') ||
    players.includes(me.player) ||
    (has('self') && (has('performance', 'rank') || JUDGING.test(wording))),
  answer: asking =>
    sentences(
      gameOf(asking, asking.me.player),
      asking.has('imp') &&
        'IMP is our own figure, from -100 to 100, where 0 is typical for the hero and position.',
      asking.review.strengths[0] !== undefined &&
        `Your best point: ${asking.review.strengths[0].title.toLowerCase()}.`,
      `To fix: ${asking.review.habitPlan.title}.`,
    ),
};

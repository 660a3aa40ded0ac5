import type {Side} from '@gma/contract';
import {capitalised, counted, listed, sentences, whole} from '../../format';
import {otherSide, teamOf} from '../../match/sides';
import {at, sumBy} from '../../numbers';
import {type MetricName} from '../../peers';
import {
  decline,
  everyoneNamed,
  isMe,
  teamName,
  Who,
  withTeam,
  type Asking,
  type Reply,
  type Topic,
} from '../topic';
import {
  amountOf,
  deed,
  FIGURES,
  standingInWords,
  verdictOn,
  type Figure,
} from './figureWords';

const ASIDES: Partial<Record<MetricName, string>> = {
  sentries: 'sentries placed',
  observersKilled: 'wards destroyed',
  deniesAt10: 'denies at 10:00',
  lastHitsAt10: 'last hits at 10:00',
  lastHits: 'last hits',
};
const RATIOS: MetricName[] = ['kda', 'killShare'];

/** Kills and deaths go last, and only alone: "wards killed" asks about wards. */
function figuresAsked({has, wording}: Asking): Figure[] {
  const isDewarding =
    has('wards') && /\b(kill|destroy|clear|remove|find)\b/.test(wording);
  const asked = FIGURES.filter(({cue}) =>
    isDewarding ? cue === 'dewards' : has(cue),
  );
  const plain = asked.filter(({cue}) => !['die', 'kill', 'gold'].includes(cue));
  return (plain.length > 0 ? plain : asked).slice(0, 2);
}

function missing({me}: Asking): Reply {
  return decline(
    me.replay
      ? 'The data of this match does not have that figure.'
      : 'This match has only a scoreboard, which does not have that figure.',
  );
}

function ranked(
  asking: Asking,
  valueOf: (player: number) => number | null | undefined,
  said: (value: number) => string,
): Reply {
  const {team, me, has} = asking;
  const isLeast = has('least') || (has('worst') && !has('die'));
  const rows = (
    team ? teamOf(team) : [...teamOf(me.side), ...teamOf(otherSide(me.side))]
  )
    .flatMap(player => {
      const value = valueOf(player);
      return value == null ? [] : {player, value};
    })
    .sort((a, b) => (isLeast ? a.value - b.value : b.value - a.value));
  const [first] = rows;
  if (!first) {
    return missing(asking);
  }
  const leaders = rows
    .filter(row => row.value === first.value)
    .map(row => row.player);
  const own = rows.find(row => row.player === me.player);
  const where = team
    ? `on ${team === me.side ? 'your' : 'their'} team`
    : 'in the game';
  return {
    player: first.player,
    text: sentences(
      leaders.length === rows.length
        ? `Everyone ${where} ${said(first.value)}.`
        : `${capitalised(listed(leaders.map(player => withTeam(asking, player))))} ${leaders.length > 1 ? 'each ' : ''}${said(first.value)}, the ${isLeast ? 'least' : 'most'} ${where}.`,
      own !== undefined &&
        own.value !== first.value &&
        `You ${said(own.value)}.`,
    ),
  };
}

function isRanking({has, others}: Asking): boolean {
  return (
    others.length === 0 &&
    (has('who') || (has('most', 'least') && !has('count')))
  );
}

export const leader: Topic = {
  name: 'leader',
  fits: asking => isRanking(asking) && figuresAsked(asking).length > 0,
  answer(asking) {
    const figure = at(figuresAsked(asking), 0);
    return ranked(
      asking,
      player => at(asking.study.standings, player)[figure.metric]?.value,
      value => deed(figure, value),
    );
  },
};

export const wealth: Topic = {
  name: 'netWorth',
  fits: ({has, team}) =>
    has('netWorth', 'level') ||
    (has('gold') && team === null && !has('who', 'most', 'least', 'farm')),
  answer(asking) {
    const {players} = asking.study.match;
    const isLevel = asking.has('level');
    const valueOf = (player: number): number | null =>
      at(players, player)[isLevel ? 'level' : 'netWorth'];
    const said = (value: number): string =>
      isLevel
        ? `finished at level ${value}`
        : `finished with a net worth of ${whole(value)}`;
    if (isRanking(asking)) {
      return ranked(asking, valueOf, said);
    }
    return everyoneNamed(asking)
      .map(player => {
        const value = valueOf(player);
        return sentences(
          value === null
            ? 'This match does not record net worth.'
            : `${Who(asking, player)} ${said(value)}.`,
          standingInWords(asking, isLevel ? 'xp' : 'gold', player),
        );
      })
      .join(' ');
  },
};

function teamTotals(asking: Asking, figure: Figure, team: Side): string {
  return [team, otherSide(team)]
    .map(side => {
      const total = sumBy(
        teamOf(side),
        player => at(asking.study.standings, player)[figure.metric]?.value ?? 0,
      );
      return `${capitalised(teamName(asking, side))} ${deed(figure, total)} in all.`;
    })
    .join(' ');
}

export const figures: Topic = {
  name: 'figure',
  fits: asking => figuresAsked(asking).length > 0,
  answer(asking) {
    const {view, team, others, has, review} = asking;
    const asked = figuresAsked(asking);
    const figure = at(asked, 0);
    const standing = view.standings[figure.metric];
    if (!standing) {
      return missing(asking);
    }
    if (
      /\b(take|took|taken|receive|tank)\b/.test(asking.wording) &&
      has('damage')
    ) {
      return decline(
        'I have the damage that each hero dealt, but not the damage taken.',
      );
    }
    if (
      team &&
      others.length === 0 &&
      !RATIOS.includes(figure.metric) &&
      !/\b(i|me)\b/.test(asking.wording)
    ) {
      return teamTotals(asking, figure, team);
    }
    const players = everyoneNamed(asking);
    const asides = (figure.beside ?? []).flatMap(metric => {
      const aside = view.standings[metric];
      return aside
        ? `${ASIDES[metric]} came to ${whole(aside.value)} (usual ${amountOf(metric, aside.expected)})`
        : [];
    });
    const isOwnJob = view.support
      ? !['lastHits', 'gpm', 'towerDamage'].includes(figure.metric)
      : !['observers', 'sentries', 'observersKilled', 'campsStacked'].includes(
          figure.metric,
        );
    const wantsTip =
      verdictOn(figure.metric, standing) < 0 || has('improve', 'instead');
    const teamKills = sumBy(
      teamOf(view.side),
      ally => at(view.match.players, ally).kills,
    );
    return sentences(
      ...asked.flatMap(({cue}) =>
        players.map(player => standingInWords(asking, cue, player)),
      ),
      players.length === 1 &&
        asked.length === 1 &&
        asides.length > 0 &&
        `${capitalised(asides.join('; '))}.`,
      figure.metric === 'kills' &&
        players.length === 1 &&
        `The team had ${counted(teamKills, 'kill')}.`,
      isMe(asking) &&
        !isOwnJob &&
        `As position ${review.position}, this is not your main job.`,
      isMe(asking) && isOwnJob && wantsTip && (figure.tip ?? false),
    );
  },
};

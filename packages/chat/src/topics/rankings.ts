import {otherSide, sumBy, teamOf} from '@gma/analysis';
import type {Side} from '@gma/contract';
import {capitalised, listed, ordinal, sentences} from '@gma/wording';
import {onTeam, teamName, withTeam, type Asking, type Reply} from '../topic';
import {missing} from './figureWords';

type ValueOf = (player: number) => number | null | undefined;

export function ranked(
  asking: Asking,
  valueOf: ValueOf,
  said: (value: number) => string,
): Reply {
  const {team, me, has} = asking;
  const isLeast = has('least', has('die') ? 'best' : 'worst');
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
  const where = team ? onTeam(asking, team) : 'in the game';
  return {
    player: first.player,
    text: sentences(
      leaders.length === rows.length
        ? `Everyone ${where} ${said(first.value)}.`
        : `${capitalised(listed(leaders.map(player => withTeam(asking, player))))} ${leaders.length > 1 ? 'each ' : ''}${said(first.value)}, the ${isLeast ? 'least' : 'most'} ${where}.`,
      own !== undefined &&
        own.value !== first.value &&
        `You ${said(own.value)}, which comes ${ordinal(rows.findIndex(row => row.value === own.value) + 1)}.`,
    ),
  };
}

export function isRanking({has, others, wording}: Asking): boolean {
  return (
    others.length === 0 &&
    (has('who') ||
      (has('where') && has('rank')) ||
      /\bi (last|bottom) in\b|\bi .* than (my team|my ally|the rest|everyone)/.test(
        wording,
      ) ||
      (has('most', 'least') && !has('count')))
  );
}

export function teamTotals(
  asking: Asking,
  team: Side,
  valueOf: ValueOf,
  said: (total: number) => string,
): Reply | string {
  return teamOf(team).every(player => valueOf(player) == null)
    ? missing(asking)
    : sentences(
        ...[team, otherSide(team)].map(
          side =>
            `${capitalised(teamName(asking, side))} ${said(sumBy(teamOf(side), player => valueOf(player) ?? 0))} in all.`,
        ),
      );
}

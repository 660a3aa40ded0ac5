import {answersTo, at, itemName, ownsOrUpgraded, sideOf} from '@gma/analysis';
import {
  atTimes,
  listed,
  roleName,
  sentences,
  THREAT_WORDS,
  times,
} from '@gma/wording';
import type {Asking, Topic} from '../topic';
import {everOwned, timesBought} from './purchases';
import {heroOf} from '../heroOf';

export function answersAgainst(
  {me, study: {match}}: Asking,
  enemy: number,
): string {
  const hero = heroOf(me, enemy);
  if (sideOf(enemy) === me.side) {
    return `${hero} was on your team, so there was nothing to counter.`;
  }
  const owned = everOwned(match, me.player);
  const answers = answersTo(
    at(match.players, enemy).heroId,
    me.line.heroId,
    me.position,
  ).map(({threat, items}) => {
    const had = items.find(key => ownsOrUpgraded(owned, key));
    const moments = had ? timesBought(match, me.player, had) : [];
    return {
      threat: THREAT_WORDS[threat],
      advice: had
        ? `you had the answer: ${itemName(had)}${moments.length > 0 ? `, bought ${atTimes(moments)}` : ''}`
        : `buy ${listed(items.map(itemName), 'or')}; the match shows ${items.length > 1 ? 'none of them' : 'none'} on you`,
    };
  });
  const lines = [...new Set(answers.map(({advice}) => advice))].map(
    advice =>
      `Against ${hero}'s ${listed(answers.flatMap(answer => (answer.advice === advice ? answer.threat : [])))}, ${advice}.`,
  );
  return (
    lines.join(' ') ||
    `I know no item that ${roleName(me.position)} ${heroOf(me, me.player)} players buy just for ${hero}, so keep to your usual build.`
  );
}

export const counter: Topic = {
  name: 'counter',
  fits: ({has, others, wording}) =>
    others.length > 0 &&
    !has('lane', 'midLane') &&
    (/\b(counter|deal with|dealt with|handle|stop|answer to|shut down|play against|survive hero)\b/.test(
      wording,
    ) ||
      (has('buy', 'build') &&
        (has('against') || /\b(i|me)\b.* for hero/.test(wording)) &&
        !/\b(compare|my \w+ vs)/.test(wording)) ||
      (has('against') &&
        /\b(should|could|can|do i|good|work)\b/.test(wording) &&
        !/how did/.test(wording))),
  answer(asking) {
    const {me, others} = asking;
    return others
      .map(enemy => {
        const kills =
          me.replay?.deaths.filter(
            death => death.killer === enemy && death.player === me.player,
          ).length ?? 0;
        return sentences(
          answersAgainst(asking, enemy),
          kills > 0 && `${heroOf(me, enemy)} killed you ${times(kills)}.`,
        );
      })
      .join(' ');
  },
};

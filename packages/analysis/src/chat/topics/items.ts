import {
  answersTo,
  itemName,
  ownsOrUpgraded,
  sayBuild,
  type ThreatName,
} from '../../builds';
import {finalItemsOf, isMadeFrom} from '../../builds/itemKinds';
import {usualItemOf} from '../../builds/itemTimings';
import {
  bigPurchasesOf,
  keptPurchasesOf,
  purchaseLogOf,
} from '../../builds/purchases';
import {timingChecks, usualBuildOf} from '../../builds/timingChecks';
import {
  atTimes,
  capitalised,
  clock,
  counted,
  listed,
  ordinal,
  sentences,
  times,
  whole,
} from '../../format';
import {roleName} from '../../game/roles';
import {sideOf} from '../../match/sides';
import type {Match} from '../../match/types';
import {at} from '../../numbers';
import {heroOf} from '../../study/playerView';
import {
  everyoneNamed,
  fromReplay,
  Who,
  whose,
  withTeam,
  type Asking,
  type Reply,
  type Topic,
} from '../topic';

const THREAT_WORDS: Record<ThreatName, string> = {
  disables: 'disables',
  magic: 'magic damage',
  evasion: 'evasion',
  healing: 'healing',
  invisibility: 'invisibility',
  illusions: 'illusions',
  passives: 'passives',
};
const JUDGED_ITEMS = 3;

export function everOwned(match: Match, player: number): string[] {
  return [
    ...purchaseLogOf(match, player).map(({item}) => item),
    ...finalItemsOf(match, player).map(({key}) => key),
  ];
}

function timesBought(match: Match, player: number, item: string): number[] {
  const big = bigPurchasesOf(match, player).find(own => own.item === item);
  return big
    ? [big.boughtSec, ...big.againSec]
    : purchaseLogOf(match, player).flatMap(own =>
        own.item === item ? own.timeSec : [],
      );
}

export function itemStory(
  asking: Asking,
  player: number,
  item: string,
): string {
  const {study} = asking;
  const {match} = study;
  const name = itemName(item);
  const moments = timesBought(match, player, item);
  const kept = keptPurchasesOf(match, player);
  const turn = kept.findIndex(own => own.item === item);
  const check = timingChecks(study, player, kept).find(
    entry => entry.item === item,
  );
  // The review judges no item this late in a build, so its usual time comes without a verdict.
  const [late] =
    turn >= JUDGED_ITEMS
      ? timingChecks(study, player, kept.slice(turn, turn + 1))
      : [];
  const usual = usualItemOf(usualBuildOf(study, player), item);
  const share =
    usual !== undefined &&
    `It is in ${whole(100 * usual.share)}% of ${roleName(at(study.positions, player))} ${heroOf(study, player)} games.`;
  const verdict =
    player === asking.me.player &&
    asking.review.buildChecks.find(
      ({kind, text}) => /answer/i.test(kind) && text.includes(name),
    )?.text;
  if (check) {
    return sentences(
      player === asking.me.player
        ? sayBuild(check)
        : `${Who(asking, player)} bought ${name} ${atTimes(moments)}; ${clock(check.usualSec)} is usual.`,
      verdict ?? false,
    );
  }
  if (moments.length > 0) {
    return sentences(
      `${Who(asking, player)} bought ${name} ${moments.length > 2 ? `${times(moments.length)}, ` : ''}${atTimes(moments)}.`,
      late
        ? `The usual time is ${clock(late.usualSec)}, though the time of a ${ordinal(turn + 1)} big item mostly follows how the game went.`
        : /\b(late|early|slow|fast|soon|sooner|earlier|timing|on time)\b/.test(
            asking.wording,
          ) &&
            'I have no fair benchmark for it at that point of this build, so I will not call it early or late.',
      verdict || share,
    );
  }
  const held = finalItemsOf(match, player).find(
    ({key}) => key === item || isMadeFrom(key, item),
  );
  if (held) {
    return `${Who(asking, player)} finished the game with ${held.name}. The match does not show when it was bought.`;
  }
  return sentences(
    purchaseLogOf(match, player).length > 0
      ? `${Who(asking, player)} never bought ${name}.`
      : `${name} was not among ${whose(asking, player)} final items, and this match has no purchase log.`,
    verdict || share,
  );
}

function owners(asking: Asking, items: string[]): string {
  const {
    study: {match},
    team,
  } = asking;
  return items
    .map(item => {
      const buyers = match.players.flatMap((_, player) => {
        const [first] = timesBought(match, player, item);
        return (team === null || sideOf(player) === team) &&
          ownsOrUpgraded(everOwned(match, player), item)
          ? `${withTeam(asking, player)}${first === undefined ? '' : ` (${clock(first)})`}`
          : [];
      });
      return buyers.length > 0
        ? `${capitalised(listed(buyers))} had ${itemName(item)}.`
        : `The match shows no ${itemName(item)}${team ? ` on ${team === asking.me.side ? 'your' : 'their'} team` : ' on either team'}.`;
    })
    .join(' ');
}

function useInFights(asking: Asking, item: string): Reply | string {
  return fromReplay(
    asking,
    'when items were used',
    ({match, player, replay}) => {
      const [boughtSec] = timesBought(match, player, item);
      if (boughtSec === undefined) {
        return itemStory(asking, player, item);
      }
      const parts = replay.fights.flatMap(fight =>
        fight.startSec > boughtSec && fight.parts
          ? {fight, part: at(fight.parts, player)}
          : [],
      );
      const unused = parts.filter(
        ({part}) => part.deaths > 0 && !part.itemsUsed.includes(item),
      );
      return sentences(
        `${Who(asking, player)} bought ${itemName(item)} at ${clock(boughtSec)}, and used it in ${parts.filter(({part}) => part.itemsUsed.includes(item)).length} of the ${counted(parts.length, 'recorded teamfight')} after that.`,
        unused.length > 0 &&
          `${Who(asking, player)} died without using it in the fighting ${atTimes(unused.map(({fight}) => fight.firstDeathSec))}. The log cannot show stuns or cooldowns.`,
      );
    },
  );
}

export const item: Topic = {
  name: 'item',
  fits: ({items, has}) => items.length > 0 || has('detection'),
  answer(asking) {
    const {has, team, others, me, wording} = asking;
    const items =
      asking.items.length > 0 ? asking.items.slice(0, 3) : ['dust', 'gem'];
    if (
      others.length === 0 &&
      (has('who') || (team !== null && !/\b(i|my(?! team))\b/.test(wording)))
    ) {
      return owners(asking, items);
    }
    if (has('use')) {
      return useInFights(asking, at(items, 0));
    }
    const isAgainst =
      others.length > 0 && !has('compare')
        ? has('against') || /\b(i|my)\b.* for hero/.test(wording)
        : /\b(vs|versus) hero/.test(wording);
    const players = isAgainst ? [me.player] : everyoneNamed(asking);
    return sentences(
      ...players.flatMap(player =>
        items.map(key => itemStory(asking, player, key)),
      ),
      isAgainst && answersAgainst(asking, at(others, 0)),
    );
  },
};

function answersAgainst({me, study: {match}}: Asking, enemy: number): string {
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

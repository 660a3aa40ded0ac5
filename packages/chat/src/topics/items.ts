import {
  at,
  buildFactsOf,
  finalItemsOf,
  isMadeFrom,
  itemByKey,
  itemName,
  keptPurchasesOf,
  ownsOrUpgraded,
  purchaseLogOf,
  sideOf,
  timingChecks,
  usualBuildOf,
  usualItemOf,
  type BuildFinding,
} from '@gma/analysis';
import {
  atTimes,
  capitalised,
  clock,
  counted,
  listed,
  ordinal,
  percent,
  roleName,
  sayBuild,
  sentences,
  times,
} from '@gma/wording';
import {
  everyoneNamed,
  fromReplay,
  onTeam,
  Who,
  whose,
  withTeam,
  type Asking,
  type Reply,
  type Topic,
} from '../topic';
import {answersAgainst} from './counters';
import {everOwned, timesBought} from './purchases';
import {heroOf} from '../heroOf';

const JUDGED_ITEMS = 3;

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
    `It is in ${percent(usual.share)} of ${roleName(at(study.positions, player))} ${heroOf(study, player)} games.`;
  const answer =
    player === asking.me.player
      ? buildFactsOf(study, player).findings?.find(finding =>
          concerns(finding, item),
        )
      : undefined;
  const verdict = answer && sayBuild(answer);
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
        const [first, ...later] = timesBought(match, player, item);
        return (team === null || sideOf(player) === team) &&
          ownsOrUpgraded(everOwned(match, player), item)
          ? `${withTeam(asking, player)}${first === undefined ? '' : ` (${clock(first)}${later.length > 0 ? `, ${times(later.length + 1)} in all` : ''})`}`
          : [];
      });
      return buyers.length > 0
        ? `${capitalised(listed(buyers))} had ${itemName(item)}.`
        : `The ${match.timeline ? 'match shows' : 'final items show'} no ${itemName(item)} ${team ? onTeam(asking, team) : 'on either team'}.`;
    })
    .join(' ');
}

function useInFights(asking: Asking, item: string): Reply | string {
  return fromReplay(
    asking,
    'when items were used',
    ({match, player, replay}) => {
      const [boughtSec] = timesBought(match, player, item);
      // The fights alone say nothing of what is used up between them.
      if (boughtSec === undefined || itemByKey(item)?.isConsumable) {
        return itemStory(asking, player, item);
      }
      const parts = replay.fights.flatMap(fight =>
        fight.startSec > boughtSec && fight.parts
          ? {fight, part: at(fight.parts, player)}
          : [],
      );
      const used = parts.filter(({part}) =>
        ownsOrUpgraded(part.itemsUsed, item),
      );
      // One never pressed may have nothing to press, and one that is gone may have been sold.
      const isUsable =
        (used.length > 0 || item === 'black_king_bar') &&
        ownsOrUpgraded(
          finalItemsOf(match, player).map(({key}) => key),
          item,
        );
      const unused = parts.filter(
        each => isUsable && each.part.deaths > 0 && !used.includes(each),
      );
      return sentences(
        `${Who(asking, player)} bought ${itemName(item)} at ${clock(boughtSec)}, and used it in ${used.length} of the ${counted(parts.length, 'recorded teamfight')} after that.`,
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
      (has('who') ||
        (/\b(their|enemy) /.test(wording) && !has('against')) ||
        (team !== null && !/\b(i|my(?! team))\b/.test(wording)))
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

/** Whether the item is an answer to an enemy threat, or the threat itself. */
function concerns(finding: BuildFinding, item: string): boolean {
  switch (finding.kind) {
    case 'answered':
    case 'lateAnswer':
    case 'nextAnswer':
    case 'missingAnswer':
      return (
        finding.item === item || finding.dangers.some(({key}) => key === item)
      );
    case 'itemCountered':
      return finding.item === item;
    default:
      return false;
  }
}

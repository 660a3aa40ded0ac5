import {
  heroName,
  itemName,
  type BuildFinding,
  type ItemAnswer,
  type ItemCase,
} from '@gma/analysis';
import {sayBuild} from '../builds';
import {sayAnswer, sayHarm} from '../builds/answers';
import {clock, listed, percent, times} from '../format';
import {heroAt} from '../names';
import {who, type Asker, type Party} from './people';

export const ITEM_WORDS = {
  items: (
    {
      player,
      items,
      bySec,
    }: {
      player: number;
      items: {item: string; timeSec: number | null}[];
      bySec: number | null;
    },
    {you}: Asker,
  ) =>
    `${bySec === null ? '' : `By ${clock(bySec)}, `}${who(player, you)} ${items.some(({timeSec}) => timeSec === null) ? 'ended with' : bySec === null ? 'bought' : 'had bought'} ${
      listed(
        items.map(
          ({item, timeSec}) =>
            `${itemName(item)}${timeSec === null ? '' : ` (${clock(timeSec)})`}`,
        ),
      ) || 'no big item'
    }.`,
  startingItems: (
    {player, items}: {player: number; items: string[]},
    {you}: Asker,
  ) =>
    `Before the horn, ${who(player, you)} bought ${listed(items.map(itemName)) || 'nothing'}.`,
  purchase: (
    facts: {
      player: number;
      item: string;
      owned: boolean;
      hasLog: boolean;
      timeSec: number | null;
      usual: {timeSec: number; pace: 'early' | 'usual' | 'late'} | null;
    },
    {you}: Asker,
  ) => {
    const {player, timeSec, usual} = facts;
    const name = itemName(facts.item);
    if (!facts.owned) {
      return `${who(player, you)} ${facts.hasLog ? 'never bought' : 'did not end the game with'} ${name}.`;
    }
    return timeSec === null
      ? `${who(player, you)} had ${name}${facts.hasLog ? '' : '; with no replay, I cannot see when it came'}.`
      : `${who(player, you)} bought ${name} at ${clock(timeSec)}${usual ? `, ${{early: 'ahead of', usual: 'in line with', late: 'later than'}[usual.pace]} the usual ${clock(usual.timeSec)}` : ''}.`;
  },
  usualTime: ({item, usualSec}: {item: string; usualSec: number}) =>
    `${itemName(item)} usually comes at about ${clock(usualSec)}.`,
  had: ({item, owned}: {item: string; owned: boolean}) =>
    `You ${owned ? 'had' : 'did not have'} ${itemName(item)}.`,
  boughtOften: (
    {party, item, count}: {party: Party; item: string; count: number},
    {you}: Asker,
  ) =>
    `${who(party, you)} ${count === 0 ? `never bought ${itemName(item)}` : `bought ${itemName(item)} ${times(count)}`}.`,
  owners: (
    {
      item,
      owners,
      team,
    }: {
      item: string;
      owners: {player: number; timeSec: number | null}[];
      team: 'us' | 'them' | null;
    },
    {you}: Asker,
  ) =>
    `${listed(owners.map(({player, timeSec}) => `${who(player, you)}${timeSec === null ? '' : ` (${clock(timeSec)})`}`)) || `Nobody${team ? ` in ${who(team, you)}` : ''}`} had ${itemName(item)}.`,
  itemCase: ({itemCase}: {itemCase: ItemCase}) =>
    `In this game ${itemName(itemCase.item)} ${sayAnswer(itemCase)}${itemCase.harm ? `, and ${sayHarm(itemCase.harm)}` : ''}.`,
  noCase: ({item, enemy}: {item: string; enemy: number | null}, {you}: Asker) =>
    `I know of no special use for ${itemName(item)} against ${enemy === null ? 'this line-up' : heroAt(you, enemy)}.`,
  itemShare: ({
    item,
    share,
    heroId,
  }: {
    item: string;
    share: number;
    heroId: number;
  }) =>
    `${share < 0.05 ? 'Few' : `${percent(share)} of`} ${heroName(heroId)} players in that position buy ${itemName(item)}.`,
  betterItem: ({item, over}: {item: string; over: string}) =>
    `${itemName(item)} fits this game better than ${itemName(over)}.`,
  usualBuild: ({heroId, items}: {heroId: number; items: string[]}) =>
    `The usual ${heroName(heroId)} build runs ${listed(items.map(itemName))}.`,
  buildFinding: ({finding}: {finding: BuildFinding}) => sayBuild(finding),
  itemAnswer: ({
    answer,
    heroId,
    owned,
  }: {
    answer: ItemAnswer;
    heroId: number;
    owned: boolean;
  }) =>
    `${itemName(answer.item)}${owned ? ', which you had,' : ''} ${sayAnswer({reason: answer.reason, dangers: [{enemy: 0, heroId, key: answer.spell, isItem: false}]})}.`,
  noItemAnswer: ({heroId}: {heroId: number}) =>
    `No item that your hero usually buys answers ${heroName(heroId)}, so it comes down to how you play it.`,
};

import {
  heroName,
  itemName,
  spellNameOf,
  talentName,
  type DefenceResult,
  type HeroInGame,
} from '@gma/analysis';
import {
  clock,
  counted,
  listed,
  percent,
  sentences,
  times,
  whole,
} from '../format';
import {sayHeroLines, sayHeroLinesInGame, type HeroTopic} from '../heroes';
import {heroAt} from '../names';
import {who, whose, type Asker} from './people';

/** A spell, an item, or else plain attacks and what has no name. */
export interface Source {
  key: string;
  kind: 'spell' | 'item' | 'attack' | 'summon';
}

const spell = (key: string): string => spellNameOf(key) ?? 'a spell';
const nameOf = ({key, kind}: Source): string =>
  ({
    spell: spell(key),
    item: itemName(key),
    attack: 'attacks',
    summon: 'summons',
  })[kind];

const RESULTS = {
  stops: 'stops',
  removes: 'removes',
  reduces: 'only reduces',
  fails: 'does not stop',
};
const THREATS = {
  disables: 'disables',
  magic: 'magic damage',
  physical: 'physical damage',
  invisibility: 'invisibility',
  illusions: 'illusions',
  evasion: 'evasion',
};

export const HERO_WORDS = {
  defences: ({
    spell: key,
    results,
  }: {
    spell: string;
    results: (Pick<DefenceResult, 'result'> & Source)[];
  }) =>
    `${listed(results.map((each, index) => `${nameOf(each)} ${RESULTS[each.result]} ${index === 0 ? spell(key) : 'it'}`))}.`,
  pierces: (
    {item, spells}: {item: string; spells: {player: number; spell: string}[]},
    {you}: Asker,
  ) =>
    `${itemName(item)} does not stop ${listed(spells.map(each => `${whose(each.player, you)} ${spell(each.spell)}`))}.`,
  uses: (
    {
      player,
      source,
      count,
      fights,
    }: {
      player: number;
      source: Source;
      count: number | null;
      fights: {used: number; unused: number[]} | null;
    },
    {you}: Asker,
  ) =>
    sentences(
      count !== null &&
        (count === 0
          ? `The replay shows no use of ${nameOf(source)} by ${who(player, you)}.`
          : `${who(player, you)} used ${nameOf(source)} ${times(count)}.`),
      fights &&
        `${count === null ? nameOf(source) : 'It'} was used in ${fights.used} of the ${counted(fights.used + fights.unused.length, 'logged teamfight')} that ${who(player, you)} took part in with it${fights.used > 0 && fights.unused.length > 0 && fights.unused.length <= 4 ? `, but not at ${listed(fights.unused.map(clock), 'or')} (the replay does not show cooldowns)` : ''}.`,
    ),
  usedInFight: (
    {
      player,
      source,
      timeSec,
      used,
    }: {player: number; source: Source; timeSec: number; used: boolean},
    {you}: Asker,
  ) =>
    `${who(player, you)} ${used ? 'used' : 'did not use'} ${nameOf(source)} in the fight at ${clock(timeSec)}${used ? '' : '; the replay does not show whether it was ready'}.`,
  castNorm: ({spell: key, rate}: {spell: string; rate: number}) =>
    `Strong players cast ${spell(key)} in ${percent(rate)} of their fights.`,
  passive: ({spell: key}: {spell: string}) =>
    `${spell(key)} is a passive, so it has no casts.`,
  targets: (
    {spell: key, rows}: {spell: string; rows: {key: number; count: number}[]},
    {you}: Asker,
  ) =>
    `${spell(key)} was aimed at ${listed(rows.map(row => `${who(row.key, you)} ${times(row.count)}`))}.`,
  wounds: (
    {
      player,
      total,
      rows,
    }: {
      player: number;
      total: number | null;
      rows: (Source & {dealer: number; amount: number})[];
    },
    {you}: Asker,
  ) =>
    `${total === null ? 'Most came' : `Over the whole game ${who(player, you)} took ${whole(total)} damage from enemy heroes, most of all`} from ${listed(rows.map(row => `${whose(row.dealer, you)} ${nameOf(row)} (${whole(row.amount)})`))}.`,
  wound: (
    {
      dealer,
      victim,
      source,
      amount,
      share,
    }: {
      dealer: number;
      victim: number | null;
      source: Source | null;
      amount: number;
      share: number | null;
    },
    {you}: Asker,
  ) =>
    `Over the whole game ${source ? `${whose(dealer, you)} ${nameOf(source)}` : who(dealer, you)} dealt ${amount > 0 ? whole(amount) : 'no'} damage to ${victim === null ? 'heroes' : who(victim, you)}${share ? `, ${percent(share)} of all that enemy heroes did` : ''}.`,
  damageTypes: ({magical, physical}: {magical: number; physical: number}) =>
    `${percent(physical)} of that damage was physical and ${percent(magical)} magical.`,
  heroLines: ({
    hero,
    topic,
    about,
  }: {
    hero: HeroInGame;
    topic: HeroTopic;
    about: string | null;
  }) => {
    // A game from an older patch can rule out every line, and the advice is for the next game.
    const inGame = sayHeroLinesInGame(hero, topic);
    const lines = (
      inGame.length > 0 ? inGame : (sayHeroLines(hero.heroId, topic) ?? [])
    ).filter(
      ({spells, items}) =>
        about === null ||
        spells.includes(about) ||
        items.some(({item}) => item === about),
    );
    const setting = {
      lane: 'in lane',
      fight: 'in fights',
      safety: 'on the map',
      lead: 'with a lead',
    }[topic[1]];
    return lines.length === 0
      ? ''
      : `${topic[0] === 'playing' ? 'As' : 'Against'} ${heroName(hero.heroId)}, ${setting}: ${lines.map(({text}) => text).join(' ')}`;
  },
  peak: ({
    heroId,
    peak,
    items,
  }: {
    heroId: number;
    peak: 'early' | 'mid' | 'late';
    items: readonly string[];
  }) =>
    `${heroName(heroId)} is strongest in the ${peak} game${items.length > 0 ? `, with ${listed(items.map(itemName))} as the key items` : ''}.`,
  threat: (
    {
      threat,
      sources,
    }: {
      threat: keyof typeof THREATS;
      sources: {player: number; spell: string | null}[];
    },
    {you}: Asker,
  ) =>
    sources.length === 0
      ? `Their line-up did not rely on ${THREATS[threat]}.`
      : `Their ${THREATS[threat]} came from ${listed(sources.map(each => (each.spell ? `${whose(each.player, you)} ${spell(each.spell)}` : who(each.player, you))))}.`,
  worstEnemy: (
    {player, by}: {player: number; by: 'harm' | 'damage'},
    {you}: Asker,
  ) =>
    by === 'harm'
      ? `By kills and damage together, your biggest problem was ${heroAt(you, player)}.`
      : `${heroAt(you, player)} dealt their most hero damage, so that is the one to stop.`,
  easiestKill: (
    {player, deaths}: {player: number; deaths: number},
    {you}: Asker,
  ) =>
    `Their easiest kill was ${heroAt(you, player)}, who died ${times(deaths)}: start there when the other is out of reach.`,
  matchups: (
    {heroId, hard, easy}: {heroId: number; hard: number[]; easy: number[]},
    {you}: Asker,
  ) =>
    hard.length + easy.length === 0
      ? `In our match data, ${heroName(heroId)} has no clearly good or bad matchup there.`
      : `In our match data, ${heroName(heroId)} does ${listed([hard.length > 0 && `worse than usual against ${listed(hard.map(player => heroAt(you, player)))}`, easy.length > 0 && `better than usual against ${listed(easy.map(player => heroAt(you, player)))}`].filter(part => part !== false))}.`,
  counterPicks: ({heroId, heroIds}: {heroId: number; heroIds: number[]}) =>
    `In our match data, ${listed(heroIds.map(heroName))} do best against ${heroName(heroId)}.`,
  bans: ({heroIds}: {heroIds: number[]}) =>
    heroIds.length > 0
      ? `The bans were ${listed(heroIds.map(heroName))}.`
      : 'The data has no bans for this game.',
  skillOrder: (
    {player, spells}: {player: number; spells: string[]},
    {you}: Asker,
  ) =>
    `${whose(player, you)} first points went to ${listed(spells.map(spell))}.`,
  talents: (
    {player, talents}: {player: number; talents: string[]},
    {you}: Asker,
  ) =>
    talents.length > 0
      ? `${who(player, you)} took these talents: ${talents.map(talentName).join('; ')}.`
      : `The data shows no talent for ${who(player, you)}.`,
};

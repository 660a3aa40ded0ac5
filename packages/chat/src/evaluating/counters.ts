import {
  BKB,
  at,
  heroById,
  heroInGameOf,
  heroKnowledgeOf,
  inventoryOf,
  itemAgainstSpell,
  itemAnswersTo,
  itemsThatStop,
  kitKeysOf,
  ownDefencesAgainst,
  spellOwnerOf,
  type HeroInGame,
  type ItemAnswer,
} from '@gma/analysis';
import type {ChatFact} from '@gma/wording';
import {heroIdOf, type Answer, type Asking, type Facts} from './answer';
import {fitOf} from './itemFit';

export const MOST_ITEMS = 2;
const LOCKDOWN = ['orchid', 'bloodthorn', 'sheepstick', 'abyssal_blade'];
const LEAST_SPELLS = 3;

/** A hero who was not in the game, or whose spells it does not show, has their present kit. */
export function kitOf(
  {me}: Asking,
  heroId: number,
  player: number | null,
): HeroInGame {
  const inGame = player === null ? null : heroInGameOf(me.match, player);
  return inGame && inGame.spells.length >= LEAST_SPELLS
    ? inGame
    : {
        heroId,
        spells: kitKeysOf(heroById(heroId)?.key ?? ''),
        items: inGame?.items ?? heroKnowledgeOf(heroId)?.keyItems ?? [],
      };
}

export function answersTo(
  asking: Asking,
  hero: HeroInGame,
  fits: (answer: ItemAnswer) => boolean = () => true,
): ChatFact[] {
  const {study, me} = asking;
  return (itemAnswersTo(hero.heroId, me.line.heroId, me.position) ?? [])
    .filter(answer => hero.spells.includes(answer.spell) && fits(answer))
    .slice(0, MOST_ITEMS)
    .map(answer => ({
      kind: 'itemAnswer',
      answer,
      heroId: hero.heroId,
      owned: inventoryOf(study, me.player).has(answer.item),
    }));
}

/** How to play against one spell, and what stops it. */
export function againstSpell(
  asking: Asking,
  spell: string,
  player: number | null,
): Facts {
  const {me} = asking;
  const hero = kitOf(asking, spellOwnerOf(spell) ?? 0, player);
  const own = (ownDefencesAgainst(me.line.heroId, spell) ?? []).filter(
    ({defence}) =>
      kitOf(asking, me.line.heroId, me.player).spells.includes(defence),
  );
  const bkb = itemAgainstSpell(BKB, spell);
  const results = [
    ...own.map(({defence, result}) => ({
      key: defence,
      kind: 'spell' as const,
      result,
    })),
    ...[
      ...(bkb ? [bkb] : []),
      ...itemsThatStop(spell)
        .filter(({defence}) => defence !== BKB)
        .slice(0, MOST_ITEMS),
    ].map(({defence, result}) => ({
      key: defence,
      kind: 'item' as const,
      result,
    })),
  ];
  const isKnown = spell in (heroKnowledgeOf(hero.heroId)?.spells ?? {});
  const items = answersTo(
    asking,
    hero,
    answer =>
      answer.spell === spell && !results.some(({key}) => key === answer.item),
  );
  const lines: Facts = (['fight', 'safety', 'lane'] as const).map(topic => ({
    kind: 'heroLines',
    hero,
    topic: ['against', topic],
    about: isKnown || topic !== 'fight' ? spell : null,
  }));
  const gear: Facts = [
    ...items,
    results.length > 0 && {kind: 'defences', spell, results},
  ];
  return asking.has('buy')
    ? [
        ...gear,
        items.length === 0 &&
          results.every(({result}) => result === 'fails') && {
            kind: 'noItemAnswer',
            heroId: hero.heroId,
          },
        ...lines.slice(0, 1),
      ]
    : [...lines, ...gear];
}

/** Whether one item works against a named spell or hero. */
export function itemsAgainst(asking: Asking, key: string): Answer {
  const {study, me, enemies, spells, has} = asking;
  const player =
    enemies[0] ??
    study.views.find(({line}) => line.heroId === spellOwnerOf(spells[0] ?? ''))
      ?.player ??
    null;
  const hero = kitOf(
    asking,
    player === null
      ? (spellOwnerOf(at(spells, 0)) ?? 0)
      : heroIdOf(asking, player),
    player,
  );
  const known = heroKnowledgeOf(hero.heroId);
  const asked =
    spells.length > 0
      ? spells
      : Object.keys(known?.spells ?? {}).filter(spell =>
          hero.spells.includes(spell),
        );
  const results = asked.flatMap(spell => {
    const found = itemAgainstSpell(key, spell);
    return found ? {spell, result: found.result} : [];
  });
  const listed = [
    ...(known?.answers.core ?? []),
    ...(known?.answers.support ?? []),
  ].find(
    each =>
      (each.item === key ||
        (each.reason === 'lockdown' && LOCKDOWN.includes(key))) &&
      asked.includes(each.spell),
  );
  const answer = listed && {...listed, item: key};
  const works =
    answer !== undefined ||
    results.some(
      ({spell, result}) =>
        result !== 'fails' &&
        asked.slice(0, spells.length > 0 ? 1 : 2).includes(spell) &&
        (spell === asked[0] || key === BKB),
    );
  const isKnown = answer !== undefined || results.length > 0;
  // An item that is no known counter may still be the right buy, so only a failure earns a no.
  const fit = isKnown || spells.length > 0 ? null : fitOf(asking, me, key);
  return {
    truths:
      works ||
      (results[0]?.result === 'fails' &&
        (spells.length > 0 || results.every(({result}) => result === 'fails')))
        ? {
            happened: has('pierce') ? !works : works,
            possible: has('pierce') ? !works : works,
            good: works,
            bad: !works,
            should: works,
            shouldNot: !works,
          }
        : fit?.isRight
          ? {good: true, bad: false, should: true}
          : {},
    focus: {item: key, player: player ?? undefined},
    facts: [
      ...results.slice(0, 3).map(
        ({spell, result}) =>
          ({
            kind: 'defences',
            spell,
            results: [{key, kind: 'item', result}],
          }) satisfies ChatFact,
      ),
      answer &&
        results.length === 0 && {
          kind: 'itemAnswer',
          answer,
          heroId: hero.heroId,
          owned: inventoryOf(study, me.player).has(key),
        },
      fit?.facts.at(-1),
      !isKnown && {kind: 'noCase', item: key, enemy: player},
      ...(works ? [] : answersTo(asking, hero, each => each.item !== key)),
      !works && {
        kind: 'heroLines',
        hero,
        topic: ['against', 'fight'],
        about: spells[0] ?? null,
      },
    ],
  };
}

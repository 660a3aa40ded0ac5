import {
  heroInGameOf,
  heroKnowledgeOf,
  inventoryOf,
  itemAgainstSpell,
} from '@gma/analysis';
import type {ChatFact} from '@gma/wording';
import {
  heroIdOf,
  heroLines,
  note,
  playersOf,
  type Answer,
  type Asking,
} from './answer';
import {woundFrom} from './damage';

export function piercingOf(asking: Asking, key: string): ChatFact | false {
  const spells = playersOf('them', asking.me).flatMap(player =>
    heroInGameOf(asking.me.match, player)
      .spells.filter(
        spell =>
          spell in (heroKnowledgeOf(heroIdOf(asking, player))?.spells ?? {}) &&
          itemAgainstSpell(key, spell)?.result === 'fails',
      )
      .map(spell => ({player, spell})),
  );
  return (
    spells.length > 0 &&
    key === 'black_king_bar' && {kind: 'pierces', item: key, spells}
  );
}

export function ownersOf(
  {study}: Asking,
  item: string,
  team: 'us' | 'them' | null,
  holders: number[],
): ChatFact {
  const owners = holders.map(player => ({
    player,
    timeSec: inventoryOf(study, player).get(item) ?? null,
  }));
  return {kind: 'owners', item, team, owners};
}

/** An item in the other team's hands: what it did to the player, and what to do about it. */
export function enemyItem(
  asking: Asking,
  key: string,
  holders: number[],
): Answer {
  const owners = ownersOf(asking, key, 'them', holders);
  const wound =
    holders.length > 0
      ? woundFrom(asking, holders, {key, kind: 'item'})
      : {facts: [], truths: {happened: false, fault: false}};
  const tip =
    key === 'blade_mail'
      ? note('bladeMail')
      : key === 'black_king_bar'
        ? note('enemyBkb')
        : holders[0] !== undefined &&
          heroLines(asking, holders[0], ['against', 'fight']);
  return {
    ...wound,
    focus: {player: holders[0]},
    facts: [...wound.facts, owners, holders.length > 0 && tip],
  };
}

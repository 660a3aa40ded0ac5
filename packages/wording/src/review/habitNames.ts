import {
  itemName,
  spellNameOf,
  type HabitHeroes,
  type HeroAndSpell,
  type Viewpoint,
} from '@gma/analysis';
import {nameOf} from '../findings/advice/advice';
import {listed, times} from '../format';
import type {GameNames} from '../habits/habitWords';
import {sayHeroLinesInGame, type HeroTopic, type LineAim} from '../heroes';
import {heroAt, heroList} from '../names';
import {isSaid} from './scoreboardPlay';

/** `alreadySaid` is the review's other advice, whose lines are not repeated. */
export function sayGameNames(
  {
    culprits,
    laneOpponents,
    laneDeaths,
    counterpart,
    own,
    other,
    partner,
    item,
    uncast,
    saves,
  }: HabitHeroes,
  you: Viewpoint,
  alreadySaid: readonly string[],
): GameNames {
  const lineOf = (
    about: HeroAndSpell | null,
    topic: HeroTopic,
    fits: (aim: LineAim | undefined) => boolean = () => true,
  ): string | null =>
    (about &&
      sayHeroLinesInGame(about.hero, topic)
        .filter(({aim}) => fits(aim))
        // A line on the spell that bears on the habit comes first.
        .sort(
          (a, b) =>
            Number(b.spells[0] === about.spell) -
            Number(a.spells[0] === about.spell),
        )
        .find(({text}) => !alreadySaid.some(said => isSaid(text, said)))
        ?.text) ??
    null;
  const otherName = other && heroAt(you, other.player);
  const laneLine = lineOf(other, ['against', 'lane'], keepsAlive);
  const catchLine = lineOf(other, ['against', 'safety'], keepsAlive);
  const spellOf = (about: HeroAndSpell | null): string | null =>
    about?.spell
      ? `${heroAt(you, about.player)}'s ${spellNameOf(about.spell)}`
      : null;
  return {
    culprits: sayCulprits(culprits, you),
    laneOpponents:
      laneOpponents.length > 0 ? heroList(you, laneOpponents) : null,
    laneDeaths,
    counterpart: counterpart && {
      name: heroAt(you, counterpart.player),
      value: counterpart.value,
    },
    ownSpell: spellNameOf(own?.spell ?? '') ?? null,
    other: otherName,
    otherKills: other?.kills ?? 0,
    otherSpell: spellOf(other),
    partnerSpell: spellOf(partner),
    uncast:
      uncast.length > 0
        ? listed(
            uncast.map(spell => spellNameOf(spell) ?? spell),
            'or',
          )
        : null,
    saves: saves.length > 0 ? listed(saves.map(nameOf), 'or') : null,
    item: item && itemName(item),
    safetyLine: lineOf(own, ['playing', 'safety']),
    fightLine: lineOf(own, ['playing', 'fight']),
    stopLine: lineOf(other, ['against', 'fight']),
    pushLine: lineOf(
      own,
      ['playing', 'lead'],
      aim => aim === 'buildings' || aim === 'any_objective',
    ),
    leadLine: lineOf(own, ['playing', 'lead']),
    catchLine: catchLine && `Against ${otherName}: ${catchLine}`,
    laneLine: laneLine && `Against ${otherName}: ${laneLine}`,
  };
}

/** A line on how to attack a hero would contradict a drill on safety or farm. */
function keepsAlive(aim: LineAim | undefined): boolean {
  return aim === undefined;
}

const MOST_NAMED = 3;

/** `Axe (twice) and Lion`, the commonest first. */
function sayCulprits(
  culprits: readonly number[],
  you: Viewpoint,
): string | null {
  const counts = [...new Set(culprits)]
    .map(player => ({
      name: heroAt(you, player),
      count: culprits.filter(other => other === player).length,
    }))
    .sort((a, b) => b.count - a.count)
    .map(({name, count}) => (count > 1 ? `${name} (${times(count)})` : name));
  return counts.length === 0
    ? null
    : listed(
        counts.length > MOST_NAMED
          ? [...counts.slice(0, MOST_NAMED - 1), 'others']
          : counts,
      );
}

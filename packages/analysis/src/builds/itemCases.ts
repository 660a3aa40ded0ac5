import {isSupport} from '../game/roles';
import {
  DISABLES,
  HARD_DISABLES,
  heroKnowledgeOf,
  itemAgainstSpell,
  spellDoesAny,
  spellsShownBy,
  wasInPatch,
  type AnswerReason,
  type ItemAnswer,
} from '../heroes';
import {at, sumBy} from '../numbers';
import {
  ANSWERS_TO_ITEMS,
  BKB,
  COUNTERS,
  LONG_LIVED,
  PURPOSES,
} from './answerTables';
import type {BuildStudy, EnemyDanger, HarmDone, ItemCase} from './findings';
import {harmOf, type EnemyHarm, type Harm} from './harm';
import {inventoryOf, perPlayer} from './inventory';
import {isBeforeTables} from './timingChecks';

export interface WeighedCase extends ItemCase {
  /** About the share of the player's trouble that the item answers. */
  weight: number;
}

/** One enemy's danger, and an item that answers it. */
interface Answer {
  item: string;
  reason: AnswerReason;
  danger: EnemyDanger;
  /** How fully it deals with that enemy, up to 1. */
  fit: number;
}

/** From this share on, a damage type is worth an item. */
const MAIN_DAMAGE_SHARE = 0.5;
const NAMED_MAGIC_SHARE = 0.4;
/** A disable sets up kills that others take, so it counts whatever its caster's own damage. */
const DISABLE_WEIGHT = 0.13;
/** By an answer's place in the hero's entry, where the best is first. */
const FIT_BY_PLACE = [1, 0.9, 0.8];
const LEAST_FIT = 0.7;
const NOTABLE = {kills: 3, damageShare: 0.25, teamKills: 8};
const MOST_DANGERS = 2;

const immunityAnswers = new Map<number, ItemAnswer | undefined>();

/** The hero's worst disable that Black King Bar stops, else the spell that its entry buys one for. */
function immunityAnswerTo(heroId: number): ItemAnswer | undefined {
  if (!immunityAnswers.has(heroId)) {
    const hero = heroKnowledgeOf(heroId);
    const stopped = Object.keys(hero?.spells ?? {}).filter(
      key => itemAgainstSpell(BKB, key)?.result === 'stops',
    );
    const listed = hero?.answers.core.find(({item}) => item === BKB)?.spell;
    const spell =
      stopped.find(key => spellDoesAny(key, HARD_DISABLES)) ??
      stopped.find(key => spellDoesAny(key, ['silence', 'root', 'leash'])) ??
      stopped.find(key => key === listed);
    immunityAnswers.set(
      heroId,
      spell === undefined
        ? undefined
        : {item: BKB, reason: 'debuff_immunity', spell},
    );
  }
  return immunityAnswers.get(heroId);
}

const spellsShown = perPlayer(({match}, player) =>
  spellsShownBy(match, player),
);

/** The items that answer one player's spells and items. */
const answersAgainst = perPlayer((study, enemy): Answer[] => {
  const {heroId, position} = at(study.contexts, enemy);
  const {answers, traits = {}} = heroKnowledgeOf(heroId) ?? {};
  const {core = [], support = []} = answers ?? {};
  const answerOf = (
    {item, reason, spell}: ItemAnswer,
    fit: number,
    isItem = false,
  ): Answer => ({
    item,
    reason,
    fit,
    danger: {enemy, heroId, key: spell, isItem},
  });
  const immunity = immunityAnswerTo(heroId);
  const ofSpells = [core, support]
    .flatMap(listed =>
      listed.map((each, place) =>
        answerOf(each, FIT_BY_PLACE[place] ?? LEAST_FIT),
      ),
    )
    .filter(({item}) => item !== BKB)
    .concat(immunity ? answerOf(immunity, 1) : [])
    .filter(
      ({reason, danger: {key}}) =>
        (reason !== 'detection' || traits.invisibility === 'major') &&
        // Without a core's farm, a hero's attacks are no reason for an item.
        !(isSupport(position) && PURPOSES[reason] === 'physical') &&
        (wasInPatch(key, study.match.patch) ||
          spellsShown(study, enemy).has(key)),
    );
  const owned = inventoryOf(study, enemy);
  const ofItems = ANSWERS_TO_ITEMS.filter(({spell}) => owned.has(spell)).map(
    each => answerOf(each, 1, true),
  );
  const isOld = isBeforeTables(study);
  return [...ofSpells, ...ofItems].filter(
    ({item}) => !isOld || LONG_LIVED.includes(item),
  );
});

/** By item: all that it answers in the enemy line-up, the enemy who hurt most first. */
export const answersFor = perPlayer((study, player) => {
  const byItem = new Map<string, Answer[]>();
  for (const {enemy} of harmOf(study, player).enemies) {
    for (const answer of answersAgainst(study, enemy)) {
      const answers = byItem.get(answer.item) ?? [];
      if (answers.at(-1)?.danger.enemy !== enemy) {
        byItem.set(answer.item, [...answers, answer]);
      }
    }
  }
  return byItem;
});

/**
 * The case for an item, from the enemy's spells and the items that they had by then. With a null time, their
 * final items count. Undefined where it answers nothing.
 */
export function caseFor(
  study: BuildStudy,
  player: number,
  item: string,
  bySec: number | null,
): WeighedCase | undefined {
  const listed = answersFor(study, player).get(item);
  if (!listed) {
    return undefined;
  }
  const harm = harmOf(study, player);
  const had = (enemy: number, key: string | undefined): boolean => {
    const sec = inventoryOf(study, enemy).get(key ?? '');
    return sec !== undefined && (bySec === null || (sec ?? Infinity) <= bySec);
  };
  const answers = listed.filter(
    ({reason, danger: {enemy, key, isItem}}) =>
      (!isItem || had(enemy, key)) &&
      !had(enemy, COUNTERS[item]) &&
      fitsDamage(reason, harm),
  );
  const [first] = answers;
  if (!first) {
    return undefined;
  }
  const {reason} = first;
  const alike = answers.filter(answer => answer.reason === reason);
  const weight =
    item === BKB
      ? immunityWeightOf(alike, harm)
      : sumBy(alike, ({fit, danger}) => fit * harmBy(harm, danger).weight);
  const dangers = alike.map(({danger}) => danger);
  if (item === BKB) {
    dangers.sort((a, b) => Number(isDisable(b)) - Number(isDisable(a)));
  }
  return {
    item,
    reason,
    dangers: dangers.slice(0, MOST_DANGERS),
    harm: harmDoneBy(study, harm, reason, at(dangers, 0)),
    weight,
  };
}

function isDisable({key}: EnemyDanger): boolean {
  return spellDoesAny(key, DISABLES);
}

function harmBy({enemies}: Harm, danger: EnemyDanger): EnemyHarm {
  return at(
    enemies,
    enemies.findIndex(({enemy}) => enemy === danger.enemy),
  );
}

function fitsDamage(reason: AnswerReason, {damage}: Harm): boolean {
  const purpose = PURPOSES[reason];
  return (
    damage === null ||
    (purpose !== 'magical' && purpose !== 'physical') ||
    damage[purpose] >= MAIN_DAMAGE_SHARE
  );
}

/** Each disable that it stops, and half of the magic damage, which it only reduces. */
function immunityWeightOf(answers: Answer[], harm: Harm): number {
  const magical =
    harm.damage?.magical ??
    sumBy(harm.enemies, ({heroId, weight}) =>
      heroKnowledgeOf(heroId)?.traits.magic ? weight : 0,
    );
  const disables = answers.filter(({danger}) => isDisable(danger)).length;
  return DISABLE_WEIGHT * disables + magical / 2;
}

/** The figure that best shows the danger, if any does. */
function harmDoneBy(
  {match}: BuildStudy,
  harm: Harm,
  reason: AnswerReason,
  danger: EnemyDanger,
): HarmDone | null {
  const {damage} = harm;
  const {enemy, heroId, kills, damageShare} = harmBy(harm, danger);
  const purpose = PURPOSES[reason];
  const isForMagic = purpose === 'magical' || reason === 'debuff_immunity';
  if (isForMagic && damage && damage.magical >= NAMED_MAGIC_SHARE) {
    return {kind: 'magical', share: damage.magical};
  }
  if (purpose === 'physical' && damage) {
    return {kind: 'physical', share: damage.physical};
  }
  if (purpose !== 'attack' && kills !== null) {
    if (kills >= NOTABLE.kills) {
      return {kind: 'kills', heroId, kills};
    }
    return damageShare !== null && damageShare >= NOTABLE.damageShare
      ? {kind: 'damage', heroId, share: damageShare}
      : null;
  }
  const line = at(match.players, enemy);
  return line.kills >= NOTABLE.teamKills && line.kills > line.deaths
    ? {kind: 'score', heroId, kills: line.kills, deaths: line.deaths}
    : null;
}

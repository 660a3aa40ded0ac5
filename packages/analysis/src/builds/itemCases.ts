import {BKB} from '../game/items';
import {DISABLES, spellDoesAny, type AnswerReason} from '../heroes';
import {spellWeightOf} from '../heroes/spellWeight';
import {at, sumBy} from '../numbers';
import {COUNTERS, PURPOSES} from './answerTables';
import {answersFor, type Answer} from './enemyAnswers';
import type {BuildStudy, EnemyDanger, HarmDone, ItemCase} from './findings';
import {harmOf, type EnemyHarm, type Harm} from './harm';
import {inventoryOf} from './inventory';

export interface WeighedCase extends ItemCase {
  /** About the share of the player's trouble that the item answers. */
  weight: number;
}

/** From this share on, a damage type is worth an item. */
const MAIN_DAMAGE_SHARE = 0.5;
const NAMED_MAGIC_SHARE = 0.4;
/** A disable sets up kills that others take, so it counts whatever its caster's own damage. */
const DISABLE_WEIGHT = 0.13;
const NOTABLE = {kills: 3, damageShare: 0.25, teamKills: 8, killsPerDeath: 1.5};
const MOST_DANGERS = 2;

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
  // An item for killing is judged by the enemy's whole game, and one for living by what they did to this player.
  const measure = PURPOSES[reason] === 'attack' ? 'strength' : 'weight';
  const weight =
    item === BKB
      ? immunityWeightOf(alike, harm)
      : sumBy(alike, ({fit, danger}) => fit * harmBy(harm, danger)[measure]);
  const dangers = dangersOf(study, harm, alike);
  return {
    item,
    reason,
    dangers: dangers.slice(0, MOST_DANGERS),
    harm: harmDoneBy(study, harm, reason, at(dangers, 0)),
    weight,
  };
}

/** A barrier is for the spells that did hurt, and immunity first of all for stuns. */
function dangersOf(
  {match}: BuildStudy,
  harm: Harm,
  answers: Answer[],
): EnemyDanger[] {
  const {reason} = at(answers, 0);
  const dangers = answers.map(({danger}) => danger);
  if (reason === 'magic_barrier' && harm.magicSpells.length > 0) {
    return harm.magicSpells.slice(0, MOST_DANGERS).map(({enemy, key}) => ({
      enemy,
      heroId: at(match.players, enemy).heroId,
      key,
      isItem: false,
    }));
  }
  return reason === 'debuff_immunity'
    ? dangers.sort((a, b) => spellWeightOf(b.key) - spellWeightOf(a.key))
    : dangers;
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
    (purpose !== 'magical' && purpose !== 'physical') ||
    damage[purpose] >= MAIN_DAMAGE_SHARE
  );
}

/** Each disable that it stops, and half of the magic damage, which it only reduces. */
function immunityWeightOf(answers: Answer[], harm: Harm): number {
  const disables = answers.filter(({danger}) =>
    spellDoesAny(danger.key, DISABLES),
  );
  return DISABLE_WEIGHT * disables.length + harm.damage.magical / 2;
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
  if (isForMagic && damage.isMeasured && damage.magical >= NAMED_MAGIC_SHARE) {
    return {kind: 'magical', share: damage.magical};
  }
  if (purpose === 'physical' && damage.isMeasured) {
    return {kind: 'physical', share: damage.physical};
  }
  if (purpose !== 'attack' && kills !== null) {
    if (kills >= NOTABLE.kills) {
      return {kind: 'kills', heroId, kills};
    }
    // Immunity stops the disable, which says nothing of the rest of that hero's damage.
    return reason !== 'debuff_immunity' &&
      damageShare !== null &&
      damageShare >= NOTABLE.damageShare
      ? {kind: 'damage', heroId, share: damageShare}
      : null;
  }
  const line = at(match.players, enemy);
  return line.kills >= NOTABLE.teamKills &&
    line.kills >= NOTABLE.killsPerDeath * line.deaths
    ? {kind: 'score', heroId, kills: line.kills, deaths: line.deaths}
    : null;
}

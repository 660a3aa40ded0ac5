import {BKB} from '../game/items';
import {isSupport} from '../game/roles';
import {
  HARD_DISABLES,
  heroKnowledgeOf,
  isAssumedSpell,
  itemAgainstSpell,
  spellDoesAny,
  spellMechanicsOf,
  spellsShownBy,
  wasInPatch,
  type AnswerReason,
  type ItemAnswer,
} from '../heroes';
import {memoised} from '../memo';
import {at} from '../numbers';
import {ANSWERS_TO_ITEMS, PURPOSES, REWORKED} from './answerTables';
import type {BuildStudy, EnemyDanger} from './findings';
import {harmOf} from './harm';
import {inventoryOf, perPlayer} from './inventory';
import {isBeforeTables} from './timingChecks';

/** One enemy's danger, and an item that answers it. */
export interface Answer {
  item: string;
  reason: AnswerReason;
  danger: EnemyDanger;
  /** How fully it deals with that enemy, up to 1. */
  fit: number;
}

/** By an answer's place in the hero's entry, where the best is first. */
const FIT_BY_PLACE = [1, 0.9, 0.8];
const LEAST_FIT = 0.7;
/** For a dispel that only removes a slow or some damage, and a purge of an ordinary buff. */
const SLIGHT_FIT = 0.5;

/** The hero's worst disable that Black King Bar stops, else the spell that its entry buys one for. */
function immunityAnswerTo(heroId: number): ItemAnswer | undefined {
  const hero = heroKnowledgeOf(heroId);
  const stopped = Object.keys(hero?.spells ?? {}).filter(
    key => itemAgainstSpell(BKB, key)?.result === 'stops',
  );
  const listed = hero?.answers.core.find(({item}) => item === BKB)?.spell;
  const spell =
    stopped.find(key => spellDoesAny(key, HARD_DISABLES)) ??
    stopped.find(key => spellDoesAny(key, ['silence', 'root', 'leash'])) ??
    stopped.find(key => key === listed);
  return spell === undefined
    ? undefined
    : {item: BKB, reason: 'debuff_immunity', spell};
}

function hadSpell(study: BuildStudy, enemy: number, key: string): boolean {
  const {patch} = study.match;
  return (
    wasInPatch(key, patch) ||
    spellsShownBy(study.match, enemy).has(key) ||
    isAssumedSpell(study.match, enemy, key)
  );
}

/** All that answers a hero's present kit. */
const spellAnswersTo = memoised(
  (heroId: number): (ItemAnswer & {fit: number})[] => {
    const {answers, traits = {}} = heroKnowledgeOf(heroId) ?? {};
    const immunity = immunityAnswerTo(heroId);
    return Object.values(answers ?? {})
      .flatMap(listed =>
        listed.map((each, place) => ({fit: fitOf(each, place), ...each})),
      )
      .filter(
        ({item, reason, fit}) =>
          item !== BKB &&
          fit > 0 &&
          (reason !== 'detection' || traits.invisibility === 'major'),
      )
      .concat(immunity ? {fit: 1, ...immunity} : []);
  },
);

/** The items that answer one player's spells and items. */
const answersAgainst = perPlayer((study, enemy): Answer[] => {
  const {heroId, position} = at(study.contexts, enemy);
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
  const ofSpells = spellAnswersTo(heroId)
    .filter(
      ({reason, spell}) =>
        // Without a core's farm, a hero's attacks are no reason for an item.
        !(isSupport(position) && PURPOSES[reason] === 'physical') &&
        hadSpell(study, enemy, spell),
    )
    .map(each => answerOf(each, each.fit));
  const owned = inventoryOf(study, enemy);
  const ofItems = ANSWERS_TO_ITEMS.filter(({spell}) => owned.has(spell)).map(
    each => answerOf(each, 1, true),
  );
  const isOld = isBeforeTables(study);
  return [...ofSpells, ...ofItems].filter(
    // Which ultimates pierce debuff immunity has often changed.
    ({item, danger}) =>
      !isOld ||
      !(
        REWORKED.includes(item) ||
        (item === BKB && spellMechanicsOf(danger.key)?.isUltimate)
      ),
  );
});

/** By item: all that it answers in the enemy line-up, the enemy who hurt most first. */
export const answersFor = perPlayer((study, player) => {
  const byItem = new Map<string, Answer[]>();
  for (const {enemy} of harmOf(study, player).enemies) {
    for (const answer of answersAgainst(study, enemy)) {
      const answers = byItem.get(answer.item) ?? [];
      if (answers.at(-1)?.danger.enemy !== enemy) {
        answers.push(answer);
        byItem.set(answer.item, answers);
      }
    }
  }
  return byItem;
});

function fitOf({reason, spell}: ItemAnswer, place: number): number {
  // An entry lists these against a disable as saves for an ally, which is no answer to the holder's own deaths.
  if (
    reason === 'hide' ||
    (reason === 'reposition' && spellDoesAny(spell, HARD_DISABLES))
  ) {
    return 0;
  }
  const isSlight =
    (reason === 'dispel' &&
      !spellDoesAny(spell, ['silence', 'root', 'disarm', 'blind'])) ||
    (reason === 'purge' && !spellDoesAny(spell, ['save', 'mobility']));
  return isSlight ? SLIGHT_FIT : (FIT_BY_PLACE[place] ?? LEAST_FIT);
}

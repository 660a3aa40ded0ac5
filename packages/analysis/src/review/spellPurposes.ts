import {
  DISABLES,
  HARD_DISABLES,
  heroKnowledgeOf,
  itemAgainstSpell,
  spellDoesAny,
  spellEffectsOf,
  spellMechanicsOf,
  type HeroInGame,
  type HeroKnowledge,
  type SpellUse,
} from '../heroes';

type Test = (spell: string, hero: HeroKnowledge) => boolean;

function decides(use: SpellUse): Test {
  return (spell, {spells}) => spells[spell]?.uses.includes(use) ?? false;
}

const inFights = decides('fight');
const inKills = decides('kill');
const inLane = decides('lane');
const isUltimate: Test = spell => spellMechanicsOf(spell)?.isUltimate ?? false;
const disables: Test = spell => spellDoesAny(spell, DISABLES);
const holdsOrBursts: Test = spell =>
  spellDoesAny(spell, [...DISABLES, 'slow', 'burst']);
const hurts: Test = spell => spellDoesAny(spell, ['burst', 'damage']);
const isNoDefence: Test = (spell, {defences}) => !(spell in defences);

const isNoMovement: Test = spell =>
  spellEffectsOf(spell).some(effect => effect !== 'mobility');

/** What a spell must pass to serve each purpose. */
const PURPOSES = {
  catch: [inKills, holdsOrBursts],
  /** An observer ward does not show an invisible hero. */
  visibleCatch: [inKills, disables, (_, {traits}) => !traits.invisibility],
  opening: [
    inFights,
    (spell, hero) =>
      spellDoesAny(spell, isUltimate(spell, hero) ? DISABLES : HARD_DISABLES),
  ],
  jump: [
    inFights,
    isNoDefence,
    (spell, hero) =>
      disables(spell, hero) || (isUltimate(spell, hero) && hurts(spell, hero)),
  ],
  stoppedByBkb: [
    disables,
    spell => itemAgainstSpell('black_king_bar', spell)?.result === 'stops',
  ],
  silencer: [spell => spellDoesAny(spell, [...HARD_DISABLES, 'silence'])],
  fight: [inFights, isNoDefence, isNoMovement],
  fightUltimate: [inFights, isUltimate],
  ultimate: [isUltimate],
  damage: [
    inFights,
    spell =>
      spellDoesAny(spell, ['burst', 'damage', 'damage_over_time', 'attacks']),
  ],
  burst: [spell => spellDoesAny(spell, ['burst'])],
  heal: [spell => spellDoesAny(spell, ['heal'])],
  escape: [(spell, {defences}) => defences[spell]?.includes('escape') ?? false],
  lane: [inLane],
  laneKill: [
    (spell, hero) => inLane(spell, hero) || inKills(spell, hero),
    (spell, hero) => !isUltimate(spell, hero),
    (spell, hero) => holdsOrBursts(spell, hero) || hurts(spell, hero),
  ],
  laneNuke: [
    inLane,
    hurts,
    isNoDefence,
    (spell, hero) => !isUltimate(spell, hero),
  ],
} satisfies Record<string, Test[]>;

export type SpellPurpose = keyof typeof PURPOSES;

/** The hero's most decisive spell for a purpose, among those that it had in this game and that are cast. */
export function spellFor(
  {heroId, spells}: Pick<HeroInGame, 'heroId' | 'spells'>,
  purpose: SpellPurpose,
): string | null {
  const hero = heroKnowledgeOf(heroId);
  const tests: Test[] = PURPOSES[purpose];
  return (
    (hero &&
      Object.keys(hero.spells).find(
        spell =>
          spells.includes(spell) &&
          !spellMechanicsOf(spell)?.isPassive &&
          tests.every(test => test(spell, hero)),
      )) ??
    null
  );
}

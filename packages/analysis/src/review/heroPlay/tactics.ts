import {BKB} from '../../game/items';
import {heroById} from '../../game/heroes';
import {isSupport} from '../../game/roles';
import {
  heroKnowledgeOf,
  immunitySpellOf,
  spellDoesAny,
  type FightJob,
  type HeroInGame,
} from '../../heroes';
import {at} from '../../numbers';
import type {ReplayView} from '../../study/playerView';
import {enemiesOf, type Enemy} from './enemies';
import {kitAnswersTo} from './kitAnswers';
import {
  COUNTER_ULTIMATES,
  AREA_ULTIMATES,
  BACKLINE_HEROES,
  BACKLINE_ULTIMATES,
  BRIEF_STUNS,
  CHANNELS,
  escapeOf,
  firstOf,
  GREAT_CHANNELS,
  isBasic,
  isStoppedByBkb,
  KILL_ULTIMATES,
  lockdownsOf,
  pierces,
  SAVES,
  SINGLE_LOCKDOWNS,
  WASTES_ATTACKS,
} from './spells';
import type {HeroPoint, Tactic, TacticKind} from './types';

const MAX_TACTICS = 4;
/** What a tactic loses for each place that its enemy is below their best. */
const WEIGHT_PER_PLACE = 0.6;
/** It gains this where the player's own figures point at that enemy. */
const NAMED_WEIGHT = 1.5;
/** Saves that are no more than a dispel do nothing against Duel. */
const DISPEL_SAVES = [
  'legion_commander_press_the_attack',
  'abaddon_aphotic_shield',
];

type Weighed = Tactic & {weight: number};

/** `aim` is the point, if any, about where the player's spells or damage went. */
export function tacticsOf(
  view: ReplayView,
  own: HeroInGame,
  job: FightJob,
  aim: HeroPoint | undefined,
): Tactic[] {
  const named = aim && 'threat' in aim ? aim.threat.player : undefined;
  return enemiesOf(view)
    .flatMap((enemy, place) =>
      [
        ...tacticsAgainst(view, own, job, enemy),
        ...(place === 0 ? tacticsAgainstBest(view, own, job, enemy, aim) : []),
      ].map(tactic => ({
        ...tactic,
        weight:
          tactic.weight -
          WEIGHT_PER_PLACE * place +
          (enemy.player === named ? NAMED_WEIGHT : 0),
      })),
    )
    .sort((a, b) => b.weight - a.weight)
    .slice(0, MAX_TACTICS)
    .map(({weight, ...tactic}) => tactic);
}

function tacticsAgainst(
  {support, facts}: ReplayView,
  own: HeroInGame,
  job: FightJob,
  enemy: Enemy,
): Weighed[] {
  const found: Weighed[] = [];
  const add = (
    kind: TacticKind,
    weight: number,
    theirs: string | undefined,
    yours: string | null | undefined,
  ): void => {
    if (theirs !== undefined && yours !== undefined) {
      found.push({kind, weight, enemy: enemy.player, theirs, yours});
    }
  };
  const isCore = !isSupport(at(facts.positions, enemy.player));
  const lockdowns = lockdownsOf(own);
  const [main] = lockdowns;
  const jumps = job === 'initiator' || job === 'assassin';
  const hasBkb = enemy.items.includes(BKB);

  const channel = firstOf(enemy, support && !jumps ? CHANNELS : GREAT_CHANNELS);
  add(
    'cancel_channel',
    GREAT_CHANNELS.includes(channel ?? '') ? 7 : 4.5,
    channel,
    hasBkb
      ? lockdowns.find(pierces)
      : lockdowns.find(spell => isBasic(spell) && !CHANNELS.includes(spell)),
  );
  add(
    'guard_channel',
    5,
    lockdownsOf(enemy).find(spell =>
      own.items.includes(BKB) ? pierces(spell) : isBasic(spell),
    ),
    firstOf(own, CHANNELS),
  );
  const save = firstOf(own, SAVES);
  add(
    'save_from',
    7,
    firstOf(enemy, KILL_ULTIMATES),
    DISPEL_SAVES.includes(save ?? '') ? undefined : save,
  );
  if (jumps && !isCore) {
    add('catch_saver', 6.5, firstOf(enemy, SAVES), null);
  }
  if (job === 'assassin' && !isCore) {
    add('dive_support', 4.5, firstOf(enemy, BACKLINE_ULTIMATES), null);
  }
  if (isCore) {
    found.push(
      ...kitAnswersTo(own, enemy).map(tactic => ({...tactic, weight: 4.8})),
    );
    add('lock_escape', 4.5, escapeOf(enemy), main);
    if (enemy.items.includes('sphere')) {
      add(
        'break_spell_block',
        5.5,
        'sphere',
        firstOf(own, [...SINGLE_LOCKDOWNS, ...KILL_ULTIMATES]),
      );
    }
    if (hasBkb && main) {
      add('pierce_immunity', 4, BKB, lockdowns.find(pierces));
      if (
        (support || jumps) &&
        !lockdowns.some(pierces) &&
        isStoppedByBkb(main)
      ) {
        add('outwait_immunity', 2.5, BKB, main);
      }
    }
  }
  add(
    'guard_escape',
    4.5,
    lockdownsOf(enemy).find(spell =>
      spellDoesAny(spell, ['hex', 'silence', 'taunt']),
    ),
    escapeOf(own),
  );
  if (job === 'carry') {
    add('switch_target', 4, firstOf(enemy, WASTES_ATTACKS), null);
  }
  if (job !== 'initiator' && job !== 'frontliner') {
    add(
      'follow_ultimate',
      3.5,
      firstOf(enemy, AREA_ULTIMATES),
      save ?? firstOf(own, COUNTER_ULTIMATES) ?? null,
    );
  }
  const immunity = immunityOf(own);
  if (immunity && !support && job !== 'initiator') {
    const theirs = lockdownsOf(enemy).filter(
      spell =>
        spellDoesAny(spell, ['stun', 'hex', 'taunt']) &&
        !BRIEF_STUNS.includes(spell),
    );
    add('wait_for_piercing', 5, theirs.find(pierces), immunity);
    add('commit_immune', 2.8, theirs.find(isStoppedByBkb), immunity);
  }
  return found;
}

/** Against the enemy who did the most, if that was a core. */
function tacticsAgainstBest(
  {support, facts}: ReplayView,
  own: HeroInGame,
  job: FightJob,
  enemy: Enemy,
  aim: HeroPoint | undefined,
): Weighed[] {
  const hero = heroKnowledgeOf(enemy.heroId);
  if (!hero || isSupport(at(facts.positions, enemy.player))) {
    return [];
  }
  const [theirJob] = hero.jobs;
  const staysBack = BACKLINE_HEROES.includes(heroById(enemy.heroId)?.key ?? '');
  const lockdowns = lockdownsOf(own);
  const single = SINGLE_LOCKDOWNS.find(spell => lockdowns.includes(spell));
  const peel = lockdowns.find(
    spell => isBasic(spell) && spellDoesAny(spell, ['stun', 'hex']),
  );
  const canReach =
    job === 'initiator' ||
    job === 'assassin' ||
    (job === 'carry' && aim?.kind === 'damage_on_tank');
  const against = (
    kind: TacticKind,
    weight: number,
    yours: string | null,
  ): Weighed => ({kind, weight, enemy: enemy.player, theirs: null, yours});
  return [
    single !== undefined &&
      against(
        'lock_threat',
        aim?.kind === 'targets' && aim.weight < 0 ? 5.2 : 3.2,
        single,
      ),
    support &&
      job !== 'initiator' &&
      peel !== undefined &&
      !staysBack &&
      (theirJob === 'carry' || theirJob === 'assassin') &&
      against('peel', 3.4, peel),
    canReach && staysBack && against('reach_backline', 5, null),
  ].filter(tactic => tactic !== false);
}

function immunityOf({heroId, spells, items}: HeroInGame): string | undefined {
  const hero = heroKnowledgeOf(heroId);
  const spell = hero && immunitySpellOf(hero);
  return spell && spells.includes(spell)
    ? spell
    : items.find(item => item === BKB);
}

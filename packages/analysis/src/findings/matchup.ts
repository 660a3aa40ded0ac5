import {
  decidingSpellsOf,
  fightJobsOf,
  HARD_DISABLES,
  heroKnowledgeOf,
  spellDoesAny,
  spellMechanicsOf,
  type FightJob,
  type SpellUse,
} from '../heroes';
import {holds} from '../match';
import {otherSide, teamOf} from '../match/sides';
import {at} from '../numbers';
import type {StudiedFight} from '../study/fights';
import {LANING_ENDS_SEC} from '../study/lanes';
import type {ReplayView} from '../study/playerView';
import {perTeam} from '../study/replay';
import {fightAt} from './detector';
import type {Finding} from './detectors';
import {hasCast, heroesHaveOwnKits, kitAt, type Kit} from './kits';
import {heldSince} from './ownedItems';
import {
  dangerOf,
  dangerousSpellsOf,
  threatOf,
  type Standoff,
  type SpellThreat,
} from './threats';

/** The player's hero against theirs at one moment: only what had been learnt or bought by then. */
export interface HeroMatchup {
  /** Its items are those certainly held. */
  own: Kit;
  /** The main one first. */
  jobs: readonly FightJob[];
  hasDisable: boolean;
  /** A spell, or else an item, that gets the player away. */
  escape: {key: string; isItem: boolean} | null;
  /** The player's spells that decide fights, the most decisive first. */
  fightSpells: OwnSpell[];
  /** The fight shows no cast at all by the player. */
  castNothing: boolean;
  /** Those of its spells that keep it alive. */
  defences: string[];
  killer: Kit | null;
  /** The other enemies who have a threat here. */
  others: Kit[];
  /** For a death to one of two lane opponents, the other. */
  lanePartner: Kit | null;
  /** The killer's first. */
  threats: SpellThreat[];
  /** Long ultimates that the enemy cast in that fight. */
  ultimates: string[];
}

export interface OwnSpell {
  spell: string;
  does: 'global' | 'save' | 'disable' | 'damage';
  isUltimate: boolean;
  /** In that fight; null where no fight logged it. */
  wasCast: boolean | null;
}

const MAX_KILLER_THREATS = 3;
const MAX_OTHER_THREATS = 2;
/** An ultimate that is back sooner opens no window. */
const LONG_COOLDOWN_SEC = 80;
const ESCAPE_ITEMS = [
  'force_staff',
  'hurricane_pike',
  'glimmer_cape',
  'silver_edge',
  'invis_sword',
  'wind_waker',
];
/** Each reaches a fight, or brings its caster there, from anywhere on the map. */
const GLOBAL_SPELLS = [
  'abyssal_underlord_dark_portal',
  'ancient_apparition_ice_blast',
  'chen_hand_of_god',
  'dawnbreaker_solar_guardian',
  'furion_teleportation',
  'silencer_global_silence',
  'spectre_haunt',
  'spirit_breaker_charge_of_darkness',
  'tinker_keen_teleport',
  'wisp_relocate',
  'zuus_thundergods_wrath',
];

/** Null where the coach does not know the player's kit: a new hero, or Ability Draft. */
export function matchupOf(
  {timeSec, evidence}: Finding,
  view: ReplayView,
): HeroMatchup | null {
  const jobs = fightJobsOf(view.line.heroId, view.position);
  if (!jobs || !heroesHaveOwnKits(view)) {
    return null;
  }
  const isDeath = 'killer' in evidence;
  const found = isDeath
    ? view.scenes.find(scene => scene.timeSec === timeSec)?.wholeFight
    : fightAt(view, 'fightSec' in evidence ? evidence.fightSec : timeSec);
  const fight =
    found?.parts && holds(view.replay.timeline, 'fightDetails') ? found : null;
  const own = ownKitAt(view, timeSec);
  const standoff = {view, own, fight, deathSec: isDeath ? timeSec : undefined};
  const killer =
    isDeath && evidence.killer !== null
      ? kitAt(view, evidence.killer, timeSec)
      : null;
  const uses: SpellUse[] =
    timeSec < LANING_ENDS_SEC ? ['kill', 'lane'] : ['kill', 'fight'];
  const killerThreats = killer
    ? dangerousSpellsOf(killer, uses, fight)
        .slice(0, MAX_KILLER_THREATS)
        .map(spell => threatOf(standoff, killer, spell))
    : [];
  const others = otherThreats(standoff, killer, timeSec);
  const partner =
    'wasOpponent' in evidence && evidence.wasOpponent
      ? view.lane?.opponents.find(enemy => enemy !== evidence.killer)
      : undefined;
  return {
    own,
    jobs,
    hasDisable: own.spells.some(spell =>
      spellDoesAny(spell, ['stun', 'hex', 'taunt']),
    ),
    escape: escapeOf(own),
    fightSpells: fightSpellsOf(own, fight),
    castNothing:
      fight !== null &&
      Object.keys(fight.parts?.[view.player]?.spellsCast ?? {}).length === 0,
    defences: Object.keys(heroKnowledgeOf(own.heroId)?.defences ?? {}),

    killer,
    others: others.map(({kit}) => kit),
    lanePartner: partner === undefined ? null : kitAt(view, partner, timeSec),
    threats: [...killerThreats, ...others.map(({threat}) => threat)],
    ultimates: enemyCasts(view, fight)
      .map(({spell}) => spell)
      .filter(
        spell =>
          isLongUltimate(spell) &&
          (dangerOf(spell) || !spellDoesAny(spell, ['mobility'])),
      )
      .sort(
        (a, b) =>
          Number(dangerOf(b) === 'hold') - Number(dangerOf(a) === 'hold'),
      ),
  };
}

export function ownKitAt(view: ReplayView, timeSec: number): Kit {
  const kit = kitAt(view, view.player, timeSec);
  return {
    ...kit,
    items: kit.items.filter(item => heldSince(view, item, timeSec) !== null),
  };
}

/** The disables that the killer's teammates cast in the fight, ultimates first. */
function otherThreats(
  standoff: Standoff,
  killer: Kit | null,
  timeSec: number,
): {kit: Kit; threat: SpellThreat}[] {
  const {view, fight} = standoff;
  return enemyCasts(view, fight)
    .filter(({player, spell}) => {
      const danger = player === killer?.player ? undefined : dangerOf(spell);
      return (
        danger === 'hold' ||
        danger === 'silence' ||
        (danger &&
          danger !== 'attacks' &&
          danger !== 'slow' &&
          isLongUltimate(spell))
      );
    })
    .sort(
      (a, b) =>
        Number(isLongUltimate(b.spell)) - Number(isLongUltimate(a.spell)),
    )
    .slice(0, MAX_OTHER_THREATS)
    .map(({player, spell}) => {
      const kit = kitAt(view, player, timeSec);
      return {kit, threat: threatOf(standoff, kit, spell)};
    });
}

/** Each enemy's own deciding spells that were cast in each fight. */
const castsByFight = perTeam(({match, replay, side}) => {
  const deciding = teamOf(otherSide(side)).flatMap(player =>
    (decidingSpellsOf(at(match.players, player).heroId, 'fight') ?? []).map(
      spell => ({player, spell}),
    ),
  );
  return new Map(
    replay.fights.map(fight => [
      fight,
      deciding.filter(({player, spell}) => hasCast(fight, player, spell)),
    ]),
  );
});

function enemyCasts(
  view: ReplayView,
  fight: StudiedFight | null,
): {player: number; spell: string}[] {
  return (fight && castsByFight(view).get(fight)) ?? [];
}

function isLongUltimate(spell: string): boolean {
  const mechanics = spellMechanicsOf(spell);
  return (
    mechanics !== undefined &&
    mechanics.isUltimate &&
    mechanics.cooldownSec >= LONG_COOLDOWN_SEC
  );
}

function escapeOf({heroId, spells, items}: Kit): HeroMatchup['escape'] {
  const defences = heroKnowledgeOf(heroId)?.defences ?? {};
  const spell = spells.find(
    key =>
      defences[key]?.includes('escape') && !spellMechanicsOf(key)?.isPassive,
  );
  const key = spell ?? ESCAPE_ITEMS.find(item => items.includes(item));
  return key === undefined ? null : {key, isItem: spell === undefined};
}

function fightSpellsOf(own: Kit, fight: StudiedFight | null): OwnSpell[] {
  const deciding = (decidingSpellsOf(own.heroId, 'fight') ?? []).filter(
    spell => own.spells.includes(spell) && !spellMechanicsOf(spell)?.isPassive,
  );
  const global = own.spells.filter(spell => GLOBAL_SPELLS.includes(spell));
  return [...new Set([...deciding, ...global])].map(spell => ({
    spell,
    does: roleOf(spell),
    isUltimate: spellMechanicsOf(spell)?.isUltimate ?? false,
    wasCast: fight && hasCast(fight, own.player, spell),
  }));
}

function roleOf(spell: string): OwnSpell['does'] {
  if (GLOBAL_SPELLS.includes(spell)) {
    return 'global';
  }
  if (
    spellDoesAny(spell, ['save', 'heal']) &&
    !spellDoesAny(spell, ['damage', 'attacks', 'burst', 'damage_over_time'])
  ) {
    return 'save';
  }
  return spellDoesAny(spell, [...HARD_DISABLES, 'silence', 'root', 'leash'])
    ? 'disable'
    : 'damage';
}

import type {Side} from '@gma/contract';
import {mapAreaOf, type MapArea} from '../game/mapAreas';
import {
  decidingSpellsOf,
  HARD_DISABLES,
  spellDoesAny,
  spellMechanicsOf,
  type SpellEffect,
} from '../heroes';
import {isFightUltimate, isMinorDisable} from '../heroes/spellWeight';
import {gameKindOf} from '../match/gameKind';
import {teamOf} from '../match/sides';
import type {Match, Place} from '../match/types';
import {at, maxBy, sumBy} from '../numbers';
import type {StudiedFight} from '../study/fights';

/** Who did the most for one team in a fight. */
export interface FightDeciders {
  /** Who took several kills, or else dealt the most damage. */
  star: {player: number; kills: number; by: 'kills' | 'damage'} | null;
  /** Everyone who took a kill. */
  killers: number[];
  /** The weightiest of the team's teamfight spells that was cast in it. */
  keySpell: {player: number; spell: string} | null;
}

const STAR_KILLS = 2;
/** A spell that only moves, hides or strengthens its hero is never named. */
const FIGHT_EFFECTS: readonly SpellEffect[] = [
  ...HARD_DISABLES,
  'silence',
  'root',
  'leash',
  'wall',
  'burst',
  'damage',
  'damage_over_time',
  'attacks',
];
/** Below this, a spell is an everyday one. */
const MIN_SPELL_WEIGHT = 4;
/** Deaths further apart than this, on OpenDota's grid, were not in one place. */
const FIGHT_RADIUS = 18;

export function fightDecidersOf(
  fight: StudiedFight,
  side: Side,
  match: Match,
): FightDeciders {
  const team = teamOf(side);
  const damageOf = (player: number): number =>
    fight.parts?.[player]?.damage ?? 0;
  const killsOf = (player: number): number =>
    sumBy(fight.deaths, death => Number(death.killer === player));
  const teamDamage = sumBy(team, damageOf) || 1;
  const topKiller = maxBy(
    team,
    ally => killsOf(ally) + damageOf(ally) / teamDamage,
  );
  const player =
    topKiller !== undefined && killsOf(topKiller) >= STAR_KILLS
      ? topKiller
      : maxBy(
          team.filter(ally => damageOf(ally) > 0),
          damageOf,
        );
  const casts =
    gameKindOf(match) === 'ability_draft'
      ? []
      : team.flatMap(caster =>
          castsOf(fight, caster, match, damageOf(caster) / teamDamage),
        );
  const best = maxBy(casts, cast => cast.weight);
  return {
    star:
      player === undefined
        ? null
        : {
            player,
            kills: killsOf(player),
            by: killsOf(player) >= STAR_KILLS ? 'kills' : 'damage',
          },
    killers: team.filter(ally => killsOf(ally) > 0),
    keySpell:
      best && best.weight >= MIN_SPELL_WEIGHT
        ? {player: best.player, spell: best.spell}
        : null,
  };
}

/** A spell weighs more for being its hero's main one, an ultimate or a disable, and for its hero's damage. */
function castsOf(
  {parts}: StudiedFight,
  player: number,
  match: Match,
  damageShare: number,
): {player: number; spell: string; weight: number}[] {
  const cast = parts?.[player]?.spellsCast;
  // With no damage at all, the hero was casting somewhere else.
  if (!cast || damageShare === 0) {
    return [];
  }
  const spells = decidingSpellsOf(at(match.players, player).heroId, 'fight');
  return (spells ?? []).flatMap((spell, rank) =>
    cast[spell] && canDecide(spell, rank)
      ? {
          player,
          spell,
          weight:
            (rank === 0 ? 2 : 0) +
            (spellMechanicsOf(spell)?.isUltimate ? 2 : 0) +
            (spellDoesAny(spell, HARD_DISABLES) ? 1.5 : 0) +
            4 * damageShare,
        }
      : [],
  );
}

/** A long ultimate that hits enemies, or a main disable that catches several. Any other spell is cast in every fight. */
function canDecide(spell: string, rank: number): boolean {
  const disables = spellDoesAny(spell, HARD_DISABLES);
  const moves = spellDoesAny(spell, ['mobility']);
  return isFightUltimate(spell)
    ? disables || (!moves && spellDoesAny(spell, FIGHT_EFFECTS))
    : disables &&
        !moves &&
        rank === 0 &&
        !isMinorDisable(spell) &&
        !spellMechanicsOf(spell)?.isBlockable;
}

/** Where most of its deaths were. Null where they were scattered, or have no places. */
export function fightAreaOf(
  {parts}: StudiedFight,
  {patch}: Match,
): MapArea | null {
  const places: Place[] = [];
  parts?.forEach(part => places.push(...part.deathPlaces));
  const distance = (a: Place, b: Place): number =>
    Math.hypot(a.x - b.x, a.y - b.y);
  const centre = maxBy(places, a => -sumBy(places, b => distance(a, b)));
  return centre &&
    2 * sumBy(places, b => Number(distance(centre, b) <= FIGHT_RADIUS)) >
      places.length
    ? mapAreaOf(centre, patch)
    : null;
}

import {
  castNormOf,
  DISABLES,
  heroKnowledgeOf,
  spellDoesAny,
  spellOwnerOf,
} from '../heroes';
import {memoised} from '../memo';
import {sumBy} from '../numbers';
import type {StudiedFight} from '../study/fights';
import type {ReplayView} from '../study/playerView';
import {hasCast, heroesHaveOwnKits, spellsAt} from './kits';

export interface UncastSpell {
  spell: string;
  /** The share of such fights in which this hero's players cast it. */
  usualRate: number;
}

/** Below this, cooldowns explain too many of the fights without a cast. */
const ALMOST_ALWAYS = 0.8;
/** With fewer casts of other spells, the player may have had no time to act. */
const LEAST_OTHER_CASTS = 2;
/** A cast in a fight this recent may have left it on cooldown. */
const RECENT_SEC = 30;

/** Cast from afar or lasting long, these can be at work in a fight whose log began after the cast. */
export const CAST_AHEAD = [
  'spirit_breaker_charge_of_darkness',
  'ancient_apparition_ice_blast',
  'alchemist_chemical_rage',
  'brewmaster_primal_split',
  'death_prophet_exorcism',
  'dragon_knight_elder_dragon_form',
  'lycan_shapeshift',
  'night_stalker_darkness',
  'sven_gods_strength',
  'undying_flesh_golem',
];

/** A save, defence or disable that the player had learnt and had time for, and that the hero's players almost always cast. */
export function uncastSpellIn(
  fight: StudiedFight,
  view: ReplayView,
  norm: 'died' | 'tookPart',
): UncastSpell | null {
  const {player, line, match, replay} = view;
  const casts = fight.parts?.[player]?.spellsCast;
  if (!casts) {
    return null;
  }
  for (const spell of decidingCastsOf(line.heroId)) {
    // A survivor who kept an escape did not need it.
    const wasNeeded =
      norm === 'died' || (helpsTeam(spell) && !CAST_AHEAD.includes(spell));
    const usualRate =
      wasNeeded && casts[spell] === undefined
        ? (castNormOf(spell, match.patch)?.[norm]?.rate ?? 0)
        : 0;
    if (
      usualRate >= ALMOST_ALWAYS &&
      sumBy(Object.entries(casts), ([other, count]) =>
        spellOwnerOf(other) === line.heroId ? count : 0,
      ) >= LEAST_OTHER_CASTS &&
      heroesHaveOwnKits(view) &&
      spellsAt(view, player, fight.startSec).includes(spell) &&
      !replay.fights.some(
        earlier =>
          earlier.startSec < fight.startSec &&
          earlier.endSec >= fight.startSec - RECENT_SEC &&
          hasCast(earlier, player, spell),
      )
    ) {
      return {spell, usualRate};
    }
  }
  return null;
}

function helpsTeam(spell: string): boolean {
  return spellDoesAny(spell, [...DISABLES, 'save']);
}

const decidingCastsOf = memoised((heroId: number): string[] => {
  const {defences = {}, spells: known = {}} = heroKnowledgeOf(heroId) ?? {};
  return [
    ...Object.keys(defences),
    ...Object.keys(known).filter(
      spell => known[spell]?.uses.includes('fight') && helpsTeam(spell),
    ),
  ];
});

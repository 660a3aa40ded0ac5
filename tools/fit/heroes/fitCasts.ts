import {
  ALL_PATCHES,
  at,
  hadLearnt,
  heroKnowledgeOf,
  holds,
  spellMechanicsOf,
  sumBy,
  tookPartInFight,
  type Match,
  type HeroTable,
} from '@gma/analysis';
import type {RealLobby} from '../peers/lobbies';

interface Tally {
  games: number;
  fights: number;
  casts: number;
  deaths: number;
  castsBeforeDying: number;
}

const LEAST_GAMES = 20;
/** A patch's use has shifted if it is this far from the other patches', and beyond chance. */
const SHIFT = {rate: 0.1, standardErrors: 3};
/** Replays log a toggle or an autocast only when it is pressed, so these rarely show although they are in use. */
const LEAST_RATE = 0.2;

export function fitCasts(
  lobbies: RealLobby[],
  spellPatches: HeroTable['spellPatches'],
): HeroTable['casts'] {
  const tallies: Record<string, Record<string, Tally>> = {};
  for (const {match} of lobbies) {
    const {patch} = match;
    if (patch === null || !holds(match.timeline, 'fightDetails')) {
      continue;
    }
    match.players.forEach(({heroId}, player) => {
      for (const spell of castableSpellsOf(heroId)) {
        const game = tallyGame(match, player, spell);
        if (game.fights > 0 && spellPatches[spell]?.includes(patch)) {
          const byPatch = (tallies[spell] ??= {});
          byPatch[patch] = total([game, byPatch[patch] ?? total([])]);
        }
      }
    });
  }
  return Object.fromEntries(
    Object.entries(tallies).flatMap(([spell, byPatch]) => {
      const norms = normsOf(byPatch);
      return norms.length > 0 ? [[spell, Object.fromEntries(norms)]] : [];
    }),
  );
}

function castableSpellsOf(heroId: number): string[] {
  const hero = heroKnowledgeOf(heroId);
  return Object.keys({...hero?.spells, ...hero?.defences}).filter(
    spell => !spellMechanicsOf(spell)?.isPassive,
  );
}

function tallyGame(match: Match, player: number, spell: string): Tally {
  const parts = (match.timeline?.fights ?? [])
    .filter(({startSec}) => hadLearnt(match, player, spell, startSec))
    .map(fight => at(fight.players, player))
    .filter(tookPartInFight);
  const withCast = parts.filter(part => part.spellsCast[spell]);
  return {
    games: 1,
    fights: parts.length,
    casts: withCast.length,
    deaths: parts.filter(part => part.deaths > 0).length,
    castsBeforeDying: withCast.filter(part => part.deaths > 0).length,
  };
}

function total(tallies: Tally[]): Tally {
  const sum = (field: keyof Tally): number =>
    sumBy(tallies, tally => tally[field]);
  return {
    games: sum('games'),
    fights: sum('fights'),
    casts: sum('casts'),
    deaths: sum('deaths'),
    castsBeforeDying: sum('castsBeforeDying'),
  };
}

function normsOf(byPatch: Record<string, Tally>): [string, number[]][] {
  const tallies = Object.values(byPatch);
  const hasShifted = tallies.some(tally =>
    differs(tally, total(tallies.filter(other => other !== tally))),
  );
  return Object.entries(hasShifted ? byPatch : {[ALL_PATCHES]: total(tallies)})
    .filter(
      ([, {games, fights, casts}]) =>
        games >= LEAST_GAMES && casts >= LEAST_RATE * fights,
    )
    .map(([patch, {fights, casts, deaths, castsBeforeDying}]) => [
      patch,
      [fights, casts, deaths, castsBeforeDying],
    ]);
}

function differs(a: Tally, b: Tally): boolean {
  const pooled = (a.casts + b.casts) / (a.fights + b.fights);
  const error = Math.sqrt(
    pooled * (1 - pooled) * (1 / a.fights + 1 / b.fights),
  );
  const gap = Math.abs(a.casts / a.fights - b.casts / b.fights);
  return gap >= SHIFT.rate && gap >= SHIFT.standardErrors * error;
}

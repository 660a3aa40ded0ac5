import {
  abilityById,
  at,
  firstMaxedSkillOf,
  sumBy,
  talentPairsOf,
  type MatchPlayer,
} from '@gma/analysis';
import {
  choiceKey,
  hasShifted,
  LATER_PATCHES,
  LEAST_GAMES,
  skillKeyOf,
  type ChoiceTable,
  type Counts,
} from '@gma/analysis/fitting';
import type {RealLobby} from '../peers/lobbies';

/** One hero and role's games, by patch. */
type Games = Map<string, MatchPlayer[]>;

/** Only the newest patches get norms, so that the table stays small. */
const KEPT_PATCHES = 3;
/** With fewer games of its own, a patch cannot show whether a choice shifted. */
const LEAST_OWN_GAMES = 6;
/** With this many, a patch needs no help from earlier ones. */
const ENOUGH_GAMES = 40;
const RARE_TALENT_SHARE = 0.1;

export function fitChoices(lobbies: RealLobby[]): {
  newestPatch: string;
  skills: ChoiceTable;
  talents: ChoiceTable;
} {
  const patches = [
    ...new Set(lobbies.flatMap(({match}) => match.patch ?? [])),
  ].sort();
  const newestPatch = at(patches, patches.length - 1);
  const skills: ChoiceTable = {};
  const talents: ChoiceTable = {};
  for (const [key, games] of gamesByHero(lobbies)) {
    const heroId = parseInt(key, 10);
    const maxed = normsOf(games, patches, firstMaxedSkillOf);
    const [last, lastCounts] = [...maxed].at(-1) ?? [];
    if (last !== undefined) {
      const learnt = (games.get(last) ?? games.get(newestPatch) ?? [])
        .flatMap(line => line.skills)
        .flatMap(id => skillKeyOf(id) ?? []);
      const zeros = Object.fromEntries(learnt.map(skill => [skill, 0]));
      skills[key] = {
        ...Object.fromEntries(maxed),
        [last]: {...zeros, ...lastCounts},
      };
    }
    for (const pair of talentPairsOf(heroId)) {
      const choiceOf = (line: MatchPlayer): string | null =>
        line.skills
          .map(id => abilityById(id).key)
          .find(own => pair.includes(own)) ?? null;
      for (const [patch, counts] of normsOf(games, patches, choiceOf)) {
        const rarer = Math.min(...pair.map(talent => counts[talent] ?? 0));
        // Where nobody took the other, it may not have been on offer in that patch.
        if (rarer > 0 && rarer <= RARE_TALENT_SHARE * totalOf(counts)) {
          Object.assign(((talents[key] ??= {})[patch] ??= {}), counts);
        }
      }
    }
  }
  return {newestPatch, skills, talents};
}

function gamesByHero(lobbies: RealLobby[]): Map<string, Games> {
  const heroes = new Map<string, Games>();
  for (const {match, contexts} of lobbies) {
    contexts.forEach(({heroId, position, turbo}, player) => {
      if (!turbo && match.patch !== null) {
        const key = choiceKey(heroId, position);
        const games: Games = heroes.get(key) ?? new Map();
        const lines = games.get(match.patch) ?? [];
        lines.push(at(match.players, player));
        heroes.set(key, games.set(match.patch, lines));
      }
    });
  }
  return heroes;
}

/** Each patch's counts, oldest first, filled up from the patches before it until one differs. */
function normsOf(
  games: Games,
  patches: string[],
  choiceOf: (line: MatchPlayer) => string | null,
): Map<string, Counts> {
  const byPatch = patches.map(patch => {
    const counts: Counts = {};
    for (const key of (games.get(patch) ?? []).flatMap(
      line => choiceOf(line) ?? [],
    )) {
      counts[key] = (counts[key] ?? 0) + 1;
    }
    return counts;
  });
  const norms = new Map<string, Counts>();
  patches.forEach((patch, index) => {
    const own = at(byPatch, index);
    if (
      index < patches.length - KEPT_PATCHES ||
      totalOf(own) < LEAST_OWN_GAMES
    ) {
      return;
    }
    const earlier = byPatch.slice(0, index).reverse();
    const pooled = {...own};
    for (const counts of earlier) {
      if (totalOf(pooled) >= ENOUGH_GAMES || !agree(own, counts)) {
        break;
      }
      for (const [key, count = 0] of Object.entries(counts)) {
        pooled[key] = (pooled[key] ?? 0) + count;
      }
    }
    if (totalOf(pooled) >= LEAST_GAMES) {
      norms.set(patch, pooled);
      if (index === patches.length - 1 && agree(own, earlier[0] ?? {})) {
        norms.set(LATER_PATCHES, pooled);
      }
    }
  });
  return norms;
}

function totalOf(counts: Counts): number {
  return sumBy(Object.values(counts), count => count ?? 0);
}

function agree(a: Counts, b: Counts): boolean {
  return (
    totalOf(b) > 0 &&
    !Object.keys({...a, ...b}).some(key =>
      hasShifted(a[key] ?? 0, totalOf(a), b[key] ?? 0, totalOf(b)),
    )
  );
}

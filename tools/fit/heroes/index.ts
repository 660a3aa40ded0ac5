import {
  coreOrSupport,
  HEROES,
  heroInGameOf,
  heroKnowledgeOf,
  kitKeysOf,
  spellsShownBy,
  type HeroTable,
} from '@gma/analysis';
import type {RealMatch} from '../../data/realMatches';
import {buildLobbies} from '../builds';
import type {RealLobby} from '../peers/lobbies';
import {writeFitted} from '../writeFitted';
import {fitCasts} from './fitCasts';
import {Shares} from './shares';

/** Below this share a spell came with a facet or an item, so only the game itself can show that it was there. */
const IN_PATCH = {leastGames: 3, leastShare: 0.8};
/** An answer is situational, so few games need to have it. */
const BOUGHT = {leastGames: 25, leastShare: 0.04, leastCount: 3};

export function fitHeroes(real: RealMatch[]): void {
  const lobbies = buildLobbies(real);
  const patches = [
    ...new Set(lobbies.flatMap(({match}) => match.patch ?? [])),
  ].sort();
  const spellPatches = fitSpellPatches(lobbies, patches);
  const table: HeroTable = {
    patches,
    spellPatches,
    casts: fitCasts(lobbies, spellPatches),
    boughtAnswers: fitBoughtAnswers(lobbies),
  };
  writeFitted('heroes', table);
}

function fitSpellPatches(
  lobbies: RealLobby[],
  patches: string[],
): HeroTable['spellPatches'] {
  const shares = new Shares();
  for (const {match} of lobbies.filter(lobby => lobby.match.timeline)) {
    match.players.forEach(({heroId}, player) =>
      shares.add(`${heroId} ${match.patch}`, spellsShownBy(match, player)),
    );
  }
  const table: HeroTable['spellPatches'] = {};
  for (const {id, key} of HEROES) {
    for (const patch of patches) {
      const common = shares.common(`${id} ${patch}`, IN_PATCH) ?? [];
      for (const spell of new Set(kitKeysOf(key))) {
        if (common.includes(spell)) {
          (table[spell] ??= []).push(patch);
        }
      }
    }
  }
  return table;
}

function fitBoughtAnswers(lobbies: RealLobby[]): HeroTable['boughtAnswers'] {
  const shares = new Shares();
  for (const {match, contexts} of lobbies) {
    contexts.forEach(({heroId, position}, player) =>
      shares.add(
        `${heroId} ${coreOrSupport(position)}`,
        heroInGameOf(match, player).items,
      ),
    );
  }
  const table: HeroTable['boughtAnswers'] = {};
  for (const role of ['core', 'support'] as const) {
    const answers = new Set(
      HEROES.flatMap(({id}) => heroKnowledgeOf(id)?.answers[role] ?? []).map(
        ({item}) => item,
      ),
    );
    for (const {id} of HEROES) {
      (table[id] ??= {})[role] = shares
        .common(`${id} ${role}`, BOUGHT)
        ?.filter(item => answers.has(item));
    }
  }
  return table;
}

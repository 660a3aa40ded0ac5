import type {Position} from '@gma/contract';
import {
  DISABLES,
  heroInGameOf,
  heroKnowledgeOf,
  isOldPatch,
  namedSpellsOf,
  spellDoesAny,
  type HeroInGame,
} from '../heroes';
import {otherSide, teamOf} from '../match/sides';
import {at, maxBy} from '../numbers';
import type {PlayerView} from '../study/playerView';
import {spellFor, type SpellPurpose} from './spellPurposes';

/** One player's hero, with the spell of theirs that bears on the habit. */
export interface HeroAndSpell {
  player: number;
  hero: HeroInGame;
  kills: number;
  spell: string | null;
}

/** Whom to choose from, and which spell of theirs. Of the `killers`, the worst is taken whatever their spells. */
export type OtherSubject = [
  who: 'enemies' | 'killers' | 'laners' | 'allies',
  spell: SpellPurpose,
];

/** The core that each position usually lanes against. */
const FACING: Record<Position, Position> = {1: 3, 2: 2, 3: 1, 4: 1, 5: 3};

export function heroAndSpell(
  {match, facts}: PlayerView,
  player: number,
  purpose: SpellPurpose | undefined,
): HeroAndSpell | null {
  if (!heroKnowledgeOf(at(facts.contexts, player).heroId)) {
    return null;
  }
  const hero = heroInGameOf(match, player);
  return {
    player,
    hero,
    kills: at(match.players, player).kills,
    spell: purpose
      ? spellFor(
          {heroId: hero.heroId, spells: namedSpellsOf(match, player)},
          purpose,
        )
      : null,
  };
}

/** The likeliest candidate who has a spell for the purpose: the commonest culprit, their initiator, or the one with the most kills. */
export function otherHero(
  view: PlayerView,
  [who, purpose]: OtherSubject,
  culprits: readonly number[],
  except?: number,
): HeroAndSpell | null {
  const {players} = view.match;
  if (who === 'allies') {
    const allies = teamOf(view.side).filter(ally => ally !== view.player);
    const farmer = maxBy(allies, ally => at(players, ally).lastHits);
    return farmer === undefined ? null : heroAndSpell(view, farmer, purpose);
  }
  const timesGuilty = (enemy: number): number =>
    culprits.filter(culprit => culprit === enemy).length;
  const startsFights = (enemy: number): number =>
    Number(
      purpose === 'opening' &&
        heroKnowledgeOf(at(players, enemy).heroId)?.jobs[0] === 'initiator',
    );
  const candidates = (
    who === 'laners'
      ? [...lanersOf(view), ...(except === undefined ? [] : culprits)]
      : teamOf(otherSide(view.side))
  )
    .filter(enemy => enemy !== except)
    .sort(
      (a, b) =>
        timesGuilty(b) - timesGuilty(a) ||
        startsFights(b) - startsFights(a) ||
        at(players, b).kills - at(players, a).kills,
    );
  let best: HeroAndSpell | null = null;
  for (const candidate of who === 'killers'
    ? candidates.slice(0, 1)
    : candidates) {
    // A nuke or a slow will do, unless an equally guilty hero has a disable.
    if (
      best?.spell &&
      (purpose !== 'catch' ||
        spellDoesAny(best.spell, DISABLES) ||
        timesGuilty(candidate) < timesGuilty(best.player))
    ) {
      break;
    }
    const found = heroAndSpell(view, candidate, purpose);
    // A game of an old patch may show none of today's spells, but the hero can still be named.
    if (
      !best ||
      (found?.spell && (!best.spell || spellDoesAny(found.spell, DISABLES)))
    ) {
      best = found;
    }
  }
  return best;
}

function lanersOf(view: PlayerView): number[] {
  return view.replay
    ? (view.lane?.opponents ?? [])
    : teamOf(otherSide(view.side)).filter(
        enemy =>
          !isOldPatch(view.match.patch) &&
          view.facts.positions[enemy] === FACING[view.position],
      );
}

import type {LiveChoices, LiveDraft, LiveTimer, Position} from '@gma/contract';
import {usualPositionsOf} from '../builds';
import {maxBy} from '../numbers';
import {POSITIONS} from '../position';
import {threatsTo, type EnemyThreat} from './threats';
import {joinLineups, type FollowedGame} from './followGame';
import {nextItemsOf, type NextItemFacts} from './nextItems';
import {
  LEAST_POSITION_SHARE,
  suggestHeroes,
  type LivePlayer,
  type SuggestedHero,
} from './suggestions';
import {timersOf} from './timers';

export interface DraftAdvice extends Omit<
  LiveDraft,
  'suggestions' | 'threats'
> {
  suggestions: SuggestedHero[];
  threats: EnemyThreat[];
}

interface LiveAdvice {
  draft: DraftAdvice;
  items: NextItemFacts[];
  timers: LiveTimer[];
}

const RECENT_GAMES = 20;

export function liveAdviceOf(
  game: FollowedGame,
  choices: LiveChoices,
  player: LivePlayer,
): LiveAdvice {
  const {heroId} = game;
  const position = choices.position ?? likelyPosition(heroId, player);
  const {allies, enemies, bans} = joinLineups(heroId, game, choices);
  const taken = new Set([...allies, ...enemies, ...bans]);
  const isPlaying = game.phase === 'in_game';
  const suggestions =
    heroId === null && !isPlaying
      ? suggestHeroes(position, enemies, taken, player)
      : [];
  const likelyHero = heroId ?? suggestions[0]?.heroId;
  const hasThreats = likelyHero && (!isPlaying || enemies.length > 0);
  return {
    draft: {
      heroId,
      position,
      choices,
      seen: {allies: game.allies, enemies: game.enemies, bans: game.bans},
      suggestions,
      threats: hasThreats
        ? threatsTo(likelyHero, position, enemies, taken)
        : [],
    },
    items: heroId === null ? [] : nextItemsOf(game, heroId, position, enemies),
    timers: isPlaying ? timersOf(game, choices.turbo) : [],
  };
}

/** Where the player has played most of late, among the positions that their hero is played in. */
function likelyPosition(heroId: number | null, {games}: LivePlayer): Position {
  const shares = heroId === null ? null : usualPositionsOf(heroId);
  const recent = games.slice(0, RECENT_GAMES);
  return (
    maxBy(
      POSITIONS.filter(each => !shares || shares[each] >= LEAST_POSITION_SHARE),
      each =>
        recent.filter(game => game.position === each).length +
        (shares?.[each] ?? 0),
    ) ?? 1
  );
}

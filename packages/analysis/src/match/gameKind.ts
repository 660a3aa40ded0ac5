import type {GameKind} from '@gma/contract';
import {isWalkover} from './sides';
import type {Match} from './types';

const ABILITY_DRAFT_MODE = 18;
/** Unknown (0), All Pick, the drafts, and their variants with fewer heroes. Any other mode has rules of its own. */
const STANDARD_MODES = [0, 1, 2, 3, 4, 5, 8, 12, 13, 14, 16, 17, 22];
const EVENT_LOBBY = 12;

/** The one place that says what kind of game a match was. The first kind that fits names it. */
export function gameKindOf(match: Match): GameKind {
  if (match.winner === null) {
    return 'unscored';
  }
  if (match.hasBots) {
    return 'bots';
  }
  if (isWalkover(match)) {
    return 'walkover';
  }
  if (match.lobbyType === EVENT_LOBBY) {
    return 'event';
  }
  if (match.queue === 'turbo') {
    return 'turbo';
  }
  if (match.gameMode === ABILITY_DRAFT_MODE) {
    return 'ability_draft';
  }
  return STANDARD_MODES.includes(match.gameMode) ? 'normal' : 'event';
}

/** Whether the game's figures and habits say anything about its players. Of Ability Draft, only the result counts. */
export function isOrdinary(kind: GameKind = 'normal'): boolean {
  return kind === 'normal' || kind === 'turbo';
}

/** The games whose figures may be averaged, and judged by a goal. */
export function ordinaryGames<Game extends {kind?: GameKind}>(
  games: readonly Game[],
): Game[] {
  return games.filter(({kind}) => isOrdinary(kind));
}

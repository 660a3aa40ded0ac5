import type {Urgency} from '../upstream';

/**
 * Whose share of the day's calls pays for a player's profile, history or game. Polls are the server's own doing
 * and are planned to fit the budget, so a player who has spent their share still gets their new games.
 */
export function chargedPlayer(
  accountId: number,
  urgency: Urgency,
): number | undefined {
  return urgency === 'poll' ? undefined : accountId;
}

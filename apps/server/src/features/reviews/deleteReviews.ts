import {eq} from 'drizzle-orm';
import {gamesBeingDeleted} from '../matches/hooks';
import {reviews} from './tables';

export const deleteReviews = gamesBeingDeleted.subscribe(
  async (_ctx, tx, {user}) => {
    await tx.delete(reviews).where(eq(reviews.userId, user.id));
  },
);

import {
  answerQuestion,
  startersOf,
  type ChatGame,
  type CoachAnswer,
} from '@gma/analysis';
import {
  FREE_QUESTIONS_PER_REVIEW,
  type ChatThread,
  type Plan,
} from '@gma/contract';
import {and, desc, eq, lt} from 'drizzle-orm';
import type {Context} from '../../core/context';
import type {Db} from '../../core/database';
import {ApiError, notFound, type Caller} from '../../core/http';
import {lockCaller} from '../auth/users';
import {isGame} from '../matches/queries';
import {prepareStudies} from '../matches/study';
import {games, matches} from '../matches/tables';
import {ownReview} from '../reviews/queries';
import {chatMessages} from './tables';

/** Declined questions are free, so a thread needs a bound of its own. */
const MESSAGES_KEPT = 400;

export async function threadOf(
  ctx: Context,
  {id: userId, plan}: Caller,
  reviewId: string,
): Promise<ChatThread> {
  const game = await gameOf(ctx, ctx.db, userId, reviewId);
  const rows = await ctx.db
    .select()
    .from(chatMessages)
    .where(eq(chatMessages.reviewId, reviewId))
    .orderBy(desc(chatMessages.sequence))
    .limit(MESSAGES_KEPT);
  return {
    messages: rows.reverse().map(({id, role, text, createdAt}) => ({
      id,
      reviewId,
      role,
      text,
      createdAt: createdAt.toISOString(),
    })),
    questionsLeft: await questionsLeft(ctx.db, plan, reviewId),
    starters: startersOf(game).filter(starter =>
      rows.every(row => row.text !== starter),
    ),
  };
}

/**
 * Stores the question with the engine's answer, before a word is sent. The user's lock keeps
 * the limit exact, and a lost connection or a crash leaves the answer in the thread.
 */
export function recordQuestion(
  ctx: Context,
  userId: string,
  reviewId: string,
  text: string,
): Promise<CoachAnswer & {id: string}> {
  return ctx.db.transaction(async tx => {
    const {plan} = await lockCaller(tx, userId);
    const game = await gameOf(ctx, tx, userId, reviewId);
    const left = await questionsLeft(tx, plan, reviewId);
    if (left === 0) {
      throw new ApiError(
        403,
        'question_limit',
        `You have asked the ${FREE_QUESTIONS_PER_REVIEW} free questions for this review.`,
      );
    }
    const inThread = eq(chatMessages.reviewId, reviewId);
    const newestFirst = await tx
      .select({sequence: chatMessages.sequence, subject: chatMessages.subject})
      .from(chatMessages)
      .where(inThread)
      .orderBy(desc(chatMessages.sequence))
      .limit(MESSAGES_KEPT);
    const answer = answerQuestion(game, text, newestFirst[0]?.subject ?? null);
    const id = crypto.randomUUID();
    const common = {reviewId, createdAt: ctx.clock.now()};
    await tx.insert(chatMessages).values([
      {...common, role: 'user', text},
      {
        ...common,
        id,
        role: 'coach',
        text: answer.text,
        subject: answer.subject,
        isCounted: answer.answered && left !== null,
      },
    ]);
    const oldestKept = newestFirst[MESSAGES_KEPT - 1];
    if (oldestKept) {
      await tx
        .delete(chatMessages)
        .where(
          and(
            inThread,
            lt(chatMessages.sequence, oldestKept.sequence),
            eq(chatMessages.isCounted, false),
          ),
        );
    }
    return {...answer, id};
  });
}

/** Keeps what the player was shown. An answer that broke off is given back. */
export async function keepWording(
  ctx: Context,
  id: string,
  text: string,
  isWhole: boolean,
): Promise<void> {
  await ctx.db
    .update(chatMessages)
    .set(isWhole ? {text} : {text, isCounted: false})
    .where(eq(chatMessages.id, id));
}

async function questionsLeft(
  db: Db,
  plan: Plan,
  reviewId: string,
): Promise<number | null> {
  if (plan !== 'free') {
    return null;
  }
  const asked = await db.$count(
    chatMessages,
    and(eq(chatMessages.reviewId, reviewId), eq(chatMessages.isCounted, true)),
  );
  return Math.max(0, FREE_QUESTIONS_PER_REVIEW - asked);
}

async function gameOf(
  ctx: Context,
  db: Db,
  userId: string,
  reviewId: string,
): Promise<ChatGame> {
  const {content, matchId} = await ownReview(db, userId, reviewId);
  if (!content) {
    throw new ApiError(
      409,
      'review_not_ready',
      'The coach can answer once this review is ready.',
    );
  }
  const [found] = await db
    .select({match: matches.data, player: games.player})
    .from(games)
    .innerJoin(matches, eq(matches.id, games.matchId))
    .where(isGame(userId, matchId));
  if (!found) {
    throw notFound('match');
  }
  const study = await prepareStudies(ctx, db, [found.match]);
  return {study: study(found.match), player: found.player, review: content};
}

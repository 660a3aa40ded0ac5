import {
  answerQuestion,
  followUpsOf,
  startersOf,
  type ChatGame,
  type CoachAnswer,
} from '@gma/chat';
import {
  FREE_QUESTIONS_PER_REVIEW,
  type ChatThread,
  type Plan,
  type ReviewContent,
} from '@gma/contract';
import {and, count, desc, eq, lt, not, sql} from 'drizzle-orm';
import {perServer, type Context} from '../../core/context';
import type {Tx} from '../../core/database';
import {ApiError, notFound, type Caller} from '../../core/http';
import {lockCaller} from '../auth/userLocks';
import {isGame} from '../matches/queries';
import {STORED_MATCH} from '../matches/storedMatch';
import {games, matches} from '../matches/tables';
import {ownStudy} from '../recordings/queries';
import {ownReview, readReview} from '../reviews/queries';
import type {ReviewRow} from '../reviews/tables';
import {chatMessages} from './tables';

/** Declined questions are free, so a thread needs a bound of its own. */
const MESSAGES_KEPT = 400;

const IS_COUNTED = eq(chatMessages.isCounted, true);

const threadQueries = perServer(({db}) => {
  const {id, reviewId, role, text, createdAt, sequence, subject} = chatMessages;
  const inThread = eq(reviewId, sql.placeholder('reviewId'));
  return {
    spent: db
      .select({questions: count()})
      .from(chatMessages)
      .where(and(inThread, IS_COUNTED))
      .prepare('chat_spent'),
    newestFirst: db
      .select({id, reviewId, role, text, createdAt, subject})
      .from(chatMessages)
      .where(inThread)
      .orderBy(desc(sequence))
      .limit(MESSAGES_KEPT)
      .prepare('chat_messages'),
  };
});

export async function threadOf(
  ctx: Context,
  {id: userId, plan}: Caller,
  reviewId: string,
): Promise<ChatThread> {
  const queries = threadQueries(ctx);
  const review = await readReview(ctx, userId, reviewId);
  const starters = startersOf(readyContent(review));
  const [spent] = await queries.spent.execute({reviewId});
  const rows = await queries.newestFirst.execute({reviewId});
  const isUnasked = (text: string): boolean =>
    rows.every(row => row.text !== text);
  return {
    messages: rows.toReversed().map(({subject: _, ...row}) => ({
      ...row,
      createdAt: row.createdAt.toISOString(),
    })),
    questionsLeft: questionsLeft(plan, spent?.questions ?? 0),
    starters: starters.filter(isUnasked),
    followUps: followUpsOf(rows[0]?.subject ?? null),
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
    const inThread = eq(chatMessages.reviewId, reviewId);
    const left = questionsLeft(
      plan,
      await tx.$count(chatMessages, and(inThread, IS_COUNTED)),
    );
    if (left === 0) {
      throw new ApiError(
        403,
        'question_limit',
        `You have asked the ${FREE_QUESTIONS_PER_REVIEW} free questions for this review.`,
      );
    }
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
            not(IS_COUNTED),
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

function questionsLeft(plan: Plan, spent: number): number | null {
  return plan === 'free'
    ? Math.max(0, FREE_QUESTIONS_PER_REVIEW - spent)
    : null;
}

function readyContent({content}: Pick<ReviewRow, 'content'>): ReviewContent {
  if (!content) {
    throw new ApiError(
      409,
      'review_not_ready',
      'The coach can answer once this review is ready.',
    );
  }
  return content;
}

async function gameOf(
  ctx: Context,
  tx: Tx,
  userId: string,
  reviewId: string,
): Promise<ChatGame> {
  const row = await ownReview(ctx, tx, userId, reviewId);
  const review = readyContent(row);
  const [found] = await tx
    .select({match: STORED_MATCH, player: games.player})
    .from(games)
    .innerJoin(matches, eq(matches.id, games.matchId))
    .where(isGame(userId, row.matchId));
  if (!found) {
    throw notFound('match');
  }
  const study = await ownStudy(ctx, tx, userId, found);
  return {study, player: found.player, review};
}

import {z} from 'zod';
import {Timestamp} from './common';

export const FREE_QUESTIONS_PER_REVIEW = 5;
export const MAX_QUESTION_LENGTH = 500;
export const MAX_MESSAGE_LENGTH = 4000;

/** Control characters become spaces. */
export const QuestionText = z
  .string()
  .overwrite(text => text.replace(/(?!\n)\p{Cc}/gu, ' ').trim())
  .min(1, 'a question cannot be empty')
  .max(
    MAX_QUESTION_LENGTH,
    `a question can have at most ${MAX_QUESTION_LENGTH} characters`,
  );

/** Body of `POST /reviews/:id/chat`, whose reply is the answer as chunked plain text. */
export const ChatQuestion = z.object({text: QuestionText});

export const ChatMessage = z.object({
  id: z.uuid(),
  reviewId: z.uuid(),
  role: z.enum(['user', 'coach']),
  text: z.string().max(MAX_MESSAGE_LENGTH),
  createdAt: Timestamp,
});
export type ChatMessage = z.infer<typeof ChatMessage>;

/** Reply of `GET /reviews/:id/chat`. */
export const ChatThread = z.object({
  /** Oldest first. */
  messages: z.array(ChatMessage),
  /** Null for a subscriber, who has no limit. */
  questionsLeft: z.int().nullable(),
  /** Questions drawn from this review, and not yet asked. */
  starters: z.array(z.string()),
  /** To tap after the newest answer: two that follow it, or up to three readings of a question that was not understood. */
  followUps: z.array(z.string()).default([]),
});
export type ChatThread = z.infer<typeof ChatThread>;

import {z} from 'zod';

export const ErrorReply = z.object({
  error: z.object({code: z.string(), message: z.string()}),
});
export type ErrorReply = z.infer<typeof ErrorReply>;

export const Timestamp = z.iso.datetime();
export const Rate = z.number().min(0).max(1);

/** Whether a figure is to the player's credit. The backend knows each metric's good direction. */
export const Tone = z.enum(['good', 'neutral', 'bad']);
export type Tone = z.infer<typeof Tone>;

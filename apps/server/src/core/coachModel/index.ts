import {EventSourceParserStream} from 'eventsource-parser/stream';
import {z} from 'zod';
import {HttpUrl, readSettings, type Env} from '../config';

export interface PromptPart {
  role: 'system' | 'user';
  content: string;
}

/** Yields the reply piece by piece, and throws unless it came whole. */
export type CoachModel = (
  prompt: PromptPart[],
  signal: AbortSignal,
) => AsyncIterable<string>;

const Settings = z.object({
  COACH_MODEL_URL: HttpUrl.optional(),
  COACH_MODEL_NAME: z.string().optional(),
  COACH_MODEL_KEY: z.string().optional(),
});

const Delta = z.object({
  choices: z.array(
    z.object({
      delta: z.object({content: z.string().nullish()}).optional(),
      finish_reason: z.string().nullish(),
    }),
  ),
});

const MAX_TOKENS = 400;
/** One event holds a few words. The caller limits the length of the whole reply. */
const MAX_EVENT_LENGTH = 64 * 1024;
/** Well inside the app's own patience, so that the engine can still answer. */
const SILENCE_MS = 10_000;

/** The operator's OpenAI-style server, or null where none is set. */
export function coachModelOf(env: Env): CoachModel | null {
  const {
    COACH_MODEL_URL: base,
    COACH_MODEL_NAME: model = 'default',
    COACH_MODEL_KEY: key,
  } = readSettings(Settings, env);
  if (base === undefined) {
    return null;
  }
  const url = `${base}${new URL(base).pathname === '/' ? '/v1' : ''}/chat/completions`;
  return async function* (messages, signal) {
    const giveUp = new AbortController();
    const silence = setTimeout(
      () => giveUp.abort(new Error('The model fell silent')),
      SILENCE_MS,
    );
    try {
      const response = await fetch(url, {
        method: 'POST',
        redirect: 'error',
        signal: AbortSignal.any([signal, giveUp.signal]),
        headers: {
          'content-type': 'application/json',
          ...(key && {authorization: `Bearer ${key}`}),
        },
        body: JSON.stringify({
          model,
          messages,
          stream: true,
          temperature: 0.2,
          max_tokens: MAX_TOKENS,
        }),
      });
      if (!response.ok || !response.body) {
        throw new Error(`The model answered HTTP ${response.status}`);
      }
      const events = response.body
        .pipeThrough(new TextDecoderStream())
        .pipeThrough(
          new EventSourceParserStream({maxBufferSize: MAX_EVENT_LENGTH}),
        );
      for await (const {data} of events) {
        if (data === '[DONE]') {
          return;
        }
        const [choice] = Delta.parse(JSON.parse(data)).choices;
        if (choice?.delta?.content) {
          silence.refresh();
          yield choice.delta.content;
        }
        if (choice?.finish_reason === 'stop') {
          return;
        }
        if (choice?.finish_reason) {
          break;
        }
      }
      throw new Error('The model stopped before the end of its reply');
    } finally {
      clearTimeout(silence);
      giveUp.abort();
    }
  };
}

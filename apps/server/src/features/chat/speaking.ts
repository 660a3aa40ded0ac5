import type {CoachAnswer} from '@gma/chat';
import {MAX_MESSAGE_LENGTH} from '@gma/contract';
import {coachModelOf} from '../../core/coachModel';
import {perServer, type Context} from '../../core/context';
import {checkedWords} from './checkedWords';
import {promptFor} from './prompt';
import {keepWording} from './thread';

const CORRECTION = '…\n\nLet me start again, from the match itself. ';

export const chatSettings = perServer(ctx => ({
  model: coachModelOf(ctx.config.env),
}));

/** The answer in pieces: in the model's words where there is one and it keeps to the facts, else in the engine's. */
export async function* spoken(
  ctx: Context,
  question: string,
  answer: CoachAnswer & {id: string},
): AsyncGenerator<string> {
  const {model} = chatSettings(ctx);
  const facts = answer.text;
  if (model && answer.answered) {
    const room = MAX_MESSAGE_LENGTH - CORRECTION.length - facts.length;
    let shown = '';
    try {
      for await (const words of checkedWords(
        model(promptFor(question, facts), ctx.closing),
        facts,
        room,
      )) {
        shown += words;
        yield words;
      }
      await keepWording(ctx, answer.id, shown, true);
      return;
    } catch (err) {
      ctx.log.warn({err}, 'The coach model failed, so the engine answers');
    }
    if (shown !== '') {
      await keepWording(ctx, answer.id, shown + CORRECTION + facts, false);
      yield CORRECTION;
    }
  }
  yield* facts.split(/(?<=[.?] )/);
}

import type {PlayerView} from '@gma/analysis';
import type {Span} from '@gma/wording';
import type {Context} from './query';
import {questionsIn} from './reading/message';

/** What the thread remembers after an answer. Plain JSON. */
export interface Subject {
  /** The last question that was answered. Null before there is one. */
  context: Context | null;
  /** Its text, since the same words deserve the same answer. */
  asked: string;
  /** Questions to tap: readings of a question that was not understood, or else what to ask next. */
  followUps: string[];
}

/** As release 0.2.0 stored it. */
interface FirstSubject {
  /** The question's words, with `hero` for each player named. */
  wording: string;
  players: number[];
  items: string[];
  span: Span | null;
  mentioned?: Context['focus'];
}

export type StoredSubject = Subject | FirstSubject;

export function followUpsOf(subject: StoredSubject | null): string[] {
  return subject && 'followUps' in subject ? subject.followUps : [];
}

export function contextOf(
  subject: StoredSubject | null,
  view: PlayerView,
): Context | null {
  if (!subject || 'context' in subject) {
    return subject?.context ?? null;
  }
  const {wording, players, items, span, mentioned = {}} = subject;
  const [query] = questionsIn(wording, view).at(-1)?.queries(null) ?? [];
  const heroes = players.filter(player => player !== view.player);
  return query
    ? {
        query: {
          ...query,
          heroes,
          who:
            heroes.length > 0 && !query.terms.includes('me')
              ? 'hero'
              : query.who,
          items,
          span,
        },
        focus: mentioned,
      }
    : null;
}

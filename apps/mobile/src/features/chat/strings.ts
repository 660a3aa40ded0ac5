import {registerStrings} from '@core/i18n';

const strings = {
  title: 'Coach Chat',
  open: 'Ask the coach',
  empty: {
    title: 'Ask about this game',
    hint: 'A death, a fight, an item, any hero or any minute. Answers come from the match itself.',
  },
  question: 'Your question',
  placeholder: 'Ask about this game',
  send: 'Send',
  thinking: 'The coach is answering',
  left_zero: 'No free questions left for this review',
  left_one: '{{count}} free question left for this review',
  left_other: '{{count}} free questions left for this review',
  length: '{{length}}/{{max}}',
  offline: 'Chat needs a connection',
} as const;

declare module '@core/i18n' {
  interface Namespaces {
    chat: typeof strings;
  }
}
export const CHAT = registerStrings('chat', strings);

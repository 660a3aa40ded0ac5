import {heroName, itemName} from '@gma/analysis';
import {clock} from '../format';

const QUESTIONS = {
  whyLost: 'Why did we lose?',
  whyWon: 'Why did we win?',
  performance: 'How did I do?',
  fault: 'Was it my fault?',
  mistake: 'What was my biggest mistake?',
  habit: 'What should I work on?',
  strengths: 'What did I do well?',
  deaths: 'Why did I die?',
  killers: 'Who killed me most?',
  damageTaken: 'What hurt me most?',
  fights: 'How did the fights go?',
  lane: 'How did my lane go?',
  build: 'How was my build?',
  buy: 'What should I have bought?',
  farm: 'How was my farm?',
  participation: 'How was my kill participation?',
  wards: 'Did I ward enough?',
  objectives: 'Did we take enough objectives?',
  draft: 'Were we outdrafted?',
  ownHero: 'How should I play my hero?',
};

/** A question that the player can tap. The coach must be able to read each one back. */
export type Suggestion =
  | {kind: keyof typeof QUESTIONS}
  | {kind: 'moment'; timeSec: number}
  | {kind: 'hero' | 'against'; heroId: number}
  | {kind: 'item'; item: string};

export function saySuggestion(suggestion: Suggestion): string {
  switch (suggestion.kind) {
    case 'moment':
      return `What happened at ${clock(Math.max(0, suggestion.timeSec))}?`;
    case 'hero':
      return `How did ${heroName(suggestion.heroId)} do?`;
    case 'against':
      return `How do I play against ${heroName(suggestion.heroId)}?`;
    case 'item':
      return `Did I need ${itemName(suggestion.item)}?`;
    default:
      return QUESTIONS[suggestion.kind];
  }
}

import type {Outcome} from '@gma/contract';
import type {Accent} from '@shared/constants';

export const OUTCOME_ACCENTS: Record<Outcome, Accent> = {
  won: 'good',
  even: 'neutral',
  lost: 'bad',
};

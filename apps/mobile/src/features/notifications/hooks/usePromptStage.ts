import {z} from 'zod';
import {useStoredState} from '@core/storage';

const Stage = z.enum(['early', 'due', 'answered']);
type Stage = z.infer<typeof Stage>;

/** The permission is explained once, from the first pending review on, when its use is plain. */
export function usePromptStage(): [Stage | undefined, (stage: Stage) => void] {
  return useStoredState('pushPrompt', Stage, 'early');
}

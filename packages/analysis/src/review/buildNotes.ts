import type {ReviewContent} from '@gma/contract';
import type {PlayerView} from '../study/playerView';

export function buildNotesOf(
  _view: PlayerView,
): Pick<ReviewContent, 'buildChecks' | 'buildNotes'> {
  return {buildChecks: [], buildNotes: 'Builds are not checked yet.'};
}

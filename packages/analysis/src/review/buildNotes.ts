import type {ReviewContent} from '@gma/contract';
import {buildChecksOf, sayBuild} from '../builds';
import type {PlayerView} from '../study/playerView';

export function buildNotesOf({
  facts,
  player,
}: PlayerView): Pick<ReviewContent, 'buildChecks' | 'buildNotes'> {
  const buildChecks = buildChecksOf(facts, player).map(finding => ({
    kind: finding.kind,
    tone: finding.tone,
    text: sayBuild(finding),
  }));
  return {
    buildChecks,
    buildNotes:
      buildChecks.map(check => check.text).join(' ') ||
      'This match shows too little of your items and skills to judge the build.',
  };
}

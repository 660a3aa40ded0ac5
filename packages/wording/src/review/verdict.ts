import type {GameShape, Performance, Verdict} from '@gma/analysis';
import {chance, clock, counted, sentences} from '../format';

const PERFORMANCES: Record<Performance, string> = {
  far_above: 'far above',
  above: 'above',
  level: 'level with',
  below: 'below',
  far_below: 'well below',
};

/** How the game went and how the player did, in one line. */
export function sayVerdict(verdict: Verdict): string {
  return sentences(
    sayHowItWent(verdict),
    verdict.kind === 'judged' &&
      verdict.performance !== null &&
      `Your numbers were ${PERFORMANCES[verdict.performance]} your peers'.`,
  );
}

export function sayHowItWent(verdict: Verdict): string {
  const game = verdict.result ?? 'game with no result';
  switch (verdict.kind) {
    case 'walkover':
      return `A ${game} by walkover. It counts in none of your stats.`;
    case 'abandoned':
      return `A ${game}, ${verdict.isMarked ? 'marked by an abandon' : 'in which not all ten played'}.`;
    case 'too_little_play':
      return `A ${game}, with too little play to judge.`;
    case 'judged':
      return verdict.shape
        ? sayShape(verdict.shape, verdict.result === 'win')
        : sayScore(verdict, game);
  }
}

function sayScore(
  {score, result}: Extract<Verdict, {kind: 'judged'}>,
  game: string,
): string {
  if (!score) {
    return `A ${game}.`;
  }
  const kills = `${counted(score.own, 'kill')} to ${score.enemy}`;
  const length = counted(score.durationSec / 60, 'minute');
  switch (score.kind) {
    case 'one_sided':
      return `A one-sided ${game}: ${kills} in ${length}.`;
    case 'close':
      return `A ${game} with little between the teams in kills: ${score.own} to ${score.enemy} in ${length}.`;
    case 'against_the_score':
      return `A ${game} with ${result === 'win' ? 'fewer' : 'more'} kills than they had: ${score.own} to ${score.enemy} in ${length}.`;
    case 'clear':
      return `A ${game}: ${kills} in ${length}.`;
  }
}

function sayShape(shape: GameShape, won: boolean): string {
  switch (shape.kind) {
    case 'comeback':
      return `A comeback from ${chance(shape.lowest)}.`;
    case 'thrown':
      return `A loss after being ${chance(shape.highest)} to win.`;
    case 'one_sided':
      return `A one-sided ${won ? 'win' : 'loss'}, settled by ${clock(shape.settledSec)}.`;
    case 'close':
      return won
        ? 'A hard-fought win.'
        : 'A loss that could have gone either way.';
    case 'steady_win':
      return 'A steady win.';
    case 'always_behind':
      return 'A loss played from behind.';
    case 'fell_behind':
      return `A loss that was still even at ${clock(shape.lastEvenSec)}.`;
  }
}

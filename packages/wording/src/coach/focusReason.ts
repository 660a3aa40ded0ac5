import {
  habitByKind,
  roundTo,
  type FocusPlan,
  type FocusReason,
} from '@gma/analysis';
import {counted, sentences} from '../format';
import {isRecorded, sayAgainstPeers, sayPeersOf} from '../habits/figures';
import {inTurn} from './drills';
import {sayBesidePeers, sayFocusCause} from './focusCause';

/** `core games`, `Turbo support games`. */
export function sayScope({kind, turbo, role}: FocusPlan): string {
  return [isRecorded(kind) && 'recorded', turbo && 'Turbo', role, 'games']
    .filter(Boolean)
    .join(' ');
}

/** Its first week says why it was chosen, and later ones where it stands. */
export function sayFocusReason(plan: FocusPlan): string {
  const {kind, why} = plan;
  if (typeof why === 'string') {
    return why;
  }
  const mondays = plan.drill?.mondays ?? 0;
  switch (why.kind) {
    case 'firstReading':
      return `A first reading from ${counted(why.games, 'game')}, to be checked on Monday. ${sayAgainstPeers(kind, why)}`;
    case 'weakness':
      return sayWeakness(plan, why, mondays);
    case 'closing':
    case 'narrow': {
      const standing = `over your last ${why.games} ${sayScope(plan)} you average ${sayBesidePeers(kind, why)}`;
      const lead = why.own - why.peers;
      const isLevel =
        habitByKind(kind).shape === 'count' ? lead <= 0 : lead >= 0;
      return inTurn(
        isLevel
          ? [
              `You are level with ${sayPeersOf(kind)} or better: ${standing}. Hold that.`,
              `The gap has closed: ${standing}. This week is for making that last.`,
            ]
          : why.kind === 'closing'
            ? [
                `You are nearer than when this focus began: ${standing}. It stays for another week.`,
                `The gap is smaller than at the start: ${standing}. This week is for closing it.`,
              ]
            : [
                `It costs you little, but is not settled: ${standing}.`,
                `It is too soon to call this settled: ${standing}. More games will show how much it costs you.`,
              ],
        mondays,
      );
    }
    default:
      return sayWithoutWeakness(plan, why, mondays);
  }
}

function sayWeakness(
  plan: FocusPlan,
  why: Extract<FocusReason, {kind: 'weakness'}>,
  mondays: number,
): string {
  const {kind} = plan;
  const games = `your last ${why.gamesMeasured} ${sayScope(plan)}`;
  const cost = `about ${Math.max(0.1, roundTo(why.costPerGame, 1))}% off your chance to win each game`;
  if (mondays === 0 || !why.averages) {
    return sentences(
      `${isRecorded(kind) ? 'It showed' : 'You were clearly behind your peers'} in ${why.gamesAffected} of ${games}, which takes ${cost}.`,
      mondays === 0 &&
        (plan.drill?.given.length ?? 0) > 1 &&
        'It was your focus before, so its drills go on from where you stopped.',
      isRecorded(kind) &&
        'Only recordings show it, so you are compared with the better half of your own.',
    );
  }
  const average = sayBesidePeers(kind, why.averages);
  return inTurn(
    [
      `There is more to gain here: it showed in ${why.gamesAffected} of ${games}.`,
      `Over ${games} you average ${average}, so there is ground to make up.`,
      `It still takes ${cost}, going by ${games}.`,
      `The gap is still open, at ${average} over ${games}.`,
    ],
    mondays,
  );
}

function sayWithoutWeakness(
  plan: FocusPlan,
  why: Extract<
    FocusReason,
    {kind: 'smallGap' | 'strength' | 'noClearWeakness'}
  >,
  mondays: number,
): string {
  const peers = sayPeersOf(plan.kind);
  if (mondays > 0 && why.averages) {
    const average = sayBesidePeers(plan.kind, why.averages);
    return inTurn(
      [
        `Keep building on this: your recent ${sayScope(plan)} average ${average}.`,
        `You stand at ${average}, and the target asks for a little better.`,
      ],
      mondays,
    );
  }
  if (why.kind === 'smallGap') {
    return `It costs little, but it is the surest gap to ${peers} that a week of your ${sayScope(plan)} can grade.`;
  }
  const opening = why.hasPatterns
    ? `When this was set, no pattern showed often enough in your ${sayScope(plan)} to grade a week on`
    : `No weakness stands out in your recent ${sayScope(plan)}`;
  const aim =
    why.kind === 'strength'
      ? `this week builds on a strength: you are already ahead of ${peers} here`
      : 'the aim is to get a little better at this';
  return `${opening}, so ${aim}.`;
}

/** Nothing for a strength or a closed gap, which has no fault to trace. */
export function sayCauseOf({
  kind,
  why,
  cause,
  drill,
}: FocusPlan): string | null {
  const isGap =
    typeof why === 'string' ||
    ['firstReading', 'weakness', 'smallGap'].includes(why.kind);
  return cause && isGap
    ? sayFocusCause(kind, cause, drill?.mondays ?? 0)
    : null;
}

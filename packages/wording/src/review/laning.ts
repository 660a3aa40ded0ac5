import type {
  LaneFigure,
  LaneResult,
  LaningFacts,
  Viewpoint,
} from '@gma/analysis';
import type {ReviewContent} from '@gma/contract';
import {capitalised, listed, OUTCOME_VERBS, sentences, whole} from '../format';
import {heroAt} from '../names';

const LABELS: Record<LaneFigure['metric'], string> = {
  lastHitsAt10: 'last hits',
  deniesAt10: 'denies',
  goldAt10: 'gold earned',
  xpAt10: 'XP',
  deathsAt10: 'deaths',
};

export function sayLaning(
  laning: LaningFacts | null,
  you: Viewpoint,
): Pick<ReviewContent, 'lane' | 'laneNotes'> {
  if (!laning?.figures.length) {
    return {
      lane: null,
      laneNotes: laning
        ? 'The replay has no figures at 10:00, so laning is not judged.'
        : 'The scoreboard does not show how the lanes went.',
    };
  }
  const {result, figures, hadAbandon} = laning;
  const summary = sentences(
    result
      ? sayLaneResult(result, you)
      : 'You had no fixed lane opponent, so the lane has no result.',
    hadAbandon && 'An abandon may have decided it.',
  );
  const shown = figures.map(
    ({metric, value, usual}) =>
      `${LABELS[metric]} ${whole(value)} (usual ${usual < 10 ? usual : whole(usual)})`,
  );
  return {
    lane: {
      outcome: result?.outcome ?? null,
      summary,
      figures: figures.map(({metric, value, usual, tone}) => ({
        label: capitalised(LABELS[metric]),
        value,
        benchmark: usual,
        tone,
      })),
    },
    laneNotes: `${summary} Your figures at 10:00: ${shown.join(', ')}.`,
  };
}

/** `subject` names the player, where that is not the reader. */
export function sayLaneResult(
  {lane, partners, opponents, compares, goldLead, xpLead, outcome}: LaneResult,
  you: Viewpoint,
  subject = 'You',
): string {
  const names = (players: number[]): string[] =>
    players.map(player => heroAt(you, player));
  const side = (lead: number): string => (lead < 0 ? 'behind' : 'ahead');
  const [gold, xp] = [
    `${whole(Math.abs(goldLead))} gold`,
    `${whole(Math.abs(xpLead))} XP`,
  ];
  const margin =
    side(goldLead) === side(xpLead)
      ? `${gold} and ${xp} ${side(goldLead)}`
      : `${gold} ${side(goldLead)} and ${xp} ${side(xpLead)}`;
  return `${listed([subject, ...names(partners)])} ${OUTCOME_VERBS[outcome]} ${lane === 'middle' ? 'mid' : `the ${lane} lane`} against ${listed(names(opponents))}: ${margin} at 10:00${compares === 'cores' ? ", comparing each side's richest hero" : ''}.`;
}

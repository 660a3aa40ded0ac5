import type {LaneReport, ReviewContent, Tone} from '@gma/contract';
import {capitalised, listed, OUTCOME_VERBS, sentences, whole} from '../format';
import {roundTo} from '../numbers';
import {METRICS, NOTABLE_Z, type MetricName} from '../peers';
import {LANING_ENDS_SEC, type LaneResult} from '../study/lanes';
import {heroOf, type PlayerView} from '../study/playerView';

const FIGURES: {metric: MetricName; label: string; coresOnly: boolean}[] = [
  {metric: 'lastHitsAt10', label: 'last hits', coresOnly: true},
  {metric: 'deniesAt10', label: 'denies', coresOnly: false},
  {metric: 'goldAt10', label: 'gold earned', coresOnly: false},
  {metric: 'xpAt10', label: 'XP', coresOnly: false},
  {metric: 'deathsAt10', label: 'deaths', coresOnly: false},
];

export function laneNotesOf(
  view: PlayerView,
): Pick<ReviewContent, 'lane' | 'laneNotes'> {
  if (!view.replay) {
    return {
      lane: null,
      laneNotes: 'The scoreboard does not show how the lanes went.',
    };
  }
  const figures = FIGURES.flatMap(
    ({metric, label, coresOnly}): LaneReport['figures'] => {
      const standing = view.standings[metric];
      if (!standing) {
        return [];
      }
      const judged = !(coresOnly && view.support);
      const z = METRICS[metric].higherIsBetter ? standing.z : -standing.z;
      const tone: Tone =
        !judged || Math.abs(z) < NOTABLE_Z ? 'neutral' : z > 0 ? 'good' : 'bad';
      return [
        {
          label: capitalised(label),
          value: standing.value,
          benchmark: roundTo(
            standing.expected,
            metric === 'deathsAt10' ? 1 : 0,
          ),
          tone,
        },
      ];
    },
  );
  if (figures.length === 0) {
    return {
      lane: null,
      laneNotes: 'The replay has no figures at 10:00, so laning is not judged.',
    };
  }
  const summary = sentences(
    view.lane
      ? laneInWords(view.lane, view)
      : 'You had no fixed lane opponent, so the lane has no result.',
    view.replay.judgedUntilSec < LANING_ENDS_SEC &&
      'An abandon may have decided it.',
  );
  const shown = figures.map(
    ({label, value, benchmark}) =>
      `${label === 'XP' ? label : label.toLowerCase()} ${whole(value)} (usual ${benchmark !== null && benchmark < 10 ? benchmark : whole(benchmark ?? 0)})`,
  );
  return {
    lane: {outcome: view.lane?.outcome ?? null, summary, figures},
    laneNotes: `${summary} Your figures at 10:00: ${shown.join(', ')}.`,
  };
}

export function laneInWords(
  {lane, partners, opponents, compares, goldLead, xpLead, outcome}: LaneResult,
  view: PlayerView,
): string {
  const names = (players: number[]): string[] =>
    players.map(player => heroOf(view, player));
  const side = (lead: number): string => (lead < 0 ? 'behind' : 'ahead');
  const [gold, xp] = [
    `${whole(Math.abs(goldLead))} gold`,
    `${whole(Math.abs(xpLead))} XP`,
  ];
  const margin =
    side(goldLead) === side(xpLead)
      ? `${gold} and ${xp} ${side(goldLead)}`
      : `${gold} ${side(goldLead)} and ${xp} ${side(xpLead)}`;
  return `${listed(['You', ...names(partners)])} ${OUTCOME_VERBS[outcome]} ${lane === 'middle' ? 'mid' : `the ${lane} lane`} against ${listed(names(opponents))}: ${margin} at 10:00${compares === 'cores' ? ", comparing each side's richest hero" : ''}.`;
}

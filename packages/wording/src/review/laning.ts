import type {
  HabitKind,
  LaneFigure,
  LaneResult,
  Opponent,
  ReviewFacts,
  Viewpoint,
} from '@gma/analysis';
import type {ReviewContent} from '@gma/contract';
import {
  capitalised,
  listed,
  OUTCOME_VERBS,
  sentences,
  times,
  whole,
} from '../format';
import {against} from '../findings/advice/heroLines';
import {sayHeroLinesInGame} from '../heroes';
import {heroAt} from '../names';
import {sayLikelyLane} from './scoreboardPlay';

const LABELS: Record<LaneFigure['metric'], string> = {
  lastHitsAt10: 'last hits',
  deniesAt10: 'denies',
  goldAt10: 'gold earned',
  xpAt10: 'XP',
  deathsAt10: 'deaths',
};

const SINGULARS: Partial<typeof LABELS> = {
  lastHitsAt10: 'last hit',
  deniesAt10: 'deny',
};

/** The figures that are told beside the result. The rest are in the lane's table. */
const FIGURES_TOLD = 2;
const LANE_DRILLS: readonly HabitKind[] = [
  'risky_laning',
  'lane_last_hits',
  'few_denies',
];

export function sayLaning({
  laning,
  mistakes,
  topKiller,
  habits,
  story: {explanation, scoreboardPlay},
  you,
}: ReviewFacts): Pick<ReviewContent, 'lane' | 'laneNotes'> {
  if (explanation.kind === 'walkover') {
    return {lane: null, laneNotes: 'No lane was played.'};
  }
  const inDrill = lanerInDrill(habits);
  if (!laning?.figures.length) {
    return {
      lane: null,
      laneNotes: laning
        ? 'The replay has no figures at 10:00, so laning is not judged.'
        : sayLikelyLane(scoreboardPlay, inDrill, you),
    };
  }
  const {result, figures, threat, hadAbandon} = laning;
  const summary = sentences(
    result
      ? sayLaneResult(result, you)
      : 'You had no fixed lane opponent, so the lane has no result.',
    hadAbandon && 'An abandon may have decided it.',
  );
  // The habit, a lane death to this hero, or the top killer already carries the line.
  const isAdvised =
    inDrill === threat?.player ||
    (topKiller?.mostlyInLane && topKiller.killer.player === threat?.player) ||
    mistakes.some(
      ({finding, matchup}) =>
        finding.kind === 'death_in_lane' &&
        matchup?.killer &&
        matchup.killer.player === threat?.player &&
        against(matchup.killer, matchup.own, 'lane').length > 0,
    );
  const advice = threat && !isAdvised && sayThreat(threat, you);
  return {
    lane: {
      outcome: result?.outcome ?? null,
      summary: sentences(summary, advice),
      figures: figures.map(({metric, value, usual, tone}) => ({
        label: capitalised(LABELS[metric]),
        value,
        benchmark: usual,
        tone,
      })),
    },
    laneNotes: sentences(summary, sayFigures(figures, you), advice),
  };
}

/** The opponent whose lane line is part of the habit's drill. */
function lanerInDrill({chosen}: ReviewFacts['habits']): number | null {
  return 'heroes' in chosen && LANE_DRILLS.includes(chosen.kind)
    ? (chosen.heroes.other?.player ?? null)
    : null;
}

function laneAdviceOn({hero}: Opponent): string | null {
  return sayHeroLinesInGame(hero, ['against', 'lane'])[0]?.text ?? null;
}

function sayThreat(threat: Opponent & {kills: number}, you: Viewpoint): string {
  const hero = heroAt(you, threat.player);
  const advice = laneAdviceOn(threat);
  return threat.kills > 0
    ? sentences(`${hero} killed you ${times(threat.kills)} in lane.`, advice)
    : sentences(advice && `Against ${hero}: ${advice}`);
}

/** A core's last hits, and whatever else was far from usual. A support's denies and the deaths, which the threat has, go unsaid. */
function sayFigures(
  figures: readonly LaneFigure[],
  {support}: Viewpoint,
): string | false {
  const told = figures
    .filter(({metric, tone}) =>
      metric === 'lastHitsAt10'
        ? !support
        : tone !== 'neutral' &&
          metric !== 'deathsAt10' &&
          !(support && metric === 'deniesAt10'),
    )
    .slice(0, FIGURES_TOLD)
    .map(
      ({metric, value, usual}) =>
        `${whole(value)} ${(value === 1 && SINGULARS[metric]) || LABELS[metric]}${usual === null ? '' : ` (usual ${whole(usual)})`}`,
    );
  return told.length > 0 && `You had ${listed(told)}.`;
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

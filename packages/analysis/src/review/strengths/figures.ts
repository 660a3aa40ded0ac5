import {METRICS, NOTABLE_Z, type MetricName} from '../../peers';
import {hasPlayed, type PlayerView} from '../../study/playerView';
import {PRAISED_FIGURES, type PraisedMetric} from './praisedFigures';

/** A figure of the whole game, against the player's peers. */
export interface FigureStrength {
  kind: 'figure';
  metric: PraisedMetric;
  value: number;
  usual: number;
  /** Only `notable` is praise. */
  grade: 'notable' | 'ahead' | 'level' | 'behind' | 'unjudged';
}

/** In standard deviations: down to here, a figure is level with the peers'. */
const LEVEL_Z = -0.3;
const LOBBY_TRUST = 0.65;
/** One freak figure must not hide the others. */
const MAX_Z = 2.5;

/**
 * The player's best figures against their peers, up to `most`. If fewer than `least` deserve praise,
 * the next best are added, with a lesser grade. The `excluded` figures are left out,
 * and those like them are used only to make up `least`.
 */
export function bestFigures(
  view: PlayerView,
  least: number,
  most: number,
  excluded: (MetricName | undefined)[],
): FigureStrength[] {
  const excludedThemes = PRAISED_FIGURES.filter(figure =>
    excluded.includes(figure.metric),
  ).map(figure => figure.theme);
  const played = hasPlayed(view);
  const ranked = PRAISED_FIGURES.map(figure => {
    const standing = view.standings[figure.metric];
    const weight = figure.weight[view.support ? 1 : 0];
    if (!standing || weight === 0 || excluded.includes(figure.metric)) {
      return null;
    }
    const z = METRICS[figure.metric].higherIsBetter ? standing.z : -standing.z;
    // Nine other players are a less certain benchmark than a table, so praise needs a wider margin there.
    const sure = standing.basis === 'lobby' && z > 0 ? z * LOBBY_TRUST : z;
    const counts = played && standing.value >= figure.least;
    return {
      figure,
      standing,
      isNewTheme: !excludedThemes.includes(figure.theme),
      z: counts ? sure : Math.min(z, LEVEL_Z),
      rank: counts ? (z > 0 ? Math.min(z, MAX_Z) * weight : z / weight) : -100,
    };
  })
    .filter(entry => entry !== null)
    .sort(
      (a, b) =>
        Number(b.isNewTheme) - Number(a.isNewTheme) ||
        Number(b.z >= NOTABLE_Z) - Number(a.z >= NOTABLE_Z) ||
        b.rank - a.rank,
    );
  const themes = new Set<string>();
  const best: FigureStrength[] = [];
  for (const {figure, standing, isNewTheme, z} of ranked) {
    if (
      themes.has(figure.theme) ||
      best.length >= (isNewTheme && z >= NOTABLE_Z ? most : least)
    ) {
      continue;
    }
    themes.add(figure.theme);
    best.push({
      kind: 'figure',
      metric: figure.metric,
      value: standing.value,
      usual: standing.expected,
      grade: played ? gradeOf(z) : 'unjudged',
    });
  }
  return best;
}

function gradeOf(z: number): FigureStrength['grade'] {
  if (z > -LEVEL_Z) {
    return z >= NOTABLE_Z ? 'notable' : 'ahead';
  }
  return z > LEVEL_Z ? 'level' : 'behind';
}

import type {MetricName} from '../../peers';

interface PraisedFigure {
  metric: MetricName;
  /** Figures that say the same thing share a theme, and only the best of them is shown. */
  theme: string;
  /** How much it matters for a core and for a support. */
  weight: [core: number, support: number];
  /** Less than this is no achievement, however little the peers do. */
  least: number;
}

/** The whole-game figures that a review may praise. */
export const PRAISED_FIGURES = [
  {metric: 'deaths', theme: 'deaths', weight: [1.1, 1.1], least: 0},
  {metric: 'gpm', theme: 'farm', weight: [1, 0.6], least: 1},
  {metric: 'lastHits', theme: 'farm', weight: [0.9, 0], least: 1},
  {metric: 'xpm', theme: 'farm', weight: [0.6, 0.8], least: 1},
  {metric: 'lastHitsAt10', theme: 'lane', weight: [1, 0], least: 1},
  {metric: 'deniesAt10', theme: 'lane', weight: [0.5, 0.4], least: 6},
  {metric: 'killShare', theme: 'kills', weight: [0.9, 1], least: 0.4},
  {metric: 'kills', theme: 'kills', weight: [0.8, 0.5], least: 3},
  {metric: 'assists', theme: 'kills', weight: [0.6, 1], least: 5},
  {metric: 'heroDamage', theme: 'damage', weight: [1, 0.8], least: 1000},
  {metric: 'towerDamage', theme: 'towers', weight: [0.9, 0.4], least: 2000},
  {metric: 'healing', theme: 'healing', weight: [0.3, 0.9], least: 4000},
  {metric: 'stunSec', theme: 'control', weight: [0.5, 0.9], least: 30},
  {metric: 'observers', theme: 'wards', weight: [0, 1], least: 4},
  {metric: 'observersKilled', theme: 'dewards', weight: [0.3, 1], least: 3},
  {metric: 'campsStacked', theme: 'stacks', weight: [0, 0.8], least: 3},
] as const satisfies PraisedFigure[];

export type PraisedMetric = (typeof PRAISED_FIGURES)[number]['metric'];

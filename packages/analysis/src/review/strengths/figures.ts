import {ATTACKS, holds} from '../../match';
import {otherSide, teamOf} from '../../match/sides';
import {heroById} from '../../game/heroes';
import {kitKeysOf} from '../../heroes';
import {at, maxBy, sumBy} from '../../numbers';
import {METRICS, NOTABLE_Z, type MetricName} from '../../peers';
import type {PlayerView} from '../../study/playerView';
import {counterpartOf} from '../counterpart';
import {PRAISED_FIGURES, type PraisedMetric} from './praisedFigures';

/** A figure of the whole game that was better than the peers'. */
export interface FigureStrength {
  kind: 'figure';
  metric: PraisedMetric;
  value: number;
  usual: number;
  /** False where it was only somewhat better. */
  isNotable: boolean;
  /** Better than all nine others'. */
  isBestInGame: boolean;
  /** The enemy in the player's position, where the player clearly beat them. */
  counterpart: {player: number; value: number} | null;
  /** For hero damage: the spell that dealt more of it than any other source. */
  spell: string | null;
}

/** In standard deviations: from here, a figure is ahead of the peers'. */
const AHEAD_Z = 0.3;
const LOBBY_TRUST = 0.65;
/** One freak figure must not hide the others. */
const MAX_Z = 2.5;
/** So that the two figures never read the same once rounded. */
const LEAST_GAP = {count: 1, share: 0.02};
/** This far below the peers in kills taken part in, few deaths came from staying away. */
const PASSIVE_Z = -1;

/**
 * The player's best figures against their peers: the notable ones up to `most`, and those somewhat ahead up to `least`.
 * The `excluded` figures are left out, with those that say the same thing.
 */
export function bestFigures(
  view: PlayerView,
  least: number,
  most: number,
  excluded: (MetricName | undefined)[],
): FigureStrength[] {
  const themes = new Set<string>(
    PRAISED_FIGURES.filter(figure => excluded.includes(figure.metric)).map(
      figure => figure.theme,
    ),
  );
  const ranked = PRAISED_FIGURES.map(figure => {
    const z = leadOf(view, figure);
    const rank = Math.min(z, MAX_Z) * figure.weight[view.support ? 1 : 0];
    return z >= AHEAD_Z && rank > 0
      ? {figure, isNotable: z >= NOTABLE_Z, rank}
      : null;
  })
    .filter(ahead => ahead !== null)
    .sort(
      (a, b) => Number(b.isNotable) - Number(a.isNotable) || b.rank - a.rank,
    );
  const best: FigureStrength[] = [];
  for (const {figure, isNotable} of ranked) {
    const {metric, theme} = figure;
    const comparison = view.comparisons[metric];
    if (
      comparison &&
      !themes.has(theme) &&
      best.length < (isNotable ? most : least)
    ) {
      themes.add(theme);
      best.push({
        kind: 'figure',
        metric,
        value: comparison.value,
        usual: comparison.expected,
        isNotable,
        isBestInGame: isBestInGame(view, metric, comparison.value),
        counterpart: counterpartOf(view, metric, 'worse'),
        spell: metric === 'heroDamage' ? topDamageSpell(view) : null,
      });
    }
  }
  return best;
}

/** Standard deviations better than the peers; 0 for a figure that deserves no praise. */
function leadOf(
  {comparisons}: PlayerView,
  {metric, least}: (typeof PRAISED_FIGURES)[number],
): number {
  const comparison = comparisons[metric];
  if (
    !comparison ||
    comparison.value < least ||
    Math.abs(comparison.value - comparison.expected) <
      LEAST_GAP[metric === 'killShare' ? 'share' : 'count'] ||
    (metric === 'deaths' &&
      (comparisons.killShare?.z ?? 0) < PASSIVE_Z &&
      (comparisons.gpm?.z ?? 0) < 0)
  ) {
    return 0;
  }
  const z = METRICS[metric].higherIsBetter ? comparison.z : -comparison.z;
  // Nine other players are a less certain benchmark than a table, so praise needs a wider margin there.
  return comparison.basis === 'lobby' ? z * LOBBY_TRUST : z;
}

function isBestInGame(
  {facts, player}: PlayerView,
  metric: MetricName,
  value: number,
): boolean {
  const sign = METRICS[metric].higherIsBetter ? 1 : -1;
  return facts.comparisons.every((comparisons, other) => {
    const theirs = comparisons[metric]?.value;
    return (
      other === player || (theirs !== undefined && sign * value > sign * theirs)
    );
  });
}

function topDamageSpell(view: PlayerView): string | null {
  if (!view.replay || !holds(view.replay.timeline, 'damage')) {
    return null;
  }
  const enemies = teamOf(otherSide(view.side));
  const [source = ATTACKS] =
    maxBy(Object.entries(view.own.damageDealt), ([, amounts]) =>
      sumBy(enemies, enemy => at(amounts, enemy)),
    ) ?? [];
  return isOwnSpell(view, source) ? source : null;
}

function isOwnSpell({facts, player}: PlayerView, source: string): boolean {
  const {heroId} = at(facts.contexts, player);
  return kitKeysOf(heroById(heroId)?.key ?? '').includes(source);
}

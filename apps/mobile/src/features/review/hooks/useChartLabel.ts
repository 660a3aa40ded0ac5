import type {ReviewContent} from '@gma/contract';
import {useTranslation} from 'react-i18next';
import {winChance} from '@shared/utils/format';
import {REVIEW} from '../strings';

/** The win chance's curve in one sentence. */
export function useChartLabel(curve: ReviewContent['winProbability']): string {
  const {t} = useTranslation(REVIEW);
  const chances = curve.map(({p}) => p);
  return t('chart.label', {
    start: winChance(chances[0] ?? 0.5),
    low: winChance(Math.min(...chances)),
    high: winChance(Math.max(...chances)),
    end: winChance(chances.at(-1) ?? 0.5),
  });
}

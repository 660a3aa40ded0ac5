import type {Stats} from '@gma/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText, Card, LineChart} from '@shared/components';
import {percent} from '@shared/utils/format';
import {STATS} from '../strings';

const TICKS = [0, 0.5, 1].map(value => ({value, label: percent(value)}));

export function FormChart({
  form,
  formGames: size,
}: Pick<Stats, 'form' | 'formGames'>): ReactElement {
  const {t} = useTranslation(STATS);
  const [first] = form;
  // A line needs two ends.
  const rates = form.length === 1 ? [...form, ...form] : form;
  return (
    <Card title={t('form.title')}>
      {first !== undefined && (
        <LineChart
          points={rates.map((y, x) => ({x, y}))}
          yRange={[0, 1]}
          yTicks={TICKS}
          baseline={0.5}
          label={t('form.label', {
            first: percent(first),
            last: percent(form.at(-1) ?? first),
            size,
          })}
        />
      )}
      <AppText variant="caption" color="textSecondary">
        {t(first === undefined ? 'form.tooFew' : 'form.hint', {size})}
      </AppText>
    </Card>
  );
}

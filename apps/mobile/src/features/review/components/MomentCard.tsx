import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '@shared/components';
import type {ChartCursor} from '../hooks/useChartCursor';
import type {Moment} from '../services/moments';
import {REVIEW} from '../strings';
import {MomentStory} from './MomentStory';

interface Props {
  moment: Moment;
  cursor: ChartCursor;
}

export function MomentCard({moment, cursor}: Props): ReactElement {
  const {t} = useTranslation(REVIEW);
  return (
    <Card
      chosen={moment.id === cursor.chosen?.id}
      accessibilityHint={t('chart.show')}
      onPress={() => cursor.choose(moment)}>
      <MomentStory moment={moment} />
    </Card>
  );
}

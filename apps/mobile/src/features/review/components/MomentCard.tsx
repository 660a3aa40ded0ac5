import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '@shared/components';
import type {Moment} from '../services/moments';
import {REVIEW} from '../strings';
import {MomentStory} from './MomentStory';

export interface ChartLink {
  chosen: Moment | undefined;
  onShow: (moment: Moment) => void;
}

export function MomentCard({
  moment,
  chosen,
  onShow,
}: ChartLink & {moment: Moment}): ReactElement {
  const {t} = useTranslation(REVIEW);
  return (
    <Card
      chosen={moment.id === chosen?.id}
      accessibilityHint={t('chart.show')}
      onPress={() => onShow(moment)}>
      <MomentStory moment={moment} />
    </Card>
  );
}

import type {Coach} from '@gma/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText, Card} from '@shared/components';
import {COACH} from '../strings';
import {MarkedLine} from './MarkedLine';

export function TrendCard({
  trends,
}: {
  trends: NonNullable<Coach['trends']>;
}): ReactElement {
  const {t} = useTranslation(COACH);
  return (
    <Card title={t('trends.title')}>
      {trends.moved.map(line => (
        <MarkedLine key={line.text} {...line} />
      ))}
      <AppText color="textSecondary">{trends.rest}</AppText>
    </Card>
  );
}

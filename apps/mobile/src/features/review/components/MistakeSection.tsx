import type {Mistake} from '@gma/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText, Card, Section} from '@shared/components';
import type {ChartCursor} from '../hooks/useChartCursor';
import {momentOfMistake} from '../services/moments';
import {REVIEW} from '../strings';
import {MomentCard} from './MomentCard';

interface Props {
  mistakes: Mistake[];
  cursor: ChartCursor;
}

export function MistakeSection({mistakes, cursor}: Props): ReactElement {
  const {t} = useTranslation(REVIEW);
  return (
    <Section title={t('mistakes.title')} hint={t('mistakes.hint')}>
      {mistakes.map(mistake => (
        <MomentCard
          key={mistake.rank}
          moment={momentOfMistake(mistake)}
          cursor={cursor}
        />
      ))}
      {mistakes.length === 0 && (
        <Card>
          <AppText color="textQuiet">{t('mistakes.none')}</AppText>
        </Card>
      )}
    </Section>
  );
}

import type {Strength} from '@gma/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText, Card, Column, Disc, Row, Section} from '@shared/components';
import type {ChartCursor} from '../hooks/useChartCursor';
import {momentOfStrength} from '../services/moments';
import {REVIEW} from '../strings';
import {MomentCard} from './MomentCard';

interface Props {
  strengths: Strength[];
  cursor: ChartCursor;
}

export function StrengthSection({strengths, cursor}: Props): ReactElement {
  const {t} = useTranslation(REVIEW);
  return (
    <Section title={t('strengths.title')}>
      {strengths.map((strength, index) => {
        const moment = momentOfStrength(strength);
        return moment ? (
          <MomentCard key={index} moment={moment} cursor={cursor} />
        ) : (
          <Card key={index}>
            <Column gap="sm">
              <Row>
                <Disc mark="check" accent="good" />
                <AppText variant="row">{strength.title}</AppText>
              </Row>
              <AppText color="textQuiet">{strength.text}</AppText>
            </Column>
          </Card>
        );
      })}
    </Section>
  );
}

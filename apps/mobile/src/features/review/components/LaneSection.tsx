import type {ReviewContent} from '@gma/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText, Badge, Card, Divider, Row, Section} from '@shared/components';
import {OUTCOME_ACCENTS} from '../services/outcomes';
import {REVIEW} from '../strings';
import {LaneFigures} from './LaneFigures';

export function LaneSection({
  review: {lane, laneNotes},
}: {
  review: ReviewContent;
}): ReactElement {
  const {t} = useTranslation(REVIEW);
  return (
    <Section title={t('lane.title')}>
      <Card>
        {lane?.outcome && (
          <Row>
            <Badge
              label={t(`lane.outcome.${lane.outcome}`)}
              accent={OUTCOME_ACCENTS[lane.outcome]}
            />
          </Row>
        )}
        <AppText color="textQuiet">{lane?.summary ?? laneNotes}</AppText>
        {lane && lane.figures.length > 0 && (
          <>
            <Divider />
            <LaneFigures figures={lane.figures} />
          </>
        )}
      </Card>
    </Section>
  );
}

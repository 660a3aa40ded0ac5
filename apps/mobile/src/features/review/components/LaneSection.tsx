import type {ReviewContent} from '@gma/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  AppText,
  Badge,
  Card,
  Divider,
  Figure,
  Row,
  Section,
} from '@shared/components';
import {grouped} from '@shared/utils/format';
import {OUTCOME_ACCENTS} from '../services/outcomes';
import {REVIEW} from '../strings';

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
            <AppText variant="overline" color="textSecondary">
              {t('lane.at')}
            </AppText>
            <Row wrap top gap="md">
              {lane.figures.map(({label, value, benchmark, tone}) => (
                <Figure
                  key={label}
                  label={label}
                  value={grouped(value)}
                  accent={tone}
                  note={
                    benchmark === null
                      ? undefined
                      : t('lane.peers', {benchmark: grouped(benchmark)})
                  }
                />
              ))}
            </Row>
          </>
        )}
      </Card>
    </Section>
  );
}

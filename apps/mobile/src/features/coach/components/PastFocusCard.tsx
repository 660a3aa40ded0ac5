import type {Coach} from '@gma/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText, Badge, Card, Column, Row} from '@shared/components';
import {COACH} from '../strings';

const ACCENTS = {
  held: 'good',
  better: 'good',
  slipped: 'warning',
  unchanged: 'neutral',
} as const;

export function PastFocusCard({
  past,
}: {
  past: Coach['pastFocuses'];
}): ReactElement {
  const {t} = useTranslation(COACH);
  return (
    <Card title={t('focus.past')}>
      {past.map(({title, status, text}) => (
        <Column key={title} gap="xs">
          <Row spread wrap gap="xs">
            <AppText variant="row">{title}</AppText>
            {status !== 'tooEarly' && (
              <Badge
                label={t(`focus.pastStatus.${status}`)}
                accent={ACCENTS[status]}
              />
            )}
          </Row>
          <AppText color="textQuiet">{text}</AppText>
        </Column>
      ))}
    </Card>
  );
}

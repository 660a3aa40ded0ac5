import type {Leak} from '@gma/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText, Card, Column, Row, Section} from '@shared/components';
import {signed} from '@shared/utils/format';
import {REVIEW} from '../strings';

export function LeakSection({leaks}: {leaks: Leak[]}): ReactElement | null {
  const {t} = useTranslation(REVIEW);
  return leaks.length === 0 ? null : (
    <Section title={t('leaks.title')} hint={t('leaks.hint')}>
      {leaks.map(leak => (
        <Card key={leak.kind}>
          <Column gap="sm">
            <Row spread wrap>
              <AppText variant="row">{leak.title}</AppText>
              {leak.estimatedPoints !== null && (
                <AppText variant="label" color="textSecondary">
                  {t('leaks.estimate', {points: signed(-leak.estimatedPoints)})}
                </AppText>
              )}
            </Row>
            <AppText color="textQuiet">{leak.text}</AppText>
          </Column>
        </Card>
      ))}
    </Section>
  );
}

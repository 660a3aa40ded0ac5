import type {ReviewContent} from '@gma/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText, Card, Glyph, Row, Section} from '@shared/components';
import {accents} from '@shared/constants';
import {REVIEW} from '../strings';

const ICONS = {
  good: 'check-circle',
  neutral: 'information-outline',
  bad: 'alert-circle',
} as const;

export function BuildSection({review}: {review: ReviewContent}): ReactElement {
  const {t} = useTranslation(REVIEW);
  return (
    <Section title={t('builds.title')}>
      <Card>
        {review.buildChecks.map(({tone, text}, index) => (
          <Row key={index} top>
            <View accessible role="img" aria-label={t(`builds.tone.${tone}`)}>
              <Glyph
                name={ICONS[tone]}
                size={20}
                color={accents[tone].strong}
              />
            </View>
            <AppText color="textQuiet">{text}</AppText>
          </Row>
        ))}
        {review.buildChecks.length === 0 && (
          <AppText color="textQuiet">{review.buildNotes}</AppText>
        )}
      </Card>
    </Section>
  );
}

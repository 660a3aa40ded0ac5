import type {ReviewContent} from '@gma/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText, Disclosure, Glyph, Row} from '@shared/components';
import {accents} from '@shared/constants';
import {REVIEW} from '../../strings';
import {EvidenceCard} from './EvidenceCard';
import {ItemLine} from './ItemLine';

const ICONS = {
  good: 'check-circle',
  neutral: 'information-outline',
  bad: 'alert-circle',
} as const;

export function BuildCard({
  review: {items, buildChecks, buildNotes},
}: {
  review: ReviewContent;
}): ReactElement {
  const {t} = useTranslation(REVIEW);
  const [weightiest, ...others] = buildChecks.map(({tone, text}, index) => (
    <Row key={index} top>
      <View accessible role="img" aria-label={t(`builds.tone.${tone}`)}>
        <Glyph name={ICONS[tone]} size={20} color={accents[tone].strong} />
      </View>
      <AppText color="textQuiet">{text}</AppText>
    </Row>
  ));
  return (
    <EvidenceCard title={t('builds.title')}>
      {weightiest ?? <AppText color="textQuiet">{buildNotes}</AppText>}
      {items.length > 0 && <ItemLine items={items} />}
      {others.length > 0 && (
        <Disclosure label={t('builds.more', {count: others.length})}>
          {others}
        </Disclosure>
      )}
    </EvidenceCard>
  );
}

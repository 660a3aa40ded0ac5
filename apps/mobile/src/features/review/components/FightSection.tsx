import type {ReviewContent} from '@gma/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText, Card, Disclosure, Section, Timeline} from '@shared/components';
import {dotted, gameClock, signed} from '@shared/utils/format';
import {OUTCOME_ACCENTS} from '../services/outcomes';
import {REVIEW} from '../strings';

export function FightSection({
  review: {fights, fightNotes},
}: {
  review: ReviewContent;
}): ReactElement {
  const {t} = useTranslation(REVIEW);
  const entries = fights.map(fight => ({
    title: dotted(
      gameClock(fight.startSec),
      `${t(`fights.outcome.${fight.outcome}`)} ${fight.kills}–${fight.losses}`,
    ),
    caption: fight.part,
    accent: OUTCOME_ACCENTS[fight.outcome],
    trailing: (
      <AppText variant="label" color="textQuiet">
        {t('points', {points: signed(fight.wpSwing)})}
      </AppText>
    ),
  }));
  return (
    <Section title={t('fights.title')}>
      <Card>
        <AppText color="textQuiet">{fightNotes}</AppText>
        {entries.length > 0 && (
          <Disclosure label={t('fights.each', {count: entries.length})}>
            <Timeline entries={entries} />
          </Disclosure>
        )}
      </Card>
    </Section>
  );
}

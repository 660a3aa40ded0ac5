import type {ReviewContent} from '@gma/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '@shared/components';
import {REVIEW} from '../../strings';
import {EvidenceCard} from './EvidenceCard';

/** How the player did their hero's job, and what to change against this line-up. */
export function HeroPlayCard({
  review: {heroName, heroNotes},
}: {
  review: ReviewContent;
}): ReactElement | null {
  const {t} = useTranslation(REVIEW);
  return heroNotes ? (
    <EvidenceCard title={t('heroPlay.title', {hero: heroName})}>
      <AppText color="textQuiet">{heroNotes}</AppText>
    </EvidenceCard>
  ) : null;
}

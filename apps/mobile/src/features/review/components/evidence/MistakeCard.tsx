import type {Leak, ReadyReview} from '@gma/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText, Column, Disclosure, Row} from '@shared/components';
import {signed} from '@shared/utils/format';
import {momentOfMistake} from '../../services/moments';
import {REVIEW} from '../../strings';
import {EvidenceCard} from './EvidenceCard';
import {MomentRow} from './MomentRow';

/** The moments that cost most, then the costs that have no single moment. */
export function MistakeCard({
  review: {id, depth, mistakes, leaks},
}: {
  review: ReadyReview;
}): ReactElement {
  const {t} = useTranslation(REVIEW);
  const isFull = depth === 'full';
  return (
    <>
      {isFull && (
        <EvidenceCard
          title={t('mistakes.title')}
          hint={mistakes.length > 0 && t('mistakes.hint')}>
          <Column gap="xs">
            {mistakes.map(mistake => (
              <MomentRow
                key={mistake.rank}
                reviewId={id}
                moment={momentOfMistake(mistake)}
              />
            ))}
            {mistakes.length === 0 && (
              <AppText color="textQuiet">{t('mistakes.none')}</AppText>
            )}
          </Column>
        </EvidenceCard>
      )}
      {leaks.length > 0 && (
        <EvidenceCard title={t('leaks.title')}>
          {leaks.map(leak => (
            <LeakLine key={leak.kind} leak={leak} isPriced={isFull} />
          ))}
        </EvidenceCard>
      )}
    </>
  );
}

function LeakLine({
  leak,
  isPriced,
}: {
  leak: Leak;
  isPriced: boolean;
}): ReactElement {
  const {t} = useTranslation(REVIEW);
  const cost =
    isPriced &&
    leak.estimatedPoints !== null &&
    t('leaks.estimate', {points: signed(-leak.estimatedPoints)});
  return (
    <Disclosure
      label={[leak.title, cost].filter(Boolean).join(', ')}
      summary={
        <Row spread wrap gap="xs">
          <AppText variant="row">{leak.title}</AppText>
          {cost && (
            <AppText variant="chip" color="textSecondary">
              {cost}
            </AppText>
          )}
        </Row>
      }>
      <AppText color="textQuiet">{leak.text}</AppText>
    </Disclosure>
  );
}

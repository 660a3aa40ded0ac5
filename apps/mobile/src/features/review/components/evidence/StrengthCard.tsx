import type {ReadyReview, Strength} from '@gma/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {AppText, Column, Disc, ProgressBar, Row} from '@shared/components';
import {space} from '@shared/constants';
import {momentOfStrength} from '../../services/moments';
import {REVIEW} from '../../strings';
import {EvidenceCard} from './EvidenceCard';
import {MomentRow} from './MomentRow';

export function StrengthCard({review}: {review: ReadyReview}): ReactElement {
  const {t} = useTranslation(REVIEW);
  return (
    <EvidenceCard title={t('strengths.title')}>
      {review.strengths.map((strength, index) => {
        const moment = momentOfStrength(strength);
        return (
          <Column key={index} gap="xs">
            {moment ? (
              <MomentRow reviewId={review.id} moment={moment} />
            ) : (
              <Row gap="md">
                <Disc mark="check" accent="good" />
                <AppText variant="row">{strength.title}</AppText>
              </Row>
            )}
            {/* The first is the summary's answer; the walk-through tells the other moments. */}
            {(!moment || index === 0) && (
              <Column gap="xs" style={styles.proof}>
                <AppText variant="chip" color="textQuiet">
                  {strength.text}
                </AppText>
                {strength.figure && <FigureBars {...strength.figure} />}
              </Column>
            )}
          </Column>
        );
      })}
    </EvidenceCard>
  );
}

/** The sentence above it has the numbers, in their own units. */
function FigureBars({
  value,
  usual,
}: NonNullable<Strength['figure']>): ReactElement {
  const {t} = useTranslation(REVIEW);
  const most = Math.max(value, usual) || 1;
  const bars = [
    {label: t('strengths.you'), amount: value, accent: 'good'},
    {label: t('strengths.usual'), amount: usual, accent: 'neutral'},
  ] as const;
  return (
    <Column aria-hidden>
      {bars.map(({label, amount, accent}) => (
        <Row key={label}>
          <AppText
            variant="tag"
            color="textSecondary"
            maxFontSizeMultiplier={1.2}
            style={styles.name}>
            {label}
          </AppText>
          <Column fill>
            <ProgressBar value={amount / most} label={label} accent={accent} />
          </Column>
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  proof: {paddingLeft: space.xxl + space.md},
  name: {width: space.page},
});

import type {ReadyReview} from '@gma/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  AppText,
  Card,
  Column,
  Disc,
  Divider,
  GameHeading,
  Glyph,
  Row,
  SimulatedLabel,
  Touchable,
  type GlyphName,
} from '@shared/components';
import {accents, space, TOUCH_TARGET, type Accent} from '@shared/constants';
import {COMMON} from '@shared/strings';
import {dotted, gameClock, signed} from '@shared/utils/format';
import {storyKindOf} from '../../services/outcomes';
import {REVIEW} from '../../strings';
import {WalkthroughLink} from './WalkthroughLink';

interface Props {
  review: ReadyReview;
  onStrength: () => void;
  onCause: () => void;
}

/** The game, what went well and what decided it. Each answer leads down to its proof. */
export function SummaryCard({
  review,
  onStrength,
  onCause,
}: Props): ReactElement {
  const {t} = useTranslation([REVIEW, COMMON]);
  const {position, score, result} = review;
  const [strength] = review.strengths;
  const [mistake] = review.mistakes;
  // A review that was cached by 0.2.0 has no main cause.
  const cause =
    review.mainCause ??
    (mistake && result === 'loss'
      ? t('summary.mistake', {
          title: mistake.title,
          time: gameClock(mistake.timeSec),
        })
      : review.whatLostTheGame);
  return (
    <Card style={styles.card}>
      <GameHeading
        heroId={review.heroId}
        result={result}
        caption={dotted(
          position !== null && t(`common:position.${position}`),
          score && `${score.own}–${score.enemy}`,
          gameClock(review.durationSec),
          position !== null && t('imp', {imp: signed(review.imp)}),
        )}
      />
      <AppText color="textQuiet">{review.verdict}</AppText>
      {position !== null && review.winProbability.length > 0 && (
        <WalkthroughLink review={review} />
      )}
      {position === null ? (
        <>
          <AppText color="textQuiet">{review.whatLostTheGame}</AppText>
          <AppText bold>{review.habitPlan.drill}</AppText>
        </>
      ) : (
        <>
          <Divider />
          <Answer
            question={t('summary.strength')}
            answer={
              strength
                ? dotted(
                    strength.title,
                    strength.moment && gameClock(strength.moment.timeSec),
                  )
                : review.positives.join(' ')
            }
            mark="star"
            accent={strength ? 'good' : 'neutral'}
            onPress={strength && onStrength}
          />
          <Answer
            question={t(`lost.${storyKindOf(review)}`)}
            answer={cause}
            mark={result === 'loss' ? 'trending-down' : 'flag-variant'}
            accent={result === 'loss' ? 'bad' : 'neutral'}
            onPress={onCause}
          />
        </>
      )}
      {review.caveats.map(caveat => (
        <Row key={caveat} top gap="xs">
          <Glyph name="information-outline" size={16} color="warning" />
          <AppText variant="caption" color="warning">
            {caveat}
          </AppText>
        </Row>
      ))}
      <SimulatedLabel />
    </Card>
  );
}

interface AnswerProps {
  question: string;
  answer: string;
  mark: GlyphName;
  accent: Accent;
  onPress: (() => void) | undefined;
}

function Answer({
  question,
  answer,
  mark,
  accent,
  onPress,
}: AnswerProps): ReactElement {
  const line = (
    <Row gap="md" style={styles.answer}>
      <Disc mark={mark} accent={accent} />
      <Column fill>
        <AppText variant="overline" color={accents[accent].strong}>
          {question}
        </AppText>
        <AppText variant="row" numberOfLines={onPress && 4}>
          {answer}
        </AppText>
      </Column>
      {onPress && <Glyph name="chevron-down" size={20} />}
    </Row>
  );
  return onPress ? <Touchable onPress={onPress}>{line}</Touchable> : line;
}

const styles = StyleSheet.create({
  card: {gap: space.sm},
  answer: {minHeight: TOUCH_TARGET},
});

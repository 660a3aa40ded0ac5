import type {Mistake, ReviewContent} from '@gma/contract';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {AppText, Card, Column, ProgressBar, Row} from '@shared/components';
import {accents, colors, radius, space} from '@shared/constants';
import {
  dotted,
  fixed,
  gameClock,
  signed,
  winChance,
} from '@shared/utils/format';
import {fightAt} from '../../services/mapScene';
import type {Moment} from '../../services/moments';
import {REVIEW} from '../../strings';
import {FightRows} from '../FightRows';
import {MomentDisc} from '../MomentDisc';
import {RecapStrip} from '../RecapStrip';

interface Props {
  moment: Moment;
  review: ReviewContent;
}

/** What happened at a moment, what it was worth and, for a mistake, the player's share and the better move. */
export const MomentCard = memo(function MomentCardView({
  moment,
  review: {pictures, recaps},
}: Props): ReactElement {
  const {t} = useTranslation(REVIEW);
  const {kind, mistake, price, timeSec} = moment;
  const fight = pictures && fightAt(pictures, timeSec);
  const recap =
    (mistake !== null || kind === 'death') &&
    recaps.find(each => each.timeSec === timeSec);
  const ink = accents[moment.accent].strong;
  return (
    <Card style={styles.card}>
      <Row top>
        <MomentDisc moment={moment} />
        <Column fill>
          <Row top wrap gap="xs">
            <AppText role="heading" variant="cardTitle" style={styles.title}>
              {moment.title}
            </AppText>
            {price && (
              <AppText variant="cardTitle" color={ink}>
                {t('points', {points: signed(price.points, 1)})}
              </AppText>
            )}
          </Row>
          <AppText variant="caption" color="textSecondary">
            {dotted(
              gameClock(timeSec),
              mistake && t(`mistakes.severity.${mistake.severity}`),
              kind !== 'mistake' && t(`walk.kind.${kind}`),
              price &&
                t('swing', {
                  before: winChance(price.wpBefore),
                  after: winChance(price.wpAfter),
                }),
            )}
          </AppText>
        </Column>
      </Row>
      <AppText color="textQuiet">{moment.text}</AppText>
      {recap && mistake && <AppText>{recap.text}</AppText>}
      {recap && <RecapStrip recap={recap} />}
      {mistake && <OwnShare mistake={mistake} moment={moment} />}
      {mistake && <BetterMove mistake={mistake} />}
      {fight && <FightRows pictures={pictures} fight={fight} />}
    </Card>
  );
});

function OwnShare({
  mistake: {ownDelta, wpDelta},
  moment,
}: {
  mistake: Mistake;
  moment: Moment;
}): ReactElement | null {
  const {t} = useTranslation(REVIEW);
  if (ownDelta === null) {
    return null;
  }
  const [own, all] = [fixed(ownDelta, 1), fixed(wpDelta, 1)];
  const label =
    own === all ? t('walk.wholeShare') : t('walk.share', {own, all});
  return (
    <Row wrap>
      <AppText aria-hidden variant="caption" color="textSecondary">
        {label}
      </AppText>
      <Column fill style={styles.share}>
        <ProgressBar
          value={ownDelta / wpDelta}
          label={label}
          accent={moment.accent}
        />
      </Column>
    </Row>
  );
}

function BetterMove({
  mistake: {advice, betterMove},
}: {
  mistake: Mistake;
}): ReactElement {
  const {t} = useTranslation(REVIEW);
  return (
    <Column gap="xs" style={styles.advice}>
      <AppText color="primaryDeep">
        <AppText bold color="primaryDeep">
          {t('mistakes.instead')}
        </AppText>{' '}
        {advice}
      </AppText>
      {betterMove && (
        <AppText variant="chip" color="primaryDeep">
          {betterMove.text}
        </AppText>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  card: {gap: space.sm, padding: space.md - 2},
  // With large text the points drop under the title, rather than squeeze it.
  title: {flex: 1, minWidth: '55%'},
  share: {minWidth: 40},
  advice: {
    padding: space.sm,
    borderRadius: radius.input,
    backgroundColor: colors.primaryTint,
  },
});

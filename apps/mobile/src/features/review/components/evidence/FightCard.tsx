import type {ReviewContent} from '@gma/contract';
import maxBy from 'lodash/maxBy';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {AppText, Column, Disclosure, Row, Touchable} from '@shared/components';
import {accents, colors, radius, space} from '@shared/constants';
import {dotted, gameClock, signed} from '@shared/utils/format';
import {OUTCOME_ACCENTS} from '../../services/outcomes';
import {REVIEW} from '../../strings';
import {FightRows} from '../FightRows';
import {EvidenceCard} from './EvidenceCard';

/** Every fight's time and score. The one that moved the game most is open at first. */
export function FightCard({
  review: {depth, fights, fightNotes, pictures},
}: {
  review: ReviewContent;
}): ReactElement | null {
  const {t} = useTranslation(REVIEW);
  const [chosenSec, setChosenSec] = useState<number>();
  if (depth === 'scoreboard') {
    return null;
  }
  const shown =
    fights.find(({startSec}) => startSec === chosenSec) ??
    maxBy(fights, ({wpSwing}) => Math.abs(wpSwing));
  const picture = pictures?.fights.find(
    ({startSec}) => startSec === shown?.startSec,
  );
  const headingOf = ({
    startSec,
    outcome,
    kills,
    losses,
  }: (typeof fights)[number]): string =>
    dotted(
      gameClock(startSec),
      t('fights.result', {
        outcome: t(`fights.outcome.${outcome}`),
        kills,
        losses,
      }),
    );
  const notes = <AppText color="textQuiet">{fightNotes}</AppText>;
  return (
    <EvidenceCard title={t('fights.title')}>
      {shown && (
        <>
          <Row wrap gap="xs">
            {fights.map(fight => {
              const {strong, tint} = accents[OUTCOME_ACCENTS[fight.outcome]];
              return (
                <Touchable
                  key={fight.startSec}
                  aria-label={headingOf(fight)}
                  aria-selected={fight === shown}
                  onPress={() => setChosenSec(fight.startSec)}
                  style={[
                    styles.fight,
                    {backgroundColor: colors[tint]},
                    fight === shown && styles.chosen,
                  ]}>
                  <AppText
                    bold
                    color={strong}>{`${fight.kills}–${fight.losses}`}</AppText>
                  <AppText variant="tag" color="textSecondary">
                    {gameClock(fight.startSec)}
                  </AppText>
                </Touchable>
              );
            })}
          </Row>
          <Column aria-live="polite">
            <Row spread wrap>
              <AppText variant="row">{headingOf(shown)}</AppText>
              <AppText bold color="textQuiet">
                {t('points', {points: signed(shown.wpSwing)})}
              </AppText>
            </Row>
            <AppText variant="chip" color="textSecondary">
              {shown.part}
            </AppText>
          </Column>
        </>
      )}
      {pictures && picture && (
        <FightRows pictures={pictures} fight={picture} showsNames />
      )}
      {shown ? (
        <Disclosure label={t('fights.notes')}>{notes}</Disclosure>
      ) : (
        notes
      )}
    </EvidenceCard>
  );
}

const styles = StyleSheet.create({
  fight: {
    minWidth: 51,
    alignItems: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radius.tile,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  chosen: {borderColor: colors.primary},
});

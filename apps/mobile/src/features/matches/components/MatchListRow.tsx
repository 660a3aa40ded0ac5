import type {ListedMatch} from '@gma/contract';
import {useNavigation} from '@react-navigation/native';
import moment from 'moment';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  AppText,
  ArtTile,
  Column,
  Glyph,
  ListRow,
  Row,
} from '@shared/components';
import {space} from '@shared/constants';
import {useHeroLookup} from '@shared/queries/heroes';
import {COMMON} from '@shared/strings';
import {dotted, gameClock} from '@shared/utils/format';
import {countsOf, modeLabelOf} from '../services/gameKind';
import {MATCHES} from '../strings';

const TAGS = {
  reviewed: {icon: 'check-circle', color: 'primary'},
  parsed: {icon: 'play-circle-outline', color: 'textSecondary'},
  awaited: {icon: 'timer-sand', color: 'warning'},
} as const;

interface Props {
  match: ListedMatch;
  /** When the game in the row above began: the first game of each day gets the date. */
  previousStart?: string;
}

export const MatchListRow = memo(function MatchListRowView({
  match,
  previousStart,
}: Props): ReactElement {
  const {t} = useTranslation([MATCHES, COMMON]);
  const navigation = useNavigation();
  const {name: hero, imageUrl} = useHeroLookup()(match.hero);
  const {kills, deaths, assists} = match;
  const started = moment(match.startedAt);
  const day = started.calendar(null, {
    sameDay: `[${t('today')}]`,
    lastDay: `[${t('yesterday')}]`,
    lastWeek: 'dddd D MMM',
    nextDay: 'ddd D MMM YYYY',
    nextWeek: 'ddd D MMM YYYY',
    sameElse: 'ddd D MMM YYYY',
  });
  const result = t(`common:result.${match.result ?? 'none'}`);
  const resultColor = match.result === 'win' ? 'good' : 'bad';
  const state = match.reviewed ? 'reviewed' : match.replay;
  const tag = state !== null && state !== 'none' && state;
  const facts = dotted(
    t('shortPosition', {position: match.position}),
    t(modeLabelOf(match)),
    gameClock(match.durationSec),
  );

  return (
    <Column gap="sm" style={styles.item}>
      {!(previousStart && started.isSame(previousStart, 'day')) && (
        <AppText
          role="heading"
          variant="overline"
          color="textSecondary"
          style={styles.day}>
          {day}
        </AppText>
      )}
      <ListRow
        testID={`match-${match.id}`}
        label={t('rowLabel', {
          hero,
          result,
          kills,
          deaths,
          assists,
          facts: dotted(facts, day, tag && t(`tag.${tag}`)),
        })}
        leading={<ArtTile name={hero} imageUrl={imageUrl} />}
        title={hero}
        tag={
          tag && (
            <Row style={styles.tag}>
              <Glyph name={TAGS[tag].icon} size={13} color={TAGS[tag].color} />
              <AppText variant="tag" color={TAGS[tag].color}>
                {t(`tag.${tag}`)}
              </AppText>
            </Row>
          )
        }
        caption={facts}
        trailing={
          <Column gap="xs" style={styles.outcome}>
            <AppText
              variant="row"
              color={
                countsOf(match) === 'notCounted' ? 'textSecondary' : resultColor
              }>
              {result}
            </AppText>
            <AppText
              variant="caption"
              color="textQuiet">{`${kills} / ${deaths} / ${assists}`}</AppText>
          </Column>
        }
        onPress={() => navigation.navigate('MatchDetail', {matchId: match.id})}
      />
    </Column>
  );
});

const styles = StyleSheet.create({
  item: {paddingBottom: space.sm},
  day: {marginTop: space.sm},
  tag: {gap: 2},
  outcome: {alignItems: 'flex-end'},
});

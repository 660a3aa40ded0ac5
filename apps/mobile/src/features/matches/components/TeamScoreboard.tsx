import type {MatchDetail, ScoreboardLine, Side} from '@gma/contract';
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {AppText, Badge, Card, Column, HeroImage, Row} from '@shared/components';
import {colors, radius, space} from '@shared/constants';
import {useHeroLookup} from '@shared/queries/heroes';
import {dotted, grouped, signed} from '@shared/utils/format';
import {MATCHES} from '../strings';

export function TeamScoreboard({
  match,
  side,
  isOwn = true,
}: {
  match: MatchDetail;
  side: Side;
  /** False for a friend's game, whose line keeps its name. */
  isOwn?: boolean;
}): ReactElement {
  const {t} = useTranslation(MATCHES);
  const team = sortBy(
    match.scoreboard.filter(line => line.side === side),
    'position',
  );
  return (
    <Card style={styles.card}>
      <Row>
        <AppText role="heading" variant="cardTitle">
          {t(`detail.side.${side}`)}
        </AppText>
        <Row fill>
          {match.winner === side && (
            <Badge accent="good" label={t('detail.winner')} />
          )}
        </Row>
        <AppText color="textSecondary">
          {t('detail.kills', {count: sumBy(team, 'kills')})}
        </AppText>
      </Row>
      {team.map(line => (
        <PlayerLine
          key={line.slot}
          line={line}
          marked={line.slot === match.slot}
          isOwn={isOwn}
        />
      ))}
    </Card>
  );
}

function PlayerLine({
  line,
  marked,
  isOwn,
}: {
  line: ScoreboardLine;
  marked: boolean;
  isOwn: boolean;
}): ReactElement {
  const {t} = useTranslation(MATCHES);
  const hero = useHeroLookup()(line.hero).name;
  return (
    <Row accessible top gap="md" style={[styles.line, marked && styles.marked]}>
      <HeroImage heroId={line.hero} size={36} />
      <Column fill>
        <Row spread wrap style={styles.lead}>
          <AppText variant="row">{hero}</AppText>
          <AppText variant="row">{`${line.kills} / ${line.deaths} / ${line.assists}`}</AppText>
        </Row>
        <Row>
          <Column fill>
            <AppText
              variant="caption"
              color={line.abandoned ? 'bad' : 'textSecondary'}
              numberOfLines={1}>
              {dotted(
                line.abandoned && t('detail.abandoned'),
                t('detail.level', {level: line.level}),
                marked && isOwn ? t('detail.you') : line.name,
              )}
            </AppText>
          </Column>
          <AppText
            variant="caption"
            color="textSecondary">{`${t('detail.imp')} ${signed(line.imp)}`}</AppText>
        </Row>
        <AppText variant="caption" color="textSecondary">
          {dotted(
            line.netWorth === null
              ? t('detail.gpmValue', {gpm: line.gpm})
              : t('detail.netWorth', {gold: grouped(line.netWorth)}),
            t('detail.lastHits', {
              lastHits: line.lastHits,
              denies: line.denies,
            }),
            line.heroDamage !== null &&
              t('detail.damage', {damage: grouped(line.heroDamage)}),
          )}
        </AppText>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  card: {gap: space.xs},
  line: {
    padding: space.sm,
    marginHorizontal: -space.sm,
    borderRadius: radius.group,
  },
  marked: {backgroundColor: colors.primaryTint},
  lead: {rowGap: 0},
});

import type {ProEntity} from '@gma/contract';
import moment from 'moment';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  AppText,
  ArtTile,
  Badge,
  Card,
  IconTile,
  ListRow,
  Row,
} from '@shared/components';
import {dotted, gameClock} from '@shared/utils/format';
import {PRO} from '../strings';

export function ProRow({
  entity: {kind, name, data},
}: {
  entity: ProEntity;
}): ReactElement {
  const {t} = useTranslation(PRO);
  switch (kind) {
    case 'league':
      return (
        <ListRow
          title={name}
          caption={dotted(
            t('recentGames', {count: data.recentGames}),
            t('lastPlayed', {ago: moment(data.lastPlayedAt).fromNow()}),
          )}
          leading={<IconTile icon="trophy-outline" />}
          trailing={data.isPremium && <Badge label={t('premium')} />}
        />
      );
    case 'team':
      return (
        <ListRow
          title={name}
          caption={dotted(t('rating', data), t('record', data))}
          leading={<ArtTile name={name} imageUrl={data.logoUrl} />}
        />
      );
    case 'player':
      return (
        <ListRow
          title={name}
          caption={dotted(data.team, data.countryCode)}
          leading={<ArtTile name={name} imageUrl={null} />}
        />
      );
    case 'liveGame':
      return (
        <Card accessible testID="live-game">
          <TeamScore team={data.radiant} score={data.radiantScore} />
          <TeamScore team={data.dire} score={data.direScore} />
          <AppText variant="caption" color="textSecondary">
            {data.gameTimeSec > 0
              ? t('gameTime', {time: gameClock(data.gameTimeSec)})
              : t('notStarted')}
          </AppText>
        </Card>
      );
  }
}

function TeamScore({team, score}: {team: string; score: number}): ReactElement {
  return (
    <Row spread>
      <AppText variant="row">{team}</AppText>
      <AppText variant="title">{score}</AppText>
    </Row>
  );
}

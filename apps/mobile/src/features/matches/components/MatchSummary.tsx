import type {MatchDetail} from '@gma/contract';
import moment from 'moment';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  AppText,
  Card,
  Divider,
  Figure,
  GameHeading,
  Row,
} from '@shared/components';
import {COMMON} from '@shared/strings';
import {dotted, gameClock, grouped, signed} from '@shared/utils/format';
import {countsOf, modeLabelOf} from '../services/gameKind';
import {MATCHES} from '../strings';

export function MatchSummary({match}: {match: MatchDetail}): ReactElement {
  const {t} = useTranslation([MATCHES, COMMON]);
  const caption = dotted(
    t(`common:position.${match.position}`),
    t(modeLabelOf(match)),
    gameClock(match.durationSec),
    moment(match.startedAt).format('D\u00a0MMM\u00a0YYYY'),
  );
  const counts = countsOf(match);
  return (
    <Card>
      <GameHeading
        heroId={match.hero}
        result={match.result}
        caption={caption}
      />
      {counts !== 'whole' && (
        <AppText variant="chip" color="warning">
          {t(`common:gameKind.${counts}`)}
        </AppText>
      )}
      <Divider />
      <Row wrap gap="md">
        <Figure
          label={t('detail.kda')}
          value={`${match.kills} / ${match.deaths} / ${match.assists}`}
        />
        <Figure label={t('detail.gpm')} value={grouped(match.gpm)} />
        <Figure label={t('detail.xpm')} value={grouped(match.xpm)} />
        <Figure label={t('detail.imp')} value={signed(match.imp)} />
      </Row>
      <AppText variant="caption" color="textSecondary">
        {t('detail.impNote')}
      </AppText>
    </Card>
  );
}

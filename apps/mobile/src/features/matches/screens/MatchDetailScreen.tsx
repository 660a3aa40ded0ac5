import {Side} from '@gma/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ReviewOffer} from '@features/review/components/ReviewOffer';
import type {ScreenProps} from '@shared/routes';
import {
  PageFrame,
  PageScroll,
  QueryState,
  SimulatedLabel,
} from '@shared/components';
import {ItemTimeline} from '../components/ItemTimeline';
import {MatchSummary} from '../components/MatchSummary';
import {SkillOrder} from '../components/SkillOrder';
import {TeamScoreboard} from '../components/TeamScoreboard';
import {useMatchDetail} from '../queries/matchDetail';
import {MATCHES} from '../strings';

export function MatchDetailScreen({
  route,
}: ScreenProps<'MatchDetail'>): ReactElement {
  const {t} = useTranslation(MATCHES);
  const {matchId} = route.params;
  const query = useMatchDetail(matchId);
  return (
    <PageFrame
      title={t('detail.title', {id: matchId})}
      footer={query.data && <ReviewOffer match={query.data} />}>
      <QueryState query={query}>
        {match => (
          <PageScroll>
            <SimulatedLabel />
            <MatchSummary match={match} />
            {Side.options.map(side => (
              <TeamScoreboard key={side} match={match} side={side} />
            ))}
            <ItemTimeline items={match.items} />
            <SkillOrder match={match} />
          </PageScroll>
        )}
      </QueryState>
    </PageFrame>
  );
}

import {Side} from '@gma/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ItemTimeline} from '@features/matches/components/ItemTimeline';
import {MatchSummary} from '@features/matches/components/MatchSummary';
import {SkillOrder} from '@features/matches/components/SkillOrder';
import {TeamScoreboard} from '@features/matches/components/TeamScoreboard';
import type {ScreenProps} from '@shared/routes';
import {
  PageFrame,
  PageScroll,
  QueryState,
  SimulatedLabel,
} from '@shared/components';
import {isGone} from '@shared/utils/isGone';
import {useFriendGame} from '../queries/friends';
import {FRIENDS} from '../strings';

export function FriendGameScreen({
  route: {params},
}: ScreenProps<'FriendGame'>): ReactElement {
  const {t} = useTranslation(FRIENDS);
  const query = useFriendGame(params.playerId, params.matchId);
  const name = !isGone(query.error) && query.data?.displayName;
  return (
    <PageFrame title={name ? t('game.title', {name}) : t('game.untitled')}>
      <QueryState query={query}>
        {({match}) => (
          <PageScroll>
            <SimulatedLabel />
            <MatchSummary match={match} />
            {Side.options.map(side => (
              <TeamScoreboard
                key={side}
                match={match}
                isOwn={false}
                side={side}
              />
            ))}
            <ItemTimeline items={match.items} />
            <SkillOrder match={match} />
          </PageScroll>
        )}
      </QueryState>
    </PageFrame>
  );
}

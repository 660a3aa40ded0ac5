import type {WeekCause} from '@gma/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {GameLink} from '@features/goals/components/GameLink';
import {AppText, Card, Column, Disclosure} from '@shared/components';
import {gameClock} from '@shared/utils/format';
import {useOpenMoment} from '../hooks/useOpenMoment';
import {COACH} from '../strings';

interface Props {
  title: string;
  causes: WeekCause[];
}

/** What the week's losses or wins shared. Each opens out into its games. */
export function CauseCard({title, causes}: Props): ReactElement | null {
  const {t} = useTranslation(COACH);
  const openMoment = useOpenMoment();
  if (causes.length === 0) {
    return null;
  }
  return (
    <Card title={title} role="region" aria-label={title}>
      {causes.map(({text, games}) => (
        <Column key={text} gap="xs">
          <AppText>{text}</AppText>
          <Disclosure label={t('report.moments', {count: games.length})}>
            {games.map(game => (
              <GameLink
                key={game.matchId}
                game={game}
                onPress={() => void openMoment(game.matchId, game.timeSec)}
                detail={
                  game.timeSec === null
                    ? undefined
                    : t('report.moment', {time: gameClock(game.timeSec)})
                }
              />
            ))}
          </Disclosure>
        </Column>
      ))}
    </Card>
  );
}

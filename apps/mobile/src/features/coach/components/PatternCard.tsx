import type {Pattern} from '@gma/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AddGoalButton} from '@features/goals/components/AddGoalButton';
import {GameLink} from '@features/goals/components/GameLink';
import {
  AppText,
  Badge,
  Card,
  Disclosure,
  Figure,
  NumberedSteps,
  Row,
} from '@shared/components';
import {gameClock, percent, signed} from '@shared/utils/format';
import {COACH} from '../strings';

const COURSES = {
  improving: {accent: 'good', icon: 'trending-up'},
  worsening: {accent: 'warning', icon: 'trending-down'},
} as const;

interface Props {
  pattern: Pattern;
  isFocus: boolean;
}

export function PatternCard({pattern, isFocus}: Props): ReactElement {
  const {t} = useTranslation(COACH);
  const {gamesAffected: affected, gamesMeasured: measured, peerRate} = pattern;
  return (
    <Card role="group" aria-label={pattern.title}>
      <Row spread wrap gap="xs">
        <AppText role="heading" variant="cardTitle">
          {pattern.title}
        </AppText>
        {isFocus && <Badge label={t('patterns.isFocus')} />}
      </Row>
      <Row top wrap>
        <Figure
          value={percent(affected / measured)}
          label={t('patterns.own')}
        />
        {peerRate !== null && (
          <Figure value={percent(peerRate)} label={t('patterns.peers')} />
        )}
        <Figure
          value={t('patterns.points', {
            points: signed(-pattern.costPerGame, 1),
          })}
          label={t('patterns.cost')}
          accent="bad"
        />
      </Row>
      <AppText color="textQuiet">{pattern.evidence}</AppText>
      {pattern.course !== 'steady' && (
        <Row wrap>
          <Badge
            {...COURSES[pattern.course]}
            label={t(`patterns.course.${pattern.course}`)}
          />
          <AppText variant="caption" color="textSecondary">
            {pattern.courseText}
          </AppText>
        </Row>
      )}
      <NumberedSteps steps={pattern.steps} />
      {pattern.goal && <AddGoalButton suggestion={pattern.goal} />}
      <Disclosure label={t('patterns.games', {count: affected})}>
        {pattern.matches.map(game => (
          <GameLink
            key={game.matchId}
            game={game}
            detail={
              game.momentsSec.length > 0
                ? t('patterns.moments', {
                    times: game.momentsSec.map(gameClock).join(', '),
                  })
                : undefined
            }
          />
        ))}
      </Disclosure>
    </Card>
  );
}

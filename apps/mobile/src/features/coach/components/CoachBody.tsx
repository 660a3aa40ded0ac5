import type {Coach} from '@gma/contract';
import {useNavigation, useScrollToTop} from '@react-navigation/native';
import {useRef, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ScrollView} from 'react-native';
import {GoalSection} from '@features/goals/components/GoalSection';
import {
  AppText,
  Callout,
  Card,
  EmptyState,
  IconTile,
  ListRow,
  PageScroll,
  Section,
} from '@shared/components';
import {COACH} from '../strings';
import {FocusCard} from './FocusCard';
import {HeroSection} from './HeroSection';
import {PastFocusCard} from './PastFocusCard';
import {PatternCard} from './PatternCard';
import {ScoreCard} from './ScoreCard';
import {TrendCard} from './TrendCard';

export function CoachBody({coach}: {coach: Coach}): ReactElement {
  const {t} = useTranslation(COACH);
  const navigation = useNavigation();
  const {score, story, focus, patterns} = coach;
  const page = useRef<ScrollView>(null);
  useScrollToTop(page);
  return (
    <PageScroll ref={page}>
      {score !== null && story ? (
        <ScoreCard score={score} story={story} />
      ) : (
        <Card>
          <EmptyState
            icon="whistle-outline"
            title={t('needGames.title')}
            hint={t('needGames.hint', {count: coach.gamesNeeded})}
          />
        </Card>
      )}
      {focus ? (
        <FocusCard focus={focus} />
      ) : (
        <Callout title={t('focus.title')} text={coach.weeklyFocus} />
      )}
      <ListRow
        title={t('reports.title')}
        caption={t('reports.caption')}
        leading={<IconTile icon="calendar-check-outline" />}
        onPress={() => navigation.navigate('Reports')}
      />
      {coach.pastFocuses.length > 0 && (
        <PastFocusCard past={coach.pastFocuses} />
      )}
      {coach.trends && <TrendCard trends={coach.trends} />}
      <GoalSection />
      {coach.heroes && <HeroSection heroes={coach.heroes} />}
      <Section title={t('patterns.title')} hint={t('patterns.hint')}>
        {patterns.map(pattern => (
          <PatternCard
            key={pattern.id}
            pattern={pattern}
            isFocus={pattern.kind === focus?.kind}
          />
        ))}
        {patterns.length === 0 && (
          <Card>
            <AppText color="textSecondary">{t('patterns.none')}</AppText>
          </Card>
        )}
      </Section>
    </PageScroll>
  );
}

import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import type {ReactElement} from 'react';
import {useTimeZoneReport} from '@features/auth/hooks/useTimeZoneReport';
import {CoachScreen} from '@features/coach/screens/CoachScreen';
import {LiveScreen} from '@features/live/screens/LiveScreen';
import {MatchesScreen} from '@features/matches/screens/MatchesScreen';
import {MetaScreen} from '@features/meta/screens/MetaScreen';
import {StatsScreen} from '@features/stats/screens/StatsScreen';
import {HillTabBar} from './HillTabBar';
import type {TabParams} from '@shared/routes';

const Tabs = createBottomTabNavigator<TabParams>();

const renderTabBar = (props: BottomTabBarProps): ReactElement => (
  <HillTabBar {...props} />
);

export function HomeTabs(): ReactElement {
  useTimeZoneReport();
  return (
    <Tabs.Navigator tabBar={renderTabBar} screenOptions={{headerShown: false}}>
      <Tabs.Screen name="Matches" component={MatchesScreen} />
      <Tabs.Screen name="Stats" component={StatsScreen} />
      <Tabs.Screen name="Coach" component={CoachScreen} />
      <Tabs.Screen name="Meta" component={MetaScreen} />
      <Tabs.Screen name="Live" component={LiveScreen} />
    </Tabs.Navigator>
  );
}

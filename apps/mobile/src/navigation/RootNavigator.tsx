import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useEffect, type ReactElement} from 'react';
import {onPlanRefusal} from '@core/api';
import {useToken} from '@core/session';
import {useImportChecked} from '@features/auth/hooks/useImportChecked';
import {ImportCheckScreen} from '@features/auth/screens/ImportCheckScreen';
import {WelcomeScreen} from '@features/auth/screens/WelcomeScreen';
import {ChatScreen} from '@features/chat/screens/ChatScreen';
import {ReportsScreen} from '@features/coach/screens/ReportsScreen';
import {ReportDetailScreen} from '@features/coach/screens/ReportDetailScreen';
import {NotificationHost} from '@features/notifications/components/NotificationHost';
import {InboxScreen} from '@features/notifications/screens/InboxScreen';
import {FriendsScreen} from '@features/friends/screens/FriendsScreen';
import {FriendGameScreen} from '@features/friends/screens/FriendGameScreen';
import {HeroDetailScreen} from '@features/meta/screens/HeroDetailScreen';
import {ProSceneScreen} from '@features/pro/screens/ProSceneScreen';
import {MatchDetailScreen} from '@features/matches/screens/MatchDetailScreen';
import {PaywallScreen} from '@features/paywall/screens/PaywallScreen';
import {ReviewScreen} from '@features/review/screens/ReviewScreen';
import {WalkthroughScreen} from '@features/review/screens/WalkthroughScreen';
import {SettingsScreen} from '@features/settings/screens/SettingsScreen';
import {Spinner} from '@shared/components';
import {colors} from '@shared/constants';
import {HomeTabs} from './HomeTabs';
import {navigationRef, type StackParams} from '@shared/routes';

const Stack = createNativeStackNavigator<StackParams>();

const SCREEN_OPTIONS = {
  headerShown: false,
  animation: 'slide_from_right',
} as const;
const THEME = {
  ...DefaultTheme,
  colors: {...DefaultTheme.colors, background: colors.page},
};

export function RootNavigator(): ReactElement {
  const token = useToken();
  if (token === undefined) {
    return <Spinner />;
  }
  // The key drops every screen, and all that it holds, when the account changes.
  return (
    <NavigationContainer
      key={token}
      ref={navigationRef}
      theme={THEME}
      documentTitle={{enabled: false}}>
      {token === null ? (
        <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
          <Stack.Screen name="Welcome" component={WelcomeScreen} />
        </Stack.Navigator>
      ) : (
        <SignedInStack />
      )}
    </NavigationContainer>
  );
}

function SignedInStack(): ReactElement {
  const [importChecked] = useImportChecked();
  useEffect(
    () => onPlanRefusal(reason => navigationRef.navigate('Paywall', {reason})),
    [],
  );

  if (importChecked === undefined) {
    return <Spinner />;
  }
  return (
    <NotificationHost>
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        {importChecked ? (
          <Stack.Screen name="Home" component={HomeTabs} />
        ) : (
          <Stack.Screen name="ImportCheck" component={ImportCheckScreen} />
        )}
        <Stack.Screen name="MatchDetail" component={MatchDetailScreen} />
        <Stack.Screen name="Review" component={ReviewScreen} />
        {/* A swipe to the right shows the earlier moment here, so only the edge leads back. */}
        <Stack.Screen
          name="Walkthrough"
          component={WalkthroughScreen}
          options={{fullScreenGestureEnabled: false}}
        />
        <Stack.Screen name="Chat" component={ChatScreen} />
        <Stack.Screen name="Reports" component={ReportsScreen} />
        <Stack.Screen name="ReportDetail" component={ReportDetailScreen} />
        <Stack.Screen name="Inbox" component={InboxScreen} />
        <Stack.Screen name="Friends" component={FriendsScreen} />
        <Stack.Screen name="FriendGame" component={FriendGameScreen} />
        <Stack.Screen name="HeroDetail" component={HeroDetailScreen} />
        <Stack.Screen name="ProScene" component={ProSceneScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="Paywall" component={PaywallScreen} />
      </Stack.Navigator>
    </NotificationHost>
  );
}

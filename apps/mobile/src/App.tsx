import {QueryClientProvider} from '@tanstack/react-query';
import {useEffect, type ReactElement} from 'react';
import {StatusBar} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {queryClient} from '@core/api';
import {PlanWatcher} from '@core/billing';
import {watchConnection} from '@core/connectivity';
import {restoreSession, useToken} from '@core/session';
import {sendUnsentSignOuts} from '@features/auth/services/signOut';
import {RootNavigator} from '@navigation/RootNavigator';

export function App(): ReactElement {
  const token = useToken();
  useEffect(() => {
    void restoreSession();
  }, []);
  useEffect(watchConnection, []);
  useEffect(sendUnsentSignOuts, []);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <QueryClientProvider client={queryClient}>
          <StatusBar barStyle="dark-content" />
          {token ? <PlanWatcher key={token} /> : null}
          <RootNavigator />
        </QueryClientProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

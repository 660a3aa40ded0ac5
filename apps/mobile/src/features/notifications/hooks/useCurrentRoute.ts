import type {Route} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {navigationRef} from '@shared/routes';

/** The screen in view, for a part that lives outside the navigator. */
export function useCurrentRoute(): Route<string> | undefined {
  const [route, setRoute] = useState<Route<string>>();
  useEffect(
    () =>
      navigationRef.addListener('state', () =>
        setRoute(navigationRef.getCurrentRoute()),
      ),
    [],
  );
  return route;
}

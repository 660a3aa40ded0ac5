import {useFocusEffect} from '@react-navigation/native';
import {activateKeepAwakeAsync, deactivateKeepAwake} from 'expo-keep-awake';
import noop from 'lodash/noop';
import {useCallback} from 'react';

/** Nobody touches the phone during a game. A browser may refuse, which costs nothing else. */
export function useScreenAwake(isWanted: boolean): void {
  useFocusEffect(
    useCallback(() => {
      if (!isWanted) {
        return undefined;
      }
      const awake = activateKeepAwakeAsync();
      awake.catch(noop);
      return () => void awake.then(() => deactivateKeepAwake()).catch(noop);
    }, [isWanted]),
  );
}

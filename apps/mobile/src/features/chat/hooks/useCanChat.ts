import {onlineManager} from '@tanstack/react-query';
import {useSyncExternalStore} from 'react';

export function useCanChat(): boolean {
  return useSyncExternalStore(
    listener => onlineManager.subscribe(listener),
    () => onlineManager.isOnline(),
  );
}

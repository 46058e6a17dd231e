import {useFocusEffect} from '@react-navigation/native';
import {useApp} from 'hooks';
import {useCallback} from 'react';
import {watchClosely} from 'devices/polling/poller';

/** While the screen is open its device is polled every interval, offline or not. */
export function useCloseWatch(serial: string): void {
  const app = useApp();
  useFocusEffect(useCallback(() => watchClosely(app, serial), [app, serial]));
}

import {useFocusEffect} from '@react-navigation/native';
import {useApp} from 'hooks';
import {useCallback} from 'react';

/** While the screen is open its device is polled every interval, offline or not. */
export function useSteadyPolling(serial: string): void {
  const {poller} = useApp().services;
  useFocusEffect(
    useCallback(() => poller.pollSteadily(serial), [poller, serial]),
  );
}

import {useIsFocused} from '@react-navigation/native';
import {useApp} from 'hooks';
import {useEffect, useState, useSyncExternalStore} from 'react';

type Access = 'asking' | 'allowed' | 'denied' | 'unavailable';

/** Asks for the camera once, and looks again whenever the app comes back, as from Settings. */
export function useCamera() {
  const {permissions, appState} = useApp().platform;
  const [access, setAccess] = useState<Access>('asking');
  const isFocused = useIsFocused();
  const isActive = useSyncExternalStore(appState.onChange, appState.isActive);

  useEffect(() => {
    const ask = async () =>
      (await permissions.hasCamera()) || permissions.askCamera();
    ask().then(
      isAllowed => setAccess(isAllowed ? 'allowed' : 'denied'),
      () => setAccess('unavailable'),
    );
    return appState.onChange(async active => {
      if (active && (await permissions.hasCamera())) {
        setAccess('allowed');
      }
    });
  }, [permissions, appState]);

  return {
    access,
    isActive: isFocused && isActive,
    onUnavailable: () => setAccess('unavailable'),
    retry: () => setAccess('allowed'),
  };
}

import {useIsFocused} from '@react-navigation/native';
import {useApp} from 'hooks';
import {useEffect, useState, useSyncExternalStore} from 'react';

type Access = 'asking' | 'allowed' | 'denied' | 'unavailable';

/** Asks for the camera once, and looks again whenever the app comes back, as from Settings. */
export function useCamera() {
  const {permissions, handset} = useApp().platform;
  const [access, setAccess] = useState<Access>('asking');
  const isFocused = useIsFocused();
  const isInFront = useSyncExternalStore(
    handset.onFrontChange,
    handset.isInFront,
  );

  useEffect(() => {
    const ask = async () =>
      (await permissions.hasCamera()) || permissions.askCamera();
    ask().then(
      isAllowed => setAccess(isAllowed ? 'allowed' : 'denied'),
      () => setAccess('unavailable'),
    );
    return handset.onFrontChange(async inFront => {
      if (inFront && (await permissions.hasCamera())) {
        setAccess('allowed');
      }
    });
  }, [permissions, handset]);

  return {
    access,
    isActive: isFocused && isInFront,
    onUnavailable: () => setAccess('unavailable'),
    retry: () => setAccess('allowed'),
  };
}

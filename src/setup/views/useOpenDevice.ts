import {useAppNavigation} from 'hooks';
import type {DeviceViewProps} from './props';

/** Opens Device Detail. In a box run Back returns to the run, and otherwise setup ends. */
export function useOpenDevice({state, label: {serial}}: DeviceViewProps) {
  const navigation = useAppNavigation();
  return () =>
    state.finished.some(one => one.serial !== serial)
      ? navigation.navigate('DeviceDetail', {serial})
      : navigation.popTo('DeviceDetail', {serial});
}

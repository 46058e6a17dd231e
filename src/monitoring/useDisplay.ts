import {useAppSelector} from 'hooks';
import {useMemo} from 'react';
import {selectSettings} from 'settings/state';
import {displayOf} from './display';

export function useDisplay(unit: string | null) {
  const {temperatureUnit} = useAppSelector(selectSettings);
  return useMemo(
    () => displayOf(unit, temperatureUnit),
    [unit, temperatureUnit],
  );
}

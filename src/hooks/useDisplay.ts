import {useAppSelector} from './useApp';
import {useMemo} from 'react';
import {selectSettings} from 'storage/preferences';
import {displayOf} from 'analysis/display';

export function useDisplay(unit: string | null) {
  const units = useAppSelector(selectSettings);
  return useMemo(() => displayOf(unit, units), [unit, units]);
}

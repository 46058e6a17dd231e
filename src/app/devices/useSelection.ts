import {useFocusEffect, useNavigation} from '@react-navigation/native';
import {useCallback, useLayoutEffect} from 'react';
import {BackHandler, Platform} from 'react-native';
import {useListState} from './listState';

/** The chosen serials, or undefined while nothing is being selected. Android's Back ends it. */
export function useSelection() {
  const {chosen, setChosen} = useListState();
  const isSelecting = chosen !== undefined;
  const navigation = useNavigation();
  // The selection's actions take the place of the tabs.
  useLayoutEffect(() => {
    navigation.setOptions({
      tabBarStyle: isSelecting ? {display: 'none'} : undefined,
    });
    return () => navigation.setOptions({tabBarStyle: undefined});
  }, [navigation, isSelecting]);
  useFocusEffect(
    useCallback(() => {
      const handler =
        isSelecting && Platform.OS === 'android'
          ? BackHandler.addEventListener('hardwareBackPress', () => {
              setChosen(undefined);
              return true;
            })
          : undefined;
      return () => handler?.remove();
    }, [isSelecting, setChosen]),
  );
  const toggle = useCallback(
    (serial: string) =>
      setChosen((before = []) =>
        before.includes(serial)
          ? before.filter(one => one !== serial)
          : [...before, serial],
      ),
    [setChosen],
  );
  return {chosen, setChosen, toggle};
}

import {useNavigation} from '@react-navigation/native';
import type {StackNavigationProp} from '@react-navigation/stack';
import type {Routes} from 'runtime/routes';
import {createContext, useContext} from 'react';
import {useSelector} from 'react-redux';
import type {AppContext, RootState} from 'runtime/context';

export const RunningAppContext = createContext<AppContext | undefined>(
  undefined,
);

export function useApp(): AppContext {
  const app = useContext(RunningAppContext);
  if (!app) {
    throw new Error('useApp needs a running app.');
  }
  return app;
}

export const useAppSelector = useSelector.withTypes<RootState>();

export const useAppNavigation = () =>
  useNavigation<StackNavigationProp<Routes>>();

import type {NavigatorScreenParams} from '@react-navigation/native';
import type {
  StackNavigationOptions,
  StackScreenProps,
} from '@react-navigation/stack';
import type {ComponentType} from 'react';

export type TabRoutes = {
  Devices: undefined;
  MyFiles: undefined;
  Settings: undefined;
};

/** Each folder adds its screens with `declare module`. Their parameters never hold a secret. */
export interface RouteParams {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
}

/** The same as a plain type, which React Navigation needs. */
export type Routes = {[Name in keyof RouteParams]: RouteParams[Name]};

export type ScreenProps<Name extends keyof Routes> = StackScreenProps<
  Routes,
  Name
>;

/** What a capability adds to the stack. */
export type Screens<Own> = {
  [Name in keyof Own & keyof Routes]: {
    component: ComponentType<ScreenProps<Name>>;
    options: StackNavigationOptions;
  };
};

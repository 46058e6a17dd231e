import {createSelector} from '@reduxjs/toolkit';
import {EmptyState, Page} from 'components';
import {devices} from 'devices';
import {files} from 'files';
import {MyFilesScreen} from 'files/ui';
import {useAppSelector, useHasLargeText, useIsShort} from 'hooks';
import type {ReactNode} from 'react';
import {strings} from 'strings';
import {DevicesScreen} from '../devices/DevicesScreen';
import {Banners} from './banners';
import {Header} from './header';
import {useIsWide} from './useIsWide';

const MyFiles = ({banners}: {banners?: ReactNode}) => (
  <>
    <Header title={strings.common.tabs.files} />
    {banners}
    <MyFilesScreen />
  </>
);

const hasAny = (rows: object) => Object.keys(rows).length > 0;

/** The tabs whose list stands beside the stack in a wide window. */
export const LISTS = {
  Devices: {
    List: DevicesScreen,
    hasRows: createSelector(devices.all, hasAny),
    icon: 'access-point',
  },
  MyFiles: {
    List: MyFiles,
    hasRows: createSelector(files.all, hasAny),
    icon: 'file-outline',
  },
} as const;

export type ListName = keyof typeof LISTS;

/** An empty list opens nothing, and a turned phone has no room for two panes of large text. */
export function useStandsAside(name: ListName): boolean {
  const isShort = useIsShort();
  const hasLargeText = useHasLargeText();
  const hasRoom = useIsWide() && !(isShort && hasLargeText);
  return useAppSelector(state => hasRoom && LISTS[name].hasRows(state));
}

function ListTab({name}: {name: ListName}) {
  const {List, icon} = LISTS[name];
  return useStandsAside(name) ? (
    <>
      <Header />
      <Banners />
      <Page>
        <EmptyState
          icon={icon}
          tone="muted"
          title={strings.common.choose[name]}
        />
      </Page>
    </>
  ) : (
    <List banners={<Banners />} />
  );
}

export const DevicesTab = () => <ListTab name="Devices" />;
export const MyFilesTab = () => <ListTab name="MyFiles" />;

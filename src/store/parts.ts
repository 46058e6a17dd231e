import {combineReducers} from '@reduxjs/toolkit';
import * as settings from 'settings/state';
import * as devices from 'devices/state';
import * as discovery from 'discovery/state';
import * as files from 'files/state';
import * as firmware from 'firmware/state';
import * as history from 'monitoring/history/state';
import * as alerts from 'monitoring/alerts/state';
import * as coldChain from 'monitoring/coldChain/state';
import * as tanks from 'monitoring/tanks/state';
import {Unread, type Rows, type Table} from 'tools/table';
import {storageHealth} from './storageHealth';

export const reducer = combineReducers({
  storageHealth,
  ...settings.reducers,
  ...devices.reducers,
  ...discovery.reducers,
  ...files.reducers,
  ...firmware.reducers,
  ...history.reducers,
  ...alerts.reducers,
  ...coldChain.reducers,
  ...tanks.reducers,
});

export type RootState = ReturnType<typeof reducer>;

/** The parts of the state that are stored. */
export const tables: Table[] = [
  ...settings.tables,
  ...devices.tables,
  ...discovery.tables,
  ...files.tables,
  ...firmware.tables,
  ...history.tables,
  ...alerts.tables,
  ...coldChain.tables,
  ...tanks.tables,
];

/** The same state, for code that treats every table alike. */
export const asTables = (state: RootState) =>
  state as unknown as Record<string, Rows<unknown>>;

export const rowOf = (state: RootState, table: string, id: string) =>
  Unread.open(asTables(state)[table][id]);

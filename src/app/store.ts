import {combineReducers} from '@reduxjs/toolkit';
import * as preferences from 'storage/preferences';
import * as backup from 'backup/state';
import * as devices from 'devices/state';
import * as discovery from 'discovery/state';
import * as files from 'files/state';
import * as firmware from 'firmware/state';
import * as history from 'history/state';
import * as alerts from 'monitors/state';
import * as coldChain from 'coldChain/state';
import * as settings from 'settings/state';
import * as watch from 'watch/state';
import * as tanks from 'tanks/state';
import type {Table} from 'storage/table';
import * as health from 'storage/health';

export const reducer = combineReducers({
  ...health.reducers,
  ...preferences.reducers,
  ...backup.reducers,
  ...devices.reducers,
  ...discovery.reducers,
  ...files.reducers,
  ...firmware.reducers,
  ...history.reducers,
  ...alerts.reducers,
  ...coldChain.reducers,
  ...settings.reducers,
  ...tanks.reducers,
  ...watch.reducers,
});

/** The parts of the state that are stored. */
export const tables: Table[] = [
  ...health.tables,
  ...preferences.tables,
  ...devices.tables,
  ...discovery.tables,
  ...files.tables,
  ...firmware.tables,
  ...history.tables,
  ...alerts.tables,
  ...coldChain.tables,
  ...settings.tables,
  ...tanks.tables,
  ...watch.tables,
];

import {combineReducers} from '@reduxjs/toolkit';
import * as preferences from 'storage/preferences';
import * as backup from 'backup';
import * as devices from 'devices';
import * as discovery from 'discovery';
import * as files from 'files';
import * as firmware from 'firmware';
import * as history from 'history';
import * as alerts from 'monitors';
import * as coldChain from 'coldChain';
import * as settings from 'settings';
import * as watch from 'watch';
import * as tanks from 'tanks';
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
  ...backup.tables,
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

import {tellOfCutUpdates} from './cutShort';

export const firmwareWatchers = [tellOfCutUpdates];

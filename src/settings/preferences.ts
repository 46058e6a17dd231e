import {LENGTH_UNITS, VOLUME_UNITS} from 'analysis/display';
import type {Choice, IconName} from 'components';
import {strings} from 'strings';
import type {Preferences} from 'storage/preferences';

const {refresh, theme, unit, volume, length} = strings.settings;

export interface Preference {
  key: keyof Preferences;
  title: string;
  icon: IconName;
  choices: Choice<Preferences[keyof Preferences]>[];
}

/** The rows of Settings that open a list of choices. */
export const PREFERENCES: Preference[] = [
  {
    key: 'refreshSeconds',
    title: refresh.title,
    icon: 'timer-outline',
    choices: [2, 3, 5, 10, 15, 20, 30].map(value => ({
      value,
      title: refresh.seconds(value),
    })),
  },
  {
    key: 'temperatureUnit',
    title: unit.title,
    icon: 'thermometer',
    choices: [
      {value: '°C', title: unit.celsius},
      {value: '°F', title: unit.fahrenheit},
    ],
  },
  {
    key: 'volumeUnit',
    title: volume.title,
    icon: 'cup-water',
    choices: VOLUME_UNITS.map(value => ({value, title: volume[value]})),
  },
  {
    key: 'lengthUnit',
    title: length.title,
    icon: 'ruler',
    choices: LENGTH_UNITS.map(value => ({value, title: length[value]})),
  },
  {
    key: 'theme',
    title: theme.title,
    icon: 'theme-light-dark',
    choices: (['system', 'light', 'dark'] as const).map(value => ({
      value,
      title: theme[value],
    })),
  },
];

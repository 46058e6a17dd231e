import type {Choice, IconName} from 'components';
import {strings} from 'strings';
import type {Preferences} from 'storage/preferences';

const {refresh, theme, unit} = strings.settings;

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
    key: 'theme',
    title: theme.title,
    icon: 'theme-light-dark',
    choices: (['system', 'light', 'dark'] as const).map(value => ({
      value,
      title: theme[value],
    })),
  },
];

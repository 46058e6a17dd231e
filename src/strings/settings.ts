import {counted} from 'tools/format';

export const settings = {
  sections: {display: 'Display', data: 'Your data', about: 'About'},
  refresh: {
    title: 'Status refresh interval',
    seconds: (count: number) => `${count} seconds`,
  },
  theme: {
    title: 'Theme',
    system: 'Same as the phone',
    light: 'Light',
    dark: 'Dark',
  },
  unit: {
    title: 'Temperature unit',
    celsius: 'Celsius (°C)',
    fahrenheit: 'Fahrenheit (°F)',
  },
  volume: {
    title: 'Volume unit',
    L: 'Litres',
    'US gal': 'US gallons',
    'imp gal': 'Imperial gallons',
  },
  length: {title: 'Length unit', cm: 'Centimetres', in: 'Feet and inches'},
  clear: {
    title: 'Clear all files',
    detail: (count: number, size: string) =>
      count === 0 ? 'My Files is empty' : `${counted(count, 'file')}, ${size}`,
    question: 'Clear all files?',
    body: 'Everything in My Files is deleted from this phone. History and alarm records stay.',
    confirm: 'Clear',
    done: 'My Files is empty',
  },
  version: 'App version',
  notices: 'Open-source notices',
};

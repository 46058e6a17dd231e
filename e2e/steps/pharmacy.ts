/** Five units whose logs are written here, and a clock that the app shares with them. */
import type {Page} from '@playwright/test';
import type {Site} from '../../standin';

const STEP = 10 * 60_000;
const HOUR = 3_600_000;

/** An hour of November 2026 in Berlin, where that month has one offset. Day 0 is 31 October. */
export const november = (day: number, hour = 0) =>
  Date.UTC(2026, 10, day) + (hour - 1) * HOUR;

/** On the night of the 12th, for two hours. */
const isPowerCut = (time: number) =>
  time >= november(12, 2) && time < november(12, 4);

/** The freezer's logger has no rows for five hours of the 20th. */
const isLost = (name: string, time: number) =>
  name === 'Freezer' && time >= november(20, 10) && time < november(20, 15);

/** Each unit's probes: the label, the usual temperature, and what a power cut takes it to. */
export const UNITS: Record<string, [string, number, number?][]> = {
  'Back fridge': [['Temperature', 4.2, 9.4]],
  'Combined unit': [
    ['Fridge', 5],
    ['Freezer', -22],
  ],
  Freezer: [['Temperature', -25]],
  'Front fridge': [['Temperature', 4.8, 11.3]],
  'Insulin fridge': [['Temperature', 3.6]],
};

function valuesAt(name: string, time: number) {
  const day = Math.floor((time - november(0)) / (24 * HOUR));
  const swing = (0.6 + (Math.abs(day) % 5) / 5) * Math.sin(time / HOUR);
  return UNITS[name].map(([, usual, warm]) =>
    warm && isPowerCut(time) ? warm : Number((usual + swing).toFixed(1)),
  );
}

export function logOf(name: string, until: number) {
  const lines = [`Time,${UNITS[name].map(([label]) => `${label} (°C)`)}`];
  for (let time = november(-2); time <= until; time += STEP) {
    if (!isLost(name, time)) {
      lines.push(`${new Date(time).toISOString()},${valuesAt(name, time)}`);
    }
  }
  return `${lines.join('\n')}\n`;
}

/** Gives a function that closes the app, lets time go by up to a moment, and opens it again. */
export async function startPharmacy(page: Page, site: Site) {
  const devices = [];
  for (const name of Object.keys(UNITS)) {
    devices.push(await site.add({kind: 'fridge', name, logDays: 0}));
  }
  return async (time: number) => {
    await page.goto('about:blank');
    const ahead = time - Date.now();
    site.now = () => Date.now() + ahead;
    await page.clock.setSystemTime(time);
    for (const device of devices) {
      const values = valuesAt(device.name, time);
      device.clock = now => now - (now % STEP);
      device.setFiles({'log.csv': logOf(device.name, time)});
      device.setReadings(
        UNITS[device.name].map(([label], index) => ({
          key: label.toLowerCase(),
          label,
          value: values[index],
          unit: '°C',
        })),
      );
    }
    await page.goto('/');
  };
}

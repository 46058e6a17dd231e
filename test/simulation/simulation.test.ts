import {runSeed} from './run';

/** Between them: a healthy month, a UTC log, garbled and half-written files, a stuck probe and a slow log. */
const SEEDS = [1, 9, 14, 27, 130];

test.each(SEEDS)(
  'the app is right through the month of seed %d',
  async seed => {
    const {faults, healthyMonths, healthyMonthsGreen} = await runSeed(seed);
    expect(faults.map(({text}) => text)).toEqual([]);
    expect(healthyMonthsGreen).toBe(healthyMonths);
  },
);

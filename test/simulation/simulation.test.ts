import {runSeed} from './run';

const SEEDS = [1, 2, 4, 6, 9, 14];

test.each(SEEDS)(
  'the app is right through the month of seed %d',
  async seed => {
    const {faults, healthyMonths, healthyMonthsGreen} = await runSeed(seed);
    expect(faults.map(({text}) => text)).toEqual([]);
    expect(healthyMonthsGreen).toBe(healthyMonths);
  },
);

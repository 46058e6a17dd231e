/** Faults that the simulation found, each in its smallest form. */
import {startLogger} from 'history/testing/logger';
import {at, csv} from 'history/testing/rig';
import {HOUR, SECOND} from 'tools/time';

test('a row that the phone has not read yet is not passed over in green', async () => {
  const logger = await startLogger({minute: 600, warm: [[605, 608]]});
  await logger.watch();
  logger.platform.appState.setActive(false);
  await logger.until(609);
  logger.platform.appState.setActive(true);
  await logger.pass(10 * SECOND);
  for (let second = 0; second < 90; second++) {
    await logger.pass(SECOND);
    expect(logger.tones()).not.toContain('good');
  }
  await logger.sync();
  expect(logger.alarms()).toEqual([605]);
});

test('a finished log that arrives half zeros twice is fetched again the next day', async () => {
  const logger = await startLogger();
  const rows = Array.from({length: 120}, (_, row) => [
    5 * row,
    row === 100 ? 14 : 5,
  ]);
  logger.device.putFile('log.csv', csv(rows), at(595));
  logger.device.set({download: 'halfZeros'});
  await logger.watch();
  await logger.sync();
  expect(logger.alarms()).toEqual([]);
  logger.device.heal();
  await logger.restart(25 * HOUR);
  await logger.pass(10 * SECOND);
  expect(logger.alarms()).toEqual([500]);
});

import {selectHeadline} from 'coldChain/headline';
import {HOUR, MINUTE} from 'tools/time';
import {choose} from './choices';
import {selectDeviceZone, selectDrift, selectSync} from './selectors';
import {putPhoneIn, startLogger} from './testing/logger';
import {at, SERIAL} from './testing/rig';

const driftOf = ({app}) => {
  const drift = selectDrift(app.getState(), SERIAL);
  return drift && Math.round(drift / MINUTE);
};

describe('a clock that is off', () => {
  test('by 15 minutes slow is "No alarm", with its drift shown, also after a restart', async () => {
    const logger = await startLogger({ahead: -15});
    await logger.watch();
    expect([logger.verdict(), logger.tones()]).toEqual(['noAlarm', ['good']]);
    expect(driftOf(logger)).toBe(-15);
    logger.device.set({powerOff: true});
    await logger.restart();
    expect(driftOf(logger)).toBe(-15);
  });

  test('by under 2 minutes is not shown, and a sensor that stands still is no drift', async () => {
    const logger = await startLogger({ahead: 1.5});
    await logger.watch();
    expect(driftOf(logger)).toBeNull();
    logger.device.set({frozenAt: Date.now()});
    await logger.pass(20 * MINUTE);
    expect(driftOf(logger)).toBeNull();
  });

  test.each([-8, -3, 3, 8])(
    'by %d minutes makes one alarm of one excursion',
    async ahead => {
      const logger = await startLogger({ahead, warm: [[604, 606]]});
      await logger.watch();
      await logger.until(620);
      await logger.sync();
      expect(logger.alarms()).toEqual([604]);
      expect(logger.platform.notifier.shown).toHaveLength(1);
    },
  );

  test('by 30 minutes fast is not green once the device goes off', async () => {
    const logger = await startLogger({ahead: 30});
    await logger.watch();
    expect([logger.tones(), driftOf(logger)]).toEqual([['good'], 30]);
    logger.device.set({powerOff: true});
    await logger.pass(2 * MINUTE);
    expect(logger.tones()).not.toContain('good');
  });

  test.each([120, 3 * 1440])(
    'on the phone, by %d minutes for two visits, doubles nothing',
    async behind => {
      const starts = [6000, 6300, 6600, 6900];
      const logger = await startLogger({
        minute: 5900,
        warm: starts.map(start => [start, start + 20]),
      });
      await logger.watch();
      for (const [visit, start] of starts.entries()) {
        logger.platform.appState.setActive(false);
        logger.setAhead([1, 2].includes(visit) ? behind : 0);
        await logger.restart(at(start + 10) - logger.device.clock(Date.now()));
        await logger.pass(2 * MINUTE);
        await logger.sync();
      }
      expect(logger.alarms()).toEqual(starts);
      expect(selectHeadline(logger.app.getState(), SERIAL).lines).toContain(
        '4 alarms not reviewed',
      );
      expect(driftOf(logger)).toBeNull();
    },
  );
});

describe('a log that states no zone', () => {
  const wallAt = hours => time =>
    new Date(time + hours * HOUR).toISOString().slice(0, 16).replace('T', ' ');
  const zoneOf = ({app}) => selectDeviceZone(app.getState(), SERIAL).name;
  const warm = [
    [100, 130],
    [590, 610],
  ];

  test.each([
    ['America/Chicago', 0, 'UTC'],
    ['Europe/Berlin', 0, 'UTC'],
    ['Europe/Berlin', 1, 'Europe/Berlin'],
  ])(
    'on a phone in %s, at UTC+%d, is read as %s',
    async (phone, hours, zone) => {
      putPhoneIn(phone);
      const logger = await startLogger({warm, stamp: wallAt(hours)});
      await logger.watch();
      expect([zoneOf(logger), logger.doubts()]).toEqual([zone, []]);
      expect(logger.alarms()).toEqual([100, 590]);

      putPhoneIn('Asia/Tokyo');
      await logger.until(620);
      await logger.sync();
      expect([zoneOf(logger), logger.alarms()]).toEqual([zone, [100, 590]]);
    },
  );

  test('is asked about if neither zone fits, and is Incomplete until then', async () => {
    putPhoneIn('Europe/Berlin');
    const logger = await startLogger({stamp: wallAt(3)});
    await logger.watch();
    expect(selectSync(logger.app.getState(), SERIAL).question).toEqual({
      about: 'zone',
    });
    expect([logger.verdict(), logger.doubts()]).toEqual([
      'incomplete',
      ['zoneUnknown'],
    ]);
    choose(logger.app, SERIAL, {zone: '+03:00'});
    await logger.pass(MINUTE);
    expect([logger.verdict(), logger.doubts()]).toEqual(['noAlarm', []]);
  });

  test("takes the phone's zone where there is nothing to compare", async () => {
    putPhoneIn('Europe/Berlin');
    const logger = await startLogger();
    logger.device.putFile(
      'log.csv',
      'Time,Temp (°C)\n2024-01-20 10:00,5\n2024-01-20 10:05,5\n',
    );
    await logger.watch();
    expect([zoneOf(logger), logger.doubts()]).toEqual(['Europe/Berlin', []]);
  });
});

import fc from 'fast-check';
import {DirectLink, Site, TANK, type DeviceOptions} from '.';
import {DAY, HOUR, MINUTE} from './sensors/sensor';
import {textOf} from './transport';

const EPOCH = Date.UTC(2026, 2, 10, 9);

async function deviceAt(options: DeviceOptions, epoch = EPOCH) {
  const site = new Site(new DirectLink(), {
    now: () => epoch,
    utcOffsetMinutes: 0,
  });
  const device = await site.add(options);
  await site.close();
  const rows = () =>
    device
      .files()
      .flatMap(({bytes}) => textOf(bytes).trim().split('\r\n').slice(1))
      .map(line => line.split(','))
      .map(([time, value]) => ({time: Date.parse(time), value: Number(value)}));
  return {site, device, rows};
}

test('a fridge leaves 2 to 8 °C once, in the night, and only if asked', () =>
  fc.assert(
    fc.asyncProperty(
      fc.stringMatching(/^[A-Z\d]{6}$/),
      fc.integer({min: EPOCH, max: EPOCH + 400 * DAY}),
      fc.boolean(),
      async (serial, epoch, excursion) => {
        const {rows} = await deviceAt(
          {kind: 'fridge', serial, excursion},
          epoch,
        );
        const out = rows().filter(({value}) => value <= 2 || value >= 8);
        expect(out.length > 20).toBe(excursion);
        out.forEach(({time}, index) => {
          expect(time).toBe(out[0].time + index * 5 * MINUTE);
          expect(time % DAY).toBeLessThan(5 * HOUR);
          expect(epoch - time).toBeLessThan(28 * HOUR);
        });
      },
    ),
    {seed: 7, numRuns: 12},
  ));

test('the log grows, and its new row is the live reading', async () => {
  const {site, device, rows} = await deviceAt({kind: 'fridge'});
  const before = rows();
  site.now = () => EPOCH + 5 * MINUTE;
  expect(rows()).toEqual([
    ...before,
    {time: site.now(), value: device.readings()[0].value},
  ]);
  expect(device.files().map(({name}) => name)).toEqual([
    'log-2026-01.csv',
    'log-2026-02.csv',
    'log-2026-03.csv',
  ]);
});

test('a reading that is set shows live and in the log', async () => {
  const {device, rows} = await deviceAt({kind: 'fridge'});
  device.setReading('temperature', 9, {from: EPOCH - 10 * MINUTE});
  expect(device.readings()[0].value).toBe(9);
  expect(rows().filter(({value}) => value === 9)).toHaveLength(3);
});

test.each([0, 8])('a tank that leaks %d L/h loses what it says', async leak => {
  const {device} = await deviceAt({
    kind: 'tank',
    tankUnit: 'L',
    leakLitresPerHour: leak,
  });
  const litres = (time: number) => device.readings(time + 1)[0].value!;
  const perDay = (litres(EPOCH - 5 * DAY) - litres(EPOCH)) / 5;
  expect(Math.abs(perDay - TANK.litresPerDay - 24 * leak)).toBeLessThan(30);
  const refill = EPOCH - 6 * DAY + HOUR;
  expect(litres(refill + HOUR) - litres(refill - HOUR)).toBeGreaterThan(1500);
});

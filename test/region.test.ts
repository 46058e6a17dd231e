/** The region changes how things are written, and nothing that is judged, stored or exported. */
import {displayOf} from 'analysis/display';
import {periodCsv} from 'charts/exportPeriod';
import {reportOn} from 'coldChain/testing/pdf';
import {at, DAY, SERIAL, startFridge, steady} from 'coldChain/testing/rig';
import {optionalShownInput} from 'components/inputRules';
import fc from 'fast-check';
import {readFileSync} from 'node:fs';
import {join} from 'node:path';
import {selectSettings, settingsChanged} from 'storage/preferences';
import {formatClock} from 'tools/format';
import {DEFAULT_REGION, region, setRegion} from 'tools/region';
import {parseTyped, typedText} from 'tools/typed';
import {UTC} from 'tools/zone';
import {startTestApp, startTestSite} from './app';
import {createNodePlatform} from './nodePlatform';
import {storageOf} from './records/phone';
import {REGIONS} from './regions';

const TAGS = Object.keys(REGIONS);
const METRIC = {temperatureUnit: '°C', volumeUnit: 'L', lengthUnit: 'cm'};
const US = {temperatureUnit: '°F', volumeUnit: 'US gal', lengthUnit: 'in'};

afterEach(() => setRegion(DEFAULT_REGION));

/** The person changes the phone's region, and comes back to the app. */
function moveTo({platform}, tag) {
  platform.readRegion = () => REGIONS[tag];
  platform.appState.setActive(false);
  platform.appState.setActive(true);
}

describe('units', () => {
  async function startIn(tag, rows = {}) {
    const site = await startTestSite();
    const platform = createNodePlatform(site, {region: REGIONS[tag]});
    await platform.storage.write(rows);
    return startTestApp({site, platform});
  }
  const unitsOf = ({app}) => selectSettings(app.getState());

  test.each([
    ['en-US', US],
    ['de-DE', METRIC],
  ])(
    'a new install in %s takes its own, and keeps them abroad',
    async (tag, units) => {
      const phone = await startIn(tag);
      expect(unitsOf(phone)).toMatchObject(units);
      await phone.addSaved({kind: 'fridge', logDays: 1});
      phone.platform.region = REGIONS[tag === 'en-US' ? 'de-DE' : 'en-US'];
      expect(unitsOf(await phone.restart())).toMatchObject(units);
    },
  );

  test.each([true, false])(
    'a US install of 1.0.0 keeps what it showed (stored preferences: %s)',
    async stored => {
      const rows = JSON.parse(
        readFileSync(
          join(__dirname, 'released/format-1/keyValues.json'),
          'utf8',
        ),
      );
      if (!stored) {
        delete rows['settings/app'];
      }
      const phone = await startIn('en-US', rows);
      expect(unitsOf(phone)).toMatchObject(METRIC);
      expect(unitsOf(await phone.restart())).toMatchObject(METRIC);
      expect(region().paper).toBe('letter');
    },
  );

  test('a US install that chose metric keeps it', async () => {
    const phone = await startIn('en-US');
    phone.app.dispatch(settingsChanged(phone.app.getState(), METRIC));
    expect(unitsOf(await phone.restart())).toMatchObject(METRIC);
  });
});

describe('an alarm', () => {
  const outcomes = {};

  test.each([
    ['en-GB', /^\d+ [A-Z][a-z]+ 20\d\d, \d\d:\d\d/, '11.5 °C'],
    ['de-DE', /^\d+ [A-Z][a-z]+ 20\d\d, \d\d:\d\d/, '11,5 °C'],
    ['en-US', /^[A-Z][a-z]+ \d+, 20\d\d, \d+:\d\d [AP]M/, '11.5 °C'],
  ])(
    'is worded for %s, and is judged, stored and exported as anywhere',
    async (tag, when, peak) => {
      const fridge = await startFridge();
      moveTo(fridge, tag);
      const warm = minute =>
        minute >= 120 && minute < 900 ? 11.5 : 5 + (minute % 20) / 100;
      await fridge.log(steady(0, 60, warm));
      await fridge.pick();
      await fridge.log(steady(0, DAY, warm));
      await fridge.review();
      await fridge.check();

      expect(fridge.notified().at(-1).body).toContain(peak);
      const report = await reportOn(fridge, 0, DAY);
      expect(report).toContain(peak);
      expect(report).toMatch(new RegExp(when.source.slice(1)));

      const period = {start: at(0), end: at(DAY)};
      const csv = await fridge.finish(
        periodCsv(fridge.app, SERIAL, [fridge.probeOf().series], period),
      );
      await fridge.finish(fridge.app.services.storage.save());
      outcomes[tag] = {
        verdict: fridge.verdictOn(0, DAY),
        csv: Buffer.from(csv).toString(),
        stored: await storageOf(fridge),
      };
      expect(outcomes[tag].verdict.verdict).toBe('alarm');
      expect(outcomes[tag].csv).toContain(',11.5\r\n');
      expect(outcomes[tag]).toEqual(Object.values(outcomes)[0]);
    },
  );
});

describe.each(TAGS)('in %s', tag => {
  beforeEach(() => setRegion(REGIONS[tag]));

  test('a field reads back what it shows', () =>
    fc.assert(
      fc.property(fc.integer({min: -5e6, max: 5e6}), thousandths => {
        expect(parseTyped(typedText(thousandths / 1000))).toBe(
          thousandths / 1000,
        );
      }),
      {seed: 1, numRuns: 2000},
    ));

  test('a whole number copied from the screen is read right or refused', () =>
    fc.assert(
      fc.property(fc.integer({min: 0, max: 99_999}), litres => {
        const {number, parse} = displayOf('L', '°C');
        expect([litres, undefined]).toContain(parse(number(litres)));
      }),
      {seed: 1, numRuns: 2000},
    ));

  test.each(['1,500', '1.500'])('%s is asked about', text => {
    const {error} = optionalShownInput(displayOf('L', '°C')).safeParse(text);
    expect(error.issues[0].message).toBe(
      `Enter 1500 or ${tag === 'de-DE' ? '1,5' : '1.5'}, whichever you mean`,
    );
  });
});

test('a decimal comma reaches every way of writing a value', () => {
  setRegion(REGIONS['de-DE']);
  const litres = displayOf('L', METRIC);
  expect(litres.text(2500)).toBe('2.500 L');
  expect(litres.exact(1000)).toBe('1.000 L');
  expect(litres.rounded(5.44)).toBe('5,4 L');
  expect(displayOf('°C', METRIC).text(8.04, [8])).toBe('8,04 °C');
  expect(displayOf('hPa', METRIC).text(1000)).toBe('1.000 hPa');
  const length = displayOf('cm', US);
  expect(length.text(161.29)).toBe(`5'3,5"`);
  expect(length.parse(`5'3,5"`)).toBe(161.29);
});

test('noon and midnight are 12 on a 12-hour clock', () => {
  setRegion(REGIONS['en-US']);
  expect(
    [0, 12].map(hour => formatClock(Date.UTC(2027, 0, 6, hour), UTC)),
  ).toEqual(['12:00 AM', '12:00 PM']);
});

import {formatDateTime, formatNumber} from 'tools/format';
import {DEFAULT_REGION, setRegion} from 'tools/region';
import {UTC} from 'tools/zone';
import {locale} from '../../test/native/localize';
import {REGIONS} from '../../test/regions';
import {readRegion} from './region';

afterEach(() => setRegion(DEFAULT_REGION));

function read(tag, more = {}) {
  const [language, country] = tag.split('-');
  locale.set({language, country, ...more});
  return readRegion();
}

test.each(Object.entries(REGIONS))('%s', (tag, region) =>
  expect(read(tag)).toEqual(region),
);

test.each([
  ['en-CA', 'Jan 6, 2027, 9:05 PM', '12,500.5', 6, 'letter'],
  ['fr-CA', '6 Jan 2027, 21:05', '12\u00a0500,5', 6, 'letter'],
  ['en-AU', '6 Jan 2027, 9:05 PM', '12,500.5', 0, 'a4'],
  ['ja-JP', 'Jan 6, 2027, 21:05', '12,500.5', 6, 'a4'],
  ['hu-HU', 'Jan 6, 2027, 21:05', '12\u00a0500,5', 0, 'a4'],
  ['he-IL', '6 Jan 2027, 21:05', '12,500.5', 6, 'a4'],
  ['ar-EG', '6 Jan 2027, 9:05 PM', '12\u00a0500.5', 5, 'a4'],
])(
  '%s writes %s and %s, in English',
  (tag, when, number, firstWeekday, paper) => {
    const region = read(tag);
    setRegion(region);
    expect(formatDateTime(Date.UTC(2027, 0, 6, 21, 5), UTC)).toBe(when);
    expect(formatNumber(12500.5, 1)).toBe(number);
    expect(region).toMatchObject({firstWeekday, paper});
  },
);

test('what the person set on the phone counts over the country', () => {
  expect(
    read('en-US', {uses24HourClock: true, temperature: 'celsius'}),
  ).toMatchObject({clock: 24, fahrenheit: false, metric: false});
});

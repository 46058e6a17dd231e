import fc from 'fast-check';
import {runAtOnce} from 'tools/steps';
import {MINUTE} from 'tools/time';
import {findZone, isoInZone, UTC} from 'tools/zone';
import {csvLine, seriesCsv} from './csvExport';
import {readLog} from './logs/readLog';
import {toSeries} from './series';

const berlin = findZone('Europe/Berlin');
const column = (header, times, values) => ({
  header,
  series: toSeries(times, values),
  convert: Number,
});
const write = (columns, zone = berlin) =>
  runAtOnce(seriesCsv('Time', columns, zone));
const linesOf = bytes =>
  new TextDecoder().decode(bytes).trimEnd().split('\r\n');
const readBack = bytes => runAtOnce(readLog(bytes, {zone: UTC})).value;

test('the repeated autumn hour reads back 60 minutes apart', () => {
  const times = ['2026-10-25T00:30Z', '2026-10-25T01:30Z'].map(Date.parse);
  const bytes = write([column('Temp (°C)', times, [-3, 0])]);
  expect(linesOf(bytes)).toEqual([
    'Time,Temp (°C)',
    '2026-10-25T02:30:00+02:00,-3',
    '2026-10-25T02:30:00+01:00,0',
  ]);
  expect([...readBack(bytes).times]).toEqual(times);
});

test('series with different times share rows, and disagreeing rows are kept', () => {
  const bytes = write(
    [column('A', [0, 0, 2000], [9, 1, 2]), column('B', [1000, 2000], [3, 4])],
    UTC,
  );
  expect(
    linesOf(bytes)
      .slice(1)
      .map(line => line.slice(17)),
  ).toEqual(['00Z,9,', '00Z,1,', '01Z,,3', '02Z,2,4']);
});

test.each(['=1+1', '+A1', '-A1', '@SUM(A1)', ' =1', '=1\n1', '\tx'])(
  'the text %j cannot run as a formula',
  text => expect(csvLine([text, -1])).toBe(`"'${text}",-1\r\n`),
);

test('text stays text in a spreadsheet that splits on semicolons or tabs', () => {
  expect(csvLine(['Time', 'a;=1+1;b', -1])).toBe(`Time,"a;'=1+1;b",-1\r\n`);
  const text = fc.string({unit: fc.constantFrom(...'a ;\t\n"=+-@')});
  fc.assert(
    fc.property(text, label => {
      const cells = csvLine(['Time', label]).split(/[;\t\n]/);
      expect(cells.filter(cell => /^[\s"]*[=+\-@]/.test(cell))).toEqual([]);
    }),
    {seed: 1},
  );
});

test('any series reads back as it was', () => {
  fc.assert(
    fc.property(
      fc.array(fc.integer({min: -9000, max: 9000}), {
        minLength: 2,
        maxLength: 1200,
        size: 'max',
      }),
      hundredths => {
        const times = hundredths.map(
          (_, row) => Date.UTC(2026, 9, 24) + row * 7 * MINUTE,
        );
        const values = hundredths.map(value => value / 100);
        const log = readBack(write([column('Temp (°C)', times, values)]));
        expect([...log.times]).toEqual(times);
        expect([...log.columns[0].values]).toEqual(values);
      },
    ),
    {seed: 1, numRuns: 20},
  );
});

test.each(['UTC', 'Europe/Berlin', 'Australia/Lord_Howe', '-03:30'])(
  'times in %s are written in full, across days and clock changes',
  name => {
    const zone = findZone(name);
    const step = fc.oneof(
      fc.integer({min: 1, max: 90_000}),
      fc.integer({min: 1, max: 3000}).map(minutes => minutes * MINUTE),
    );
    fc.assert(
      fc.property(fc.array(step, {minLength: 100, maxLength: 200}), steps => {
        let time = Date.UTC(2026, 8, 28);
        const times = steps.map(one => (time += one));
        expect(
          linesOf(
            write(
              [
                column(
                  'A',
                  times,
                  times.map(() => 1),
                ),
              ],
              zone,
            ),
          ).slice(1),
        ).toEqual(times.map(one => `${isoInZone(one, zone)},1`));
      }),
      {seed: 1, numRuns: 10},
    );
  },
);

/** Reads simulated logs and analyses them. It runs unchanged in Node and on Hermes. */
import {
  evaluateProbe,
  judge,
  judgeDays,
  joinLogs,
  PRESETS,
} from 'analysis/coldChain';
import {readLog} from 'analysis/logs/readLog';
import {dateCell, workbook} from 'analysis/logs/testing/workbook';
import {writeReport, type ReportFonts} from 'analysis/reports';
import {toSeries} from 'analysis/series';
import {analyseTank} from 'analysis/tanks';
import {runAtOnce} from 'tools/steps';
import {DAY, HOUR, MINUTE} from 'tools/time';
import {fixedZone} from 'tools/zone';

const START = Date.UTC(2026, 2, 14);
const STEP = 10 * MINUTE;
const ROWS = (14 * DAY) / STEP;
/** The desktop VM has no `Intl`, and so no named zones. */
const zone = fixedZone(2 * HOUR);

const wobble = (row: number) => ((row * 7919) % 13) / 13 - 0.5;
/** A fridge with a power cut and a frost. */
const celsius = (row: number) =>
  (row > 700 && row < 790 ? 12 : row > 1500 && row < 1510 ? -2 : 5) +
  wobble(row);
/** A tank that drains steadily and is refilled each week. */
const depthCm = (row: number) => 110 - (row % 1008) * 0.08 + wobble(row) / 5;

/** One stretch of rows is missing. */
const rowsOf = <Line>(line: (iso: string, row: number) => Line) =>
  Array.from({length: ROWS}, (_, row) => row)
    .filter(row => row < 300 || row > 330)
    .map(row => line(new Date(START + row * STEP).toISOString(), row));

const utf8 = (text: string) => new TextEncoder().encode(text);
const latin1 = (text: string) =>
  Uint8Array.from(text, letter => letter.charCodeAt(0));
const utf16 = (text: string) =>
  new Uint8Array(
    Uint16Array.from(`\ufeff${text}`, c => c.charCodeAt(0)).buffer,
  );

const dayFirst = (iso: string) =>
  iso.replace(/^(\d+)-(\d+)-(\d+)T(\d+:\d+).*/, '$3.$2.$1 $4');
const fridgeLog = (separator: string) =>
  [
    `Time${separator}Temperature (°C)`,
    ...rowsOf((iso, row) => iso + separator + celsius(row).toFixed(1)),
  ].join('\r\n');

const FRIDGE_LOGS = {
  utf8: utf8(fridgeLog(',')),
  utf16: utf16(fridgeLog('\t')),
  windows1252: latin1(
    [
      'Kühlschrank Süd',
      'Datum;Temperatur (°C)',
      ...rowsOf(
        (iso, row) =>
          `${dayFirst(iso)};${celsius(row).toFixed(1).replace('.', ',')}`,
      ),
    ].join('\n'),
  ),
  json: utf8(
    `[${rowsOf((iso, row) => JSON.stringify({time: iso, temperature: celsius(row)}))}]`,
  ),
  unclosedJson: utf8(
    `[${rowsOf((iso, row) => JSON.stringify({time: iso, temp_c: celsius(row)}))}`,
  ),
  workbook: workbook({
    Data: [
      ['Kühlschrank Süd'],
      ['Time', 'Temperature (°C)'],
      ...rowsOf((iso, row) => [dateCell(Date.parse(iso)), celsius(row)]),
    ],
  }),
};
const TANK_LOG = utf8(
  [
    'Time,Level (cm)',
    ...rowsOf((iso, row) => `${iso},${depthCm(row).toFixed(1)}`),
  ].join('\n'),
);

function open(bytes: Uint8Array) {
  const result = runAtOnce(readLog(bytes, {zone}));
  if (!result.ok) {
    throw new Error(result.failure.message);
  }
  return result.value;
}

function judgeFridge(bytes: Uint8Array) {
  const log = open(bytes);
  const rows = {times: log.times, values: log.columns[0].values};
  const {series, period} = joinLogs([{...rows, unit: '°C'}]);
  const changes = [{from: START, profile: PRESETS['who-fridge']}];
  const record = runAtOnce(evaluateProbe(series, changes));
  return {log, record, period};
}

/** Each line of text in the PDF, as glyph numbers. */
function reportText(fonts: ReportFonts): string[] {
  const {record, period} = judgeFridge(FRIDGE_LOGS.utf8);
  const pdf = runAtOnce(
    writeReport(
      {
        period,
        zone,
        unit: '°C',
        name: 'Kühlschrank',
        probes: [{name: 'Temperature', record}],
        sources: [],
        appVersion: '1.0.0',
        madeAt: START + 20 * DAY,
      },
      fonts,
    ),
  );
  const source = Array.from(pdf, code => String.fromCharCode(code)).join('');
  return source.match(/<[0-9a-f]+> Tj/g) ?? [];
}

/** All the answers, as JSON. */
export function answers(fonts: ReportFonts): string {
  const fridges = Object.entries(FRIDGE_LOGS).map(([name, bytes]) => {
    const {log, record, period} = judgeFridge(bytes);
    const days = runAtOnce(judgeDays(record, period, zone));
    return {name, log, judgement: runAtOnce(judge(record, period)), days};
  });
  const levels = open(TANK_LOG);
  const tank = runAtOnce(
    analyseTank(toSeries(levels.times, levels.columns[0].values), {
      setup: {
        shape: 'horizontalFlat',
        dims: {diameterCm: 120, straightLengthCm: 250},
      },
      unit: 'cm',
      zone,
    }),
  );
  return JSON.stringify({fridges, tank, report: reportText(fonts)});
}

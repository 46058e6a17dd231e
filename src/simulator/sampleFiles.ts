import type {Recorder} from './recorder';
import {DAY, MINUTE} from './sensors/sensor';
import {bytesOf} from './transport';
import type {ServedFile} from './types';

/** A one-page PDF of plain ASCII lines. */
function pdfOf(lines: string[]): string {
  const shown = lines.map(line => `(${line.replace(/[^\w .:+/-]/g, ' ')}) '`);
  const content = `BT /F1 14 Tf 24 TL 60 780 Td ${shown.join(' ')} ET`;
  const objects = [
    '<</Type/Catalog/Pages 2 0 R>>',
    '<</Type/Pages/Kids[3 0 R]/Count 1>>',
    '<</Type/Page/Parent 2 0 R/MediaBox[0 0 595 842]/Contents 4 0 R/Resources<</Font<</F1 5 0 R>>>>>>',
    `<</Length ${content.length}>>\nstream\n${content}\nendstream`,
    '<</Type/Font/Subtype/Type1/BaseFont/Helvetica>>',
  ];
  let body = '%PDF-1.4\n';
  let table = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  objects.forEach((object, index) => {
    table += `${String(body.length).padStart(10, '0')} 00000 n \n`;
    body += `${index + 1} 0 obj\n${object}\nendobj\n`;
  });
  const trailer = `trailer\n<</Size ${objects.length + 1}/Root 1 0 R>>`;
  return `${body}${table}${trailer}\nstartxref\n${body.length}\n%%EOF\n`;
}

/** One file of each other kind that a device serves, and a large CSV. */
export function extraFiles(
  serial: string,
  recorder: Recorder,
  epoch: number,
): ServedFile[] {
  const {sensor, logStart} = recorder;
  const file = (name: string, text: string) => ({
    name,
    bytes: bytesOf(text),
    modifiedAt: logStart,
  });
  const settings = {
    serial,
    model: sensor.model,
    logIntervalSeconds: sensor.logInterval / 1000,
    channels: sensor.channels.map(({key, unit}) => ({key, unit})),
  };
  const lastRow = Math.floor(epoch / sensor.logInterval) * sensor.logInterval;
  return [
    recorder.csv('every-minute.csv', lastRow - 45 * DAY, lastRow, MINUTE),
    file('settings.json', JSON.stringify(settings)),
    file(
      'self-test.txt',
      `Self-test of ${serial}\nProbe: passed\nClock: passed\nMemory: passed\n`,
    ),
    file(
      'certificate.pdf',
      pdfOf([
        'Sample certificate of a stand-in device',
        `Model: ${sensor.model}`,
        `Serial: ${serial}`,
      ]),
    ),
  ];
}

const ODD_NAMES = ['log 01.csv', 'a+b&c#1%.csv', '/day:1.csv', '../x.csv'];

/** Short logs, each of another length, under names that need care. */
export function oddlyNamedFiles(recorder: Recorder): ServedFile[] {
  const {logStart, sensor} = recorder;
  const step = sensor.logInterval;
  return ODD_NAMES.map((name, index) =>
    recorder.csv(name, logStart, logStart + (index + 2) * step, step),
  );
}

import {readFileSync} from 'node:fs';
import {PRESETS} from 'analysis/coldChain';
import {recordOf, seriesOf, type Row} from 'analysis/coldChain/testing/build';
import {DAY, MINUTE} from 'tools/time';
import {UTC} from 'tools/zone';
import type {ReportInput} from '..';

export const fonts = {
  regular: readFileSync('src/assets/fonts/Roboto-Regular.ttf'),
  bold: readFileSync('src/assets/fonts/Roboto-Bold.ttf'),
};

export const START = Date.UTC(2026, 9, 1);

/** A report on a lone file, from rows whose minutes count from `START`. */
export const inputOf = (
  rows: Row[],
  days: number,
  profile = PRESETS['vaccine-fridge'],
  ...changes
): ReportInput => ({
  probes: [
    {
      name: 'Temperature',
      record: recordOf(
        seriesOf(
          rows.map(([minute, celsius]) => [START / MINUTE + minute, celsius]),
        ),
        profile,
        ...changes,
      ),
    },
  ],
  period: {start: START, end: START + days * DAY},
  zone: UTC,
  unit: '°C',
  name: 'fridge.csv',
  sources: [
    {
      name: 'fridge.csv',
      sizeBytes: 12345,
      sha256: '0123456789abcdef'.repeat(4),
      skipped: 3,
    },
  ],
  appVersion: '1.2.3',
  madeAt: START + 40 * DAY,
});

/** The lines of text in a PDF of jspdf's, read through each font's own Unicode map. */
export function linesOf(pdf: Uint8Array): string[] {
  const source = Buffer.from(pdf).toString('latin1');
  const glyphs = new Map(
    [...source.matchAll(/^<([0-9a-f]{4})><([0-9a-f]{4})>$/gm)].map(
      ([, glyph, code]) => [glyph, String.fromCharCode(parseInt(code, 16))],
    ),
  );
  return [...source.matchAll(/<([0-9a-f]+)> Tj/g)].map(([, hex]) =>
    hex.replace(/.{4}/g, glyph => glyphs.get(glyph) ?? '?'),
  );
}

import {attempt, read} from './read';

const two = (number: number) => String(number).padStart(2, '0');

/** A fridge, its humidity, a freezer, the fridge in °F, a tank, and two probes that read alike. */
const READINGS: Record<string, (row: number) => number> = {
  T: row => 4.1 + ((row * 7) % 49) / 10 + (row % 3) / 10,
  H: row => 55.5 + ((row * 3) % 11),
  Z: row => -18.2 - ((row * 5) % 13) / 10,
  F: row => 32 + 1.8 * READINGS.T(row),
  L: row => 1500 - row * 7,
  A: row => 5.2 + (row % 4) / 10,
  B: row => 5.3 + (row % 3) / 10,
};
const reading = (letter: string, row: number) =>
  Number(READINGS[letter](row).toFixed(2));

const timeOf = (row: number) => Date.UTC(2026, 2, 14, 8, row * 10);

function field(code: string, row: number): string {
  if (READINGS[code[0]]) {
    return String(reading(code[0], row)).replace('.', code[1] ?? '.');
  }
  const iso = new Date(timeOf(row)).toISOString();
  const [year, month, day, hour, minute] = iso.split(/\D/);
  return {
    t: iso.slice(0, 19).replace('T', ' '),
    d: iso.slice(0, 10),
    c: iso.slice(11, 19),
    e: String(timeOf(row) / 1000),
    n: String(row + 1),
    y: year,
    o: month,
    a: day,
    h: hour,
    m: minute,
    i: two(Number(hour) % 12 || 12),
    p: Number(hour) < 12 ? 'AM' : 'PM',
  }[code] as string;
}

/**
 * Writes a log from a sketch. A line with fields such as `$t` (the time) or
 * `$T` (a reading; `$T_` with a decimal comma) is written for each row, and
 * `¶` breaks it into lines. One that starts with `<` or `>` has only the first
 * or the second half of the rows.
 */
export const written = (sketch: string, rows: number) =>
  sketch
    .split('\n')
    .flatMap(line =>
      line.includes('$')
        ? Array.from({length: rows}, (_, row) => row)
            .filter(row => line[0] !== (row < rows / 2 ? '>' : '<'))
            .map(row =>
              line
                .replace(/^[<>]/, '')
                .replace(/\$([A-Z]_?|[a-z])/g, (_, code: string) =>
                  field(code.replace('_', ','), row),
                )
                .replaceAll('¶', '\n'),
            )
        : line,
    )
    .join('\n') + '\n';

/** Each series as `name: reading unit`, where the reading is the letter of the one it equals, or else the refusal. */
export function outcomeOf(sketch: string, rows: number): string {
  const file = written(sketch, rows);
  const result = attempt(file);
  if (!result.ok) {
    return result.failure.message;
  }
  const {names, columns, values, times} = read(file);
  const series = names.map((name, at) => {
    const letter = Object.keys(READINGS).find(
      one =>
        values[at].length === rows &&
        values[at].every((value, row) => value === reading(one, row)),
    );
    const figures = `${values[at].length} from ${values[at].slice(0, 2)}`;
    return `${name}: ${letter ?? figures} ${columns[at].unit ?? ''}`.trim();
  });
  const [first, last] = [times[0], times[times.length - 1]];
  const isOnTime =
    Date.parse(first) === timeOf(0) && Date.parse(last) === timeOf(rows - 1);
  return [...series, ...(isOnTime ? [] : [`${first} to ${last}`])].join(' | ');
}

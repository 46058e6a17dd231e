/** Lines such as `2026-03-14 08:00 temp=4.2 rh=55` are records, as JSON's are. */
import {knownUnit} from 'analysis/units';
import {memoize} from '../cache';
import {opensTable, quantityOf} from '../headings';
import {isNumber} from '../numbers';
import {parseTimestamp} from '../time/timestamps';

const MAX_LINE = 2000;
const LINES_SAMPLED = 20;

const NAME =
  /(?:^|[\s,;|&{"'])([a-zà-ü_][^\s=:,;|"'{}+]{0,60}(?: [([][^)\]]{1,12}[)\]])?)["']? ?[=:] */i;
const MARKS_AROUND = /^[\s,;|&{}"']+|[\s,;|&{}"']+$/g;
/** Words between the time and the first name say who wrote the line, except these, as in `Dew point: 3`. */
const QUALIFIER = /\b(?:dew|set|heat|wind|wet)$/i;
const SEPARATOR = /([\s,;|]+)/;
/** No timestamp is written in more words than this. */
const TIME_WORDS = 7;

const bare = (text: string) => text.replace(MARKS_AROUND, '');

/** The longest start of a text that is a time, and what follows it. */
function splitOffTime(text: string): [time: string, rest: string] {
  const parts = text.split(SEPARATOR);
  for (
    let end = Math.min(parts.length, 2 * TIME_WORDS - 1);
    end > 0;
    end -= 2
  ) {
    const time = parts.slice(0, end).join('');
    const stamp = parseTimestamp(time);
    const rest = bare(parts.slice(end).join(''));
    // A date whose clock cannot be read must not land on midnight.
    if (stamp && (stamp.form !== 'dateOnly' || !/^\d/.test(rest))) {
      return [time, rest];
    }
  }
  return ['', text];
}

/** A number with its unit, and the words after it, which start the next name. */
function splitOffReading(text: string): [value: string, rest: string] {
  const [first, , second = ''] = text.split(/(,? +|[;|]|,(?!\d))/);
  const hasUnit = knownUnit(second) && text.startsWith(`${first} `);
  const value = hasUnit ? `${first} ${second}` : first;
  const rest = bare(text.slice(value.length));
  // In `1 020` or `4.2 5.1`, what follows is no name.
  return isNumber(first) && (!/^[+-]?\d/.test(rest) || parseTimestamp(rest))
    ? [value, rest]
    : [text, ''];
}

const knownValue = memoize((written): [value: string, rest: string] => {
  const text = bare(written);
  return parseTimestamp(text) ? [text, ''] : splitOffReading(text);
});

function namedValues(line: string): Record<string, string> | undefined {
  const [lead, ...pairs] = line.length > MAX_LINE ? [] : line.split(NAME);
  if (pairs.length === 0) {
    return undefined;
  }
  const [logged, source] = splitOffTime(bare(lead));
  const record: Record<string, string> = {logged, source};
  let before = QUALIFIER.exec(source)?.[0] ?? '';
  for (let at = 0; at < pairs.length; at += 2) {
    let name = `${before} ${pairs[at]}`.trim();
    name += name in record ? ` ${at / 2 + 1}` : '';
    [record[name], before] = knownValue(pairs[at + 1]);
  }
  // The time may come last, as it does in InfluxDB's lines.
  record.logged ||= before;
  return record;
}

/** Reads line after line. One with no value in it may be the title of those below. */
export function namedValuesReader() {
  let title = '';
  return (line: string) => {
    const record = namedValues(line);
    title = record || /^\d/.test(line) ? title : line;
    return record && {...record, source: record.source || title};
  };
}

/** Whether most lines have a time and name their readings, with no header above that does. */
export function hasNamedValues(lines: string[]): boolean {
  const sample = lines.slice(-LINES_SAMPLED).filter(line => line.trim());
  const named = sample.map(namedValues).filter(record => {
    const {source = '', ...fields} = record ?? {};
    const cells = Object.values(fields);
    return (
      !source.split(/[\t,;|]|^(\S+) /).some(isNumber) &&
      cells.some(cell => parseTimestamp(cell)) &&
      cells.some(cell => isNumber(cell) && !parseTimestamp(cell))
    );
  });
  const isHeader = (line: string) => {
    const cells = line.split(/[\t,;|]/, 50);
    return (
      cells.some(opensTable) &&
      cells.some(cell => quantityOf(cell).kind !== 'other')
    );
  };
  return (
    named.length * 2 > sample.length &&
    !lines.slice(0, LINES_SAMPLED).some(isHeader)
  );
}

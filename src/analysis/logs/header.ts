/** Checks a table's header against what its columns hold. */
import {knownUnit} from 'analysis/units';
import {strings} from 'strings';
import type {Steps} from 'tools/steps';
import {MINUTE} from 'tools/time';
import {
  commasSplitNumbers,
  isNoReadingOf,
  steadyColumns,
  type Content,
} from './extraCells';
import {
  continuesName,
  namesBookkeeping,
  namesReading,
  namesTime,
  opensTable,
  wordsOf,
} from './headings';
import {Unreadable} from './limits';
import {isNumber} from './numbers';
import type {Heading} from './plan';
import {countsRows} from './roles';
import {SPACES, textAt, tidy, type Row} from './rows';
import {parseClock} from './time/clocks';
import {findTimeSource} from './time/timeColumns';
import {parseTimestamp} from './time/timestamps';

interface TableHead {
  header?: Row;
  units?: Row;
  sample: Row[];
  width: number;
}

/** For each column, the header's cell that stands over it, or -1. */
type Alignment = number[];

const NOTES = /^(?:notes?|comments?|remarks?)$/i;

function contentOf(cells: string[]): Content {
  if (cells.every(cell => parseTimestamp(cell)?.form === 'epoch')) {
    return 'rowNumbers';
  }
  if (cells.some(isNumber)) {
    return cells.length > 3 && countsRows(cells) ? 'rowNumbers' : 'numbers';
  }
  return cells.some(Boolean) ? 'text' : 'nothing';
}

/** 1 for a name that cannot be right. Less where a dead sensor would explain it. */
function misfit(name: string, content: Content = 'nothing'): number {
  switch (content) {
    case 'time':
      // `mm` is also the month, or the minute.
      return !namesTime(name) && !/^mm$/i.test(name) && namesReading(name)
        ? 1
        : 0;
    case 'numbers':
      return !name || opensTable(name) || NOTES.test(name) ? 1 : 0;
    case 'rowNumbers':
      return opensTable(name) ? 1 : namesReading(name) ? 0.25 : 0;
    default:
      return namesReading(name) ? 0.25 : 0;
  }
}

/** The ways in which a header is known to slip: by empty cells, or by one cell around the time. */
function alignments(names: string[], contents: Content[]): Alignment[] {
  const cells = names.map((_, cell) => cell);
  const filled = cells.filter(cell => names[cell] !== '');
  const over = (wanted: Content[]) => {
    const left = [...filled];
    const placed = contents.map(content =>
      wanted.includes(content) ? (left.shift() ?? -1) : -1,
    );
    return [...placed, ...left];
  };
  const nearTime = Array.from(
    {length: Math.min(contents.lastIndexOf('time') + 2, 8)},
    (_, at) => at,
  );
  return [
    over(['time', 'rowNumbers', 'numbers', 'text']),
    over(['time', 'rowNumbers', 'numbers']),
    over(['time', 'numbers']),
    ...nearTime
      .filter(at => contents[at] !== 'numbers')
      .map(at => [...cells.slice(0, at), -1, ...cells.slice(at)]),
    [
      ...contents.slice(0, contents.indexOf('numbers')).map(() => -1),
      ...filled.filter(cell => !namesTime(names[cell])),
    ],
    ...nearTime
      .filter(
        at =>
          namesTime(names[at] ?? '') ||
          namesBookkeeping(names[at] ?? '') ||
          /^#/.test(names[at]),
      )
      .map(at => cells.filter(cell => cell !== at)),
  ];
}

/** A name may hold the delimiter, as `Temp, °C` does. Its parts are joined where that gives the rows' width. */
function withNamesJoined(header: Row, sample: Row[], delimiter = ''): Row {
  const joined: Row = [];
  for (const cell of header) {
    const continues =
      joined.length > 0 &&
      (/^ \S/.test(cell) || (knownUnit(cell) && !/^rh/i.test(cell)));
    joined.push(continues ? `${joined.pop()}${delimiter}${cell}` : cell);
  }
  return delimiter && sample.every(row => row.length === joined.length)
    ? joined
    : header;
}

/** Tables that stand side by side each have a time of their own, under the same name. */
function hasSecondTime(names: string[], sample: Row[], time: number): boolean {
  const words = (name = '') => wordsOf(name).replace(/ ?\d+/g, '');
  const differ = (one: string, other: string) => {
    const [a, b] = [one, other].map(cell => parseTimestamp(cell));
    return (
      a &&
      b &&
      (a.date.text !== b.date.text || Math.abs(a.time - b.time) > MINUTE)
    );
  };
  return names.some(
    (name, column) =>
      Math.abs(column - time) > 1 &&
      namesTime(name) &&
      words(name) === words(names[time]) &&
      sample.some(row => differ(textAt(row, time), textAt(row, column))),
  );
}

/** The name and unit over each column. A wrong name is worse than none. */
export function* headingsOf(
  {header: written = [], units, sample, width}: TableHead,
  delimiter?: string,
): Steps<Heading[]> {
  const header = units
    ? written.map((cell, at) =>
        continuesName(units[at]) ? `${cell} ${units[at]}` : cell,
      )
    : withNamesJoined(written, sample, delimiter);
  const names = header.map(cell =>
    cell
      .trim()
      .slice(0, 200)
      .replace(/\s*[\r\n]\s*/g, ' '),
  );
  const times = findTimeSource(sample, names)?.columns ?? [];
  if (hasSecondTime(names, sample, times[0])) {
    throw new Unreadable('ambiguous', strings.logs.tablesSideBySide);
  }
  if (names.filter(name => parseClock(name)).length > 1) {
    throw new Unreadable('ambiguous', strings.logs.timesAcross);
  }
  const contents: Content[] = [];
  const hasDecimals: boolean[] = [];
  for (let column = 0; column < width; column++) {
    yield 0;
    const cells = sample.map(row => textAt(row, column));
    contents.push(times.includes(column) ? 'time' : contentOf(cells));
    hasDecimals.push(cells.some(cell => /^-?\d+[.,]\d+$/.test(cell)));
  }
  const misfits = (alignment: Alignment) =>
    Array.from({length: Math.max(width, alignment.length)}, (_, column) =>
      hasDecimals[column] && /^(?:status|id)$/i.test(names[alignment[column]])
        ? 1
        : misfit(names[alignment[column]] ?? '', contents[column]),
    );
  const total = (alignment: Alignment) =>
    misfits(alignment).reduce((sum, one) => sum + one, 0);
  const isSound = (alignment: Alignment) => !misfits(alignment).includes(1);

  const asWritten = names.map((_, cell) => cell);
  function* lineUp(): Steps<Alignment> {
    let found = asWritten;
    if (names.length > 0 && !isSound(found)) {
      for (const other of alignments(names, contents)) {
        yield 0;
        found = total(other) < total(found) ? other : found;
      }
    }
    return found;
  }
  let best = yield* lineUp();
  // Numbers with no name are left over at the end, so the name that is missing may be an earlier one.
  const isShort = (alignment: Alignment) =>
    misfits(alignment)[contents.lastIndexOf('numbers')] === 1;
  const steady =
    names.length > 0 && !isSound(best) ? steadyColumns(sample, contents) : [];
  const serials = steady.filter(
    column =>
      column < times[0] ||
      (isShort(best) &&
        column < contents.lastIndexOf('numbers') &&
        isNoReadingOf(names[best[column]] ?? '', textAt(sample[0], column))),
  );
  if (serials.length > 0) {
    serials.forEach(column => (contents[column] = 'rowNumbers'));
    best = yield* lineUp();
  }
  const lastToVary = contents
    .map((content, column) => content === 'numbers' && !steady.includes(column))
    .lastIndexOf(true);
  const doubtful =
    isShort(best) && delimiter !== SPACES
      ? steady.find(
          column =>
            column < lastToVary &&
            !serials.includes(column) &&
            names[best[column]],
        )
      : undefined;
  if (
    delimiter === ',' &&
    (doubtful === undefined || textAt(sample[0], doubtful + 1).length < 4) &&
    names.length > 0 &&
    (best === asWritten || !isSound(best)) &&
    commasSplitNumbers(header, sample, contents)
  ) {
    throw new Unreadable('ambiguous', strings.logs.commaSplitsNumbers);
  }
  if (doubtful !== undefined) {
    throw new Unreadable(
      'ambiguous',
      strings.logs.nameMissing(doubtful + 1, textAt(sample[0], doubtful)),
    );
  }
  // Among spaces, a name of two words cannot be told from two names.
  const isWrong =
    delimiter === SPACES
      ? !isSound(best) ||
        !names.some(namesTime) ||
        best.some(
          (cell, column) =>
            names[cell] && (contents[column] ?? 'nothing') === 'nothing',
        )
      : times.some(column => misfits(best)[column] === 1) &&
        contents.some(
          (content, column) => content === 'numbers' && !names[best[column]],
        );
  const left = names.filter((name, cell) => name && !best.includes(cell));
  // Among spaces no cell is empty, so a short row of units stands over the readings alone.
  const readings = contents.flatMap((content, at) =>
    content === 'numbers' ? at : [],
  );
  const unitOver = (column: number, cell: number) =>
    delimiter !== SPACES || units?.length === names.length
      ? units?.[cell]
      : units?.length === readings.length
        ? units[readings.indexOf(column)]
        : '';
  return contents.map((_, column) => {
    const cell = isWrong ? -1 : best[column];
    const unit = tidy(unitOver(column, cell));
    return {
      // A second name for the time may state its zone or format.
      name: [names[cell] ?? '', ...(column === times[0] ? left : [])]
        .join(' ')
        .trim(),
      unit: continuesName(unit) ? '' : unit.replace(/^[([]?-*[)\]]?$/, ''),
    };
  });
}

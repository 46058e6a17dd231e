import fc from 'fast-check';
import Papa from 'papaparse';
import {createMemoryDisk} from '../../../test/nodePlatform';
import {jsonLines, textLines} from './lines';
import {hasMore, openPreview, readMore} from './load';
import {PAGE_BYTES} from './pages';

async function open(type, content, from = 'start') {
  const disk = createMemoryDisk();
  const bytes = Buffer.from(content);
  await disk.write('file', bytes);
  const file = {path: 'file', type, sizeBytes: bytes.length};
  return {disk, preview: await openPreview(disk, file, from)};
}
async function allRows(type, content, from) {
  let {preview} = await open(type, content, from);
  while (hasMore(preview)) {
    preview = await readMore(preview);
  }
  return preview.rows;
}
async function gridFor(text) {
  const {grid, rows} = (await open('csv', text)).preview;
  return {...grid, rows};
}
const indented = text => jsonLines(text).lines;
const numbered = (count, note = n => `é${n}`) =>
  Array.from({length: count}, (_, n) => [`${n}`, note(n)]);
const csvOf = (rows, end = '\n') =>
  Papa.unparse([['n', 'Note °'], ...rows], {newline: end}) + end;
const utf16 = text => Buffer.from(`\ufeff${text}`, 'utf16le');

describe.each(['start', 'end'])('read from its %s', from => {
  test('each page of a big table costs only itself', async () => {
    const rows = numbered(100_000);
    const {disk, ...opened} = await open('csv', csvOf(rows), from);
    let {preview} = opened;
    expect(disk.bytesRead).toBeLessThan(2.1 * PAGE_BYTES);
    for (let page = 0; page < 5; page++) {
      disk.bytesRead = 0;
      preview = await readMore(preview);
      expect(disk.bytesRead).toBeLessThan(1.1 * PAGE_BYTES);
    }
    const count = preview.rows.length;
    expect(count).toBeGreaterThan(6000);
    expect(preview.rows).toEqual(
      from === 'start' ? rows.slice(0, count) : rows.slice(-count),
    );
  });

  const awkward = n => `🧊上${'é'.repeat(n % 7)}, "${n}"\nnext line`;
  test.each([
    ['UTF-8', awkward, csvOf],
    ['a mark and CRLF', awkward, rows => `\ufeff${csvOf(rows, '\r\n')}`],
    ['UTF-16LE', awkward, rows => utf16(csvOf(rows))],
    ['UTF-16BE', awkward, rows => utf16(csvOf(rows)).swap16()],
    [
      'Windows-1252',
      n => `${n} °C`,
      rows => Buffer.from(csvOf(rows), 'latin1'),
    ],
    ['bare CR', undefined, rows => csvOf(rows, '\r')],
    ['no last line end', undefined, rows => csvOf(rows).trimEnd()],
  ])('a table in %s gives each row once', async (_, note, write) => {
    const rows = numbered(6000, note);
    expect(await allRows('csv', write(rows), from)).toEqual(rows);
  });

  test('a stray quote spoils no other page', async () => {
    const text = csvOf(numbered(20_000)).replace('é9000\n', '12" pipe\n');
    const rows = await allRows('csv', text, from);
    expect(rows).toEqual(
      numbered(20_000, n => (n === 9000 ? '12" pipe' : `é${n}`)),
    );
  });

  test('JSON and text come out as if read in one piece', async () => {
    const value = {
      rows: numbered(2000, n => ({note: `a, "${n}" \\ [`, n: [n]})),
    };
    const wanted = JSON.stringify(value, null, 2);
    const shown = async (type, text) =>
      (await allRows(type, text, from)).join('\n');
    expect(await shown('json', JSON.stringify(value))).toBe(wanted);
    expect(await shown('json', JSON.stringify(value, null, '\t'))).toBe(wanted);
    const spaced = wanted.replaceAll(',\n', ',\n\n');
    expect(await shown('txt', spaced.replaceAll('\n', '\r\n'))).toBe(spaced);
  });

  test('one endless line loses no character', async () => {
    const line = 'a€🧊'.repeat(40_000);
    expect((await allRows('txt', line, from)).join('')).toBe(line);
  });

  test('a file that is not JSON after all shows as text', async () => {
    expect(await allRows('json', 'Error: no card, try again', from)).toEqual([
      ['Error: no card, try again'],
    ]);
  });
});

describe('a table', () => {
  test("keeps a logger's title lines apart from the columns' names", async () => {
    const grid = await gridFor(
      'Logger;7\nTime;Temp (°C)\n2026-01-01 10:00;4,5\n2026-01-01 10:10;4,6\n2026-01-01 10:20;4,7\n',
    );
    expect(grid.preamble).toEqual(['Logger  7']);
    expect(grid.columns).toMatchObject([
      {title: 'Time', isNumeric: false},
      {title: 'Temp (°C)', isNumeric: true},
    ]);
    expect(grid.rows[0]).toEqual(['2026-01-01 10:00', '4,5']);
  });

  test('is as wide as its longest row', async () => {
    const grid = await gridFor('a,b\n1,2\n3\n4,5,6,7\n8,9\n');
    expect(grid.columns.map(({title}) => title)).toEqual(['a', 'b', '', '']);
    expect(grid.rows).toHaveLength(4);
  });

  test('of very wide rows still fills the screen, with its first columns', async () => {
    const grid = await gridFor(`${'1234,'.repeat(2000)}\n`.repeat(200));
    expect(grid.columns).toHaveLength(64);
    expect(grid.hasMoreColumns).toBe(true);
    expect(grid.rows.length).toBeGreaterThan(50);
  });

  test('shows any bytes without failing', async () => {
    await fc.assert(
      fc.asyncProperty(fc.uint8Array({maxLength: 200}), async bytes => {
        const grid = await gridFor(bytes);
        expect(grid.columns.every(({ems}) => ems > 0)).toBe(true);
      }),
      {seed: 8, numRuns: 50},
    );
  });
});

describe('JSON', () => {
  test('is indented as JSON.stringify does it', () => {
    fc.assert(
      fc.property(fc.array(fc.jsonValue({maxDepth: 4})), value => {
        const wanted = JSON.stringify(value, null, 2);
        expect(indented(JSON.stringify(value)).join('\n')).toBe(wanted);
        expect(indented(JSON.stringify(value, null, '\t')).join('\n')).toBe(
          wanted,
        );
      }),
      {seed: 8},
    );
  });

  test('keeps numbers as written', () => {
    expect(indented('[4.50,12345678901234567890,nan]')).toEqual([
      '[',
      '  4.50,',
      '  12345678901234567890,',
      '  nan',
      ']',
    ]);
  });

  test('shows when broken, or with one record to a line', () => {
    expect(indented('{"a":[1,"cut')).toEqual([
      '{',
      '  "a": [',
      '    1,',
      '    "cut',
    ]);
    expect(indented('{"a":1}\n{}\n')).toEqual(['{', '  "a": 1', '}', '{}']);
  });

  test('stays narrow however deep it nests', () => {
    const lines = indented('['.repeat(5000));
    expect(lines).toHaveLength(5000);
    expect(lines[4999]).toBe(`${' '.repeat(24)}[`);
  });
});

test('text keeps its empty lines, and a huge line comes in pieces', () => {
  expect(textLines('a\r\n\r\n b\rc\n')).toEqual(['a', '', ' b', 'c']);
  expect(textLines('🧊'.repeat(1500))).toEqual([
    '🧊'.repeat(1000),
    '🧊'.repeat(500),
  ]);
});

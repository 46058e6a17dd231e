import fc from 'fast-check';
import {runAtOnce} from 'tools/steps';
import {createMemoryDisk} from '../../../test/nodePlatform';
import {jsonLines, textLines} from './lines';
import {loadPreview} from './load';

async function stored(type, content) {
  const disk = createMemoryDisk();
  const bytes = Buffer.from(content);
  await disk.write('file', bytes);
  const file = {path: 'file', type, sizeBytes: bytes.length};
  return {disk, load: (page = 0) => loadPreview(disk, file, page)};
}
const gridFor = async text =>
  (await (await stored('csv', text)).load()).content.grid;
const indented = text => runAtOnce(jsonLines(text));
const numbered = count =>
  `n,Note °\n${Array.from({length: count}, (_, n) => `${n},é${n}\n`).join('')}`;

describe('a table', () => {
  test('reads only its first page of a big file, and never shows a cut row', async () => {
    const {disk, load} = await stored('csv', numbered(100_000));
    const first = await load();
    expect(disk.bytesRead).toBe(16 * 1024);
    expect(first.rest).toBe('nextPage');
    const {rows} = (await load(1)).content.grid;
    expect(rows.length).toBeGreaterThan(first.content.grid.rows.length);
    expect(rows).toEqual(rows.map((_, n) => [`${n}`, `é${n}`]));
  });

  test('ends with the file, or says that there is more than it shows', async () => {
    const whole = await (await stored('csv', numbered(2000))).load(1);
    expect(whole.rest).toBe('none');
    expect(whole.content.grid.rows).toHaveLength(2000);
    expect((await (await stored('csv', numbered(100_000))).load(6)).rest).toBe(
      'tooLong',
    );
  });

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

  test('shows when broken, one record to a line, or not JSON at all', () => {
    expect(indented('{"a":[1,"cut')).toEqual([
      '{',
      '  "a": [',
      '    1,',
      '    "cut',
    ]);
    expect(indented('{"a":1}\n{}\n')).toEqual(['{', '  "a": 1', '}', '{}']);
    expect(indented('Error: no card, try again')).toEqual([
      'Error: no card, try again',
    ]);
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
  expect(textLines(' \n')).toEqual([]);
});

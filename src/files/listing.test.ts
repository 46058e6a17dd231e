import {groupFiles, listItems} from './listing';

const file = (deviceId, deviceName, fileName, downloadedAt) => ({
  id: `${deviceId}/${fileName}`,
  deviceId,
  deviceName,
  fileName,
  downloadedAt,
});
const FILES = [
  file('A', 'Fridge', 'log (10).csv', 1),
  file('A', 'Fridge', 'log.csv', 2),
  file('A', 'Fridge', 'Märs.pdf', 3),
  file('A', 'Fridge', 'log (2).csv', 6),
  file('B', 'Old name', 'b.csv', 4),
  file('B', 'Cellar', 'a.csv', 5),
];
const shown = (order, query = '', names = [['A', 'Vaccines']]) =>
  listItems(groupFiles(FILES, new Map(names), order), query).map(item =>
    item.kind === 'device' ? `# ${item.group.name}` : item.file.fileName,
  );

test("by date, the newest leads, under its device's present or last name", () => {
  expect(shown('date')).toEqual([
    '# Vaccines',
    'log (2).csv',
    'Märs.pdf',
    'log.csv',
    'log (10).csv',
    '# Cellar',
    'a.csv',
    'b.csv',
  ]);
});

test('by name, numbers count as numbers and case is ignored', () => {
  expect(shown('name')).toEqual([
    '# Cellar',
    'a.csv',
    'b.csv',
    '# Vaccines',
    'log.csv',
    'log (2).csv',
    'log (10).csv',
    'Märs.pdf',
  ]);
});

test('two devices with one name stay apart', () => {
  const rows = shown('date', '', [['A', 'Cellar']]);
  expect(rows.filter(row => row === '# Cellar')).toHaveLength(2);
});

test("search takes words of the file's and the device's name, as plain text", () => {
  expect(shown('name', ' MARS ')).toEqual(['# Vaccines', 'Märs.pdf']);
  expect(shown('name', 'vacc (2')).toEqual(['# Vaccines', 'log (2).csv']);
  expect(shown('name', 'cellar')).toEqual(['# Cellar', 'a.csv', 'b.csv']);
  expect(shown('name', '.*')).toEqual([]);
});

test("a digit in a serial or a device's name does not find all its files", () => {
  const found = query =>
    listItems(
      groupFiles(
        [
          file('LG-0021', 'Fridge 12', 'week 2.csv', 2),
          file('LG-0021', 'Fridge 12', 'may.csv', 1),
        ],
        new Map(),
        'date',
      ),
      query,
    ).flatMap(item => item.file?.fileName ?? []);
  expect(found('2')).toEqual(['week 2.csv']);
  expect(found('fridge 12')).toEqual(['week 2.csv', 'may.csv']);
  expect(found('lg-0021 may')).toEqual(['may.csv']);
});

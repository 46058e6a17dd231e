import {readTable} from './table';
import {stamp, table} from './testing/read';

const tableOf = (text: string, partial = false) =>
  readTable(Buffer.from(text), {partial});

test('any delimited file gives its cells as written', () => {
  expect(tableOf('part;note\r\npump;"a; ""b""\r\nc"\n\nhose;\r\n')).toEqual({
    header: 0,
    delimiter: ';',
    rows: [
      ['part', 'note'],
      ['pump', 'a; "b"\r\nc'],
      ['hose', ''],
    ],
  });
});

test("a log's header is found below its title, and none is made up", () => {
  expect(tableOf(`Fridge, north\n\n${table('T', ['5,5'], ';')}`).header).toBe(
    1,
  );
  expect(tableOf(`${stamp(0)},5\n${stamp(1)},6\n`).header).toBeUndefined();
  expect(tableOf('1,2\n3,4\n').header).toBeUndefined();
});

test.each(['a,b\n1,2\n3,4', 'a,b\n1,2\n3,"x\ny'])(
  'the first part of a file drops its cut row',
  text => {
    expect(tableOf(text, true).rows).toEqual([
      ['a', 'b'],
      ['1', '2'],
    ]);
  },
);

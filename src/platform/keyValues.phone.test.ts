import {keyValues} from './keyValues';

test('more rows than one query takes are read and removed', async () => {
  const rows = Object.fromEntries(
    Array.from({length: 2500}, (_, index) => [`files/${index}`, `${index}`]),
  );
  await keyValues.write(rows);
  expect(await keyValues.readAll()).toEqual(rows);
  await keyValues.remove(Object.keys(rows).slice(1));
  expect(await keyValues.readAll()).toEqual({'files/0': '0'});
});

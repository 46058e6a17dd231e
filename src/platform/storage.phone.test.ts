import {storage} from './storage';

test('more rows than one query takes are read and removed', async () => {
  const rows = Object.fromEntries(
    Array.from({length: 2500}, (_, index) => [`files/${index}`, `${index}`]),
  );
  await storage.write(rows);
  expect(await storage.read(await storage.keys())).toEqual(rows);
  await storage.remove(Object.keys(rows).slice(1));
  expect(await storage.read(await storage.keys())).toEqual({'files/0': '0'});
});

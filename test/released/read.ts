import {readdirSync, readFileSync, statSync} from 'node:fs';
import {join, sep} from 'node:path';

/** The files that a release wrote. */
export function released(name) {
  const folder = join(__dirname, name);
  const read = path => readFileSync(join(folder, path));

  function readStore(more = {}) {
    const files = readdirSync(join(folder, 'disk'), {recursive: true})
      .filter(path => statSync(join(folder, 'disk', path)).isFile())
      .map(path => [path.replaceAll(sep, '/'), read(join('disk', path))]);
    return {
      rows: {...JSON.parse(read('keyValues.json').toString()), ...more},
      files: Object.fromEntries(files),
    };
  }
  return {read, readStore};
}

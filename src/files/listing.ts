import type {Preferences} from 'storage/preferences';
import {plain} from 'tools/search';
import {splitName} from './names';
import type {LocalFile} from './state';

type Order = Preferences['fileOrder'];

interface Group {
  serial: string;
  name: string;
  files: LocalFile[];
}

export type ListItem =
  | {kind: 'device'; key: string; group: Group}
  | {kind: 'file'; key: string; file: LocalFile; first: boolean; last: boolean};

/** Puts `log.csv` before `log (2).csv`, and that before `log (10).csv`. */
function nameKey(name: string) {
  const {stem, extension} = splitName(plain(name));
  return `${stem.replace(/\d+/g, digits => digits.padStart(20, '0'))}\0${extension}`;
}

const sortedByName = <Item>(items: Item[], nameOf: (item: Item) => string) =>
  items
    .map(item => ({item, key: nameKey(nameOf(item))}))
    .sort((one, other) => (one.key < other.key ? -1 : +(one.key > other.key)))
    .map(({item}) => item);

/** One group for each serial. A removed device keeps the name on its newest file. */
export function groupFiles(
  files: readonly LocalFile[],
  savedNames: ReadonlyMap<string, string>,
  order: Order,
): Group[] {
  const groups = new Map<string, Group>();
  const newestFirst = [...files].sort(
    (one, other) => other.downloadedAt - one.downloadedAt,
  );
  for (const file of newestFirst) {
    const serial = file.deviceId;
    const name = savedNames.get(serial) ?? file.deviceName;
    const group = groups.get(serial) ?? {serial, name, files: []};
    group.files.push(file);
    groups.set(serial, group);
  }
  return order === 'date'
    ? [...groups.values()]
    : sortedByName([...groups.values()], group => group.name).map(group => ({
        ...group,
        files: sortedByName(group.files, file => file.fileName),
      }));
}

/** A word names a device by the start of a word in its name or serial, and a number only in full. */
const namesDevice = (word: string, {name, serial}: Group) =>
  plain(`${name} ${serial}`)
    .split(/\s+/)
    .some(own => (/^\d+$/.test(word) ? own === word : own.startsWith(word)));

/** The rows to show. Each word of the query must be in a file's name, or name its device. */
export function listItems(groups: readonly Group[], query: string): ListItem[] {
  const words = plain(query).split(/\s+/).filter(Boolean);
  return groups.flatMap((group): ListItem[] => {
    const wanted = words.filter(word => !namesDevice(word, group));
    const found = group.files.filter(file =>
      wanted.every(word => plain(file.fileName).includes(word)),
    );
    const rows = found.map((file, index): ListItem => ({
      kind: 'file',
      key: file.id,
      file,
      first: index === 0,
      last: index === found.length - 1,
    }));
    return rows.length > 0
      ? [{kind: 'device', key: `device/${group.serial}`, group}, ...rows]
      : [];
  });
}

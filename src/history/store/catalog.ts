/** The list of a source's log files and what was derived from them. It can be made again from the files. */
import {encodeLines} from 'analysis/history/journal';
import type {Series} from 'analysis/series';
import type {AppContext} from 'runtime/context';
import {runInSlices} from 'tools/steps';
import {z} from 'zod';
import {folderOf, readLines, setAside, writeWhole} from '../folders';
import {columnSchema, problemSchema} from '../state';

const hash = z.string().regex(/^[0-9a-f]{64}$/);
const blocks = z.array(
  z.tuple([z.number(), z.number(), z.number(), z.number()]),
);

/** What is known of a log file beside its bytes. */
export const originSchema = z.object({
  name: z.string(),
  modifiedAt: z.number().nullable(),
  /** The first release pieced it together from versions of a ring buffer. */
  joined: z.boolean().optional(),
  /** The app wrote it from the readings of a file whose own bytes were damaged. */
  recovered: z.boolean().optional(),
  /** The device was still writing it, so a last line with no line end waits. */
  growing: z.boolean().optional(),
  /** The device really holds its run of zero bytes, so that is no garbled download. */
  hasZeros: z.boolean().optional(),
});
export type Origin = z.infer<typeof originSchema>;

const fileSchema = originSchema.extend({
  sha256: hash,
  length: z.number(),
  /** Tells whether a longer file begins with these bytes, without reading them. */
  checksum: z.number().default(0),
  /** Where the bytes are, if they lie in My Files. */
  path: z.string().optional(),
  /** The zone, date order and reader that it was read with. */
  readWith: z.string(),
  statesZone: z.boolean().default(false),
  /** Its last line is unfinished, and was left out. */
  waits: z.boolean().default(false),
  problem: problemSchema.nullable(),
  skipped: z.number(),
  /** The SHA-256 of its series file. */
  series: hash.nullable(),
  columns: z.array(
    columnSchema.extend({
      blocks,
      /** The times of the rows that hold no reading, and their number. */
      blanks: blocks.default([]),
      noReading: z.number().default(0),
      /** The number of its times, and the logging interval at the last. */
      rows: z.number().default(0),
      interval: z.number().default(0),
    }),
  ),
});
export type LogFile = z.infer<typeof fileSchema>;

/** A file as the device listed it when it was last fetched. */
const fetchedSchema = z.object({
  name: z.string(),
  sizeBytes: z.number(),
  modifiedAt: z.number().nullable(),
  at: z.number(),
  outcome: z.enum(['read', 'hasZeros', 'waits', 'unread', 'noLog']),
  /** How many fetches in a row gave nothing that could be read. */
  misses: z.number(),
});
export type Fetched = z.infer<typeof fetchedSchema>;

/** The first release also wrote `drops`, and noted no outcome of a fetch. */
const lineSchema = z.object({
  source: fileSchema.optional(),
  drops: z.array(hash).optional(),
  fetched: fetchedSchema.optional().catch(undefined),
});

export interface Catalog {
  app: AppContext;
  source: string;
  folder: string;
  files: Map<string, LogFile>;
  /** The hashes that have had each name, and each time of a first reading. */
  index: Map<string | number, Set<string>>;
  fetched: Map<string, Fetched>;
  /** The number of changes since it was saved. */
  unsaved: number;
  /** Waits to save those changes. */
  lateCommit?: Promise<unknown>;
  /** Files that stay on disk until a catalog without them is saved. */
  dropped: LogFile[];
  /** The earliest time that has changed since the app was last told. */
  changedFrom: number;
  /** The choices that every file has been read with. */
  readWith?: string;
  /** The intervals that columns with few rows take from others. */
  borrowed: Map<string, number>;
  /** The files whose series have passed their hash since the app started. */
  checked: WeakSet<LogFile>;
  /** What was worked out from `files`. Any change to them replaces it. */
  cache: {
    version?: string;
    recent: Map<string, {start: number; series: Series}>;
  };
}

export const bytesPath = (
  {folder}: Catalog,
  {sha256, path}: Pick<LogFile, 'sha256' | 'path'>,
) => path ?? `${folder}/sources/${sha256}`;

export const originPath = ({folder}: Catalog, sha256: string) =>
  `${folder}/sources/${sha256}.origin`;

export const seriesPath = (
  {folder}: Catalog,
  {sha256, series}: Pick<LogFile, 'sha256' | 'series'>,
) => `${folder}/series/${sha256.slice(0, 16)}-${series?.slice(0, 16)}`;

export const waitsForDateOrder = ({problem}: Pick<LogFile, 'problem'>) =>
  problem?.reason === 'dateOrderUnknown';

/** The columns whose readings are part of the record. */
export const columnsOf = (file: LogFile) =>
  waitsForDateOrder(file) ? [] : file.columns.filter(one => one.blocks[0]);

/** The times of a file's first and last reading; a span of nothing if it has none. */
export const spanOf = ({columns}: Pick<LogFile, 'columns'>) =>
  columns.reduce(
    (span, column) =>
      column.blocks[0]
        ? {
            first: Math.min(span.first, column.first),
            last: Math.max(span.last, column.last),
          }
        : span,
    {first: Infinity, last: -Infinity},
  );

const lastOf = (file: LogFile) => Math.max(0, spanOf(file).last);

/** Earlier first, and the same on every phone. Where files disagree, the later one's value stands. */
export const byPrecedence = (a: LogFile, b: LogFile) =>
  (a.modifiedAt ?? lastOf(a)) - (b.modifiedAt ?? lastOf(b)) ||
  lastOf(a) - lastOf(b) ||
  (a.sha256 < b.sha256 ? -1 : 1);

export const filesInOrder = ({files}: Catalog) =>
  [...files.values()].sort(byPrecedence);

function addFile({files, index}: Catalog, file: LogFile) {
  files.set(file.sha256, file);
  for (const key of [file.name, spanOf(file).first]) {
    index.set(key, (index.get(key) ?? new Set<string>()).add(file.sha256));
  }
}

/** The files with a name, or with a time of their first reading. */
export const filesWith = ({files, index}: Catalog, key: string | number) =>
  [...(index.get(key) ?? [])]
    .flatMap(sha256 => files.get(sha256) ?? [])
    .filter(file => file.name === key || spanOf(file).first === key);

/** Changes the list in memory. Whatever `added` names must be on disk. */
export function replaceFiles(
  catalog: Catalog,
  dropped: LogFile[],
  added: LogFile[],
  changedFrom = -Infinity,
) {
  dropped.forEach(({sha256}) => catalog.files.delete(sha256));
  added.forEach(file => addFile(catalog, file));
  catalog.dropped.push(...dropped);
  catalog.changedFrom = Math.min(catalog.changedFrom, changedFrom);
  catalog.cache = {recent: new Map()};
  catalog.unsaved++;
}

/** Writes the catalog whole, and only then removes what it no longer names. */
export async function saveCatalog(catalog: Catalog) {
  const {app, folder, files, fetched, dropped} = catalog;
  const {disk} = app.platform;
  const lines = [
    ...[...files.values()].map(source => ({source})),
    ...[...fetched.values()].map(one => ({fetched: one})),
  ];
  await writeWhole(
    app,
    `${folder}/catalog`,
    await runInSlices(encodeLines(lines)),
  );
  catalog.unsaved = 0;
  for (const {sha256, series} of dropped.splice(0)) {
    if (files.get(sha256)?.series !== series) {
      await disk.remove(seriesPath(catalog, {sha256, series}));
    }
    if (!files.has(sha256)) {
      await disk.remove(bytesPath(catalog, {sha256}));
      await disk.remove(originPath(catalog, sha256));
    }
  }
}

export async function loadCatalog(app: AppContext, source: string) {
  const catalog: Catalog = {
    app,
    source,
    folder: folderOf(source),
    files: new Map(),
    index: new Map(),
    fetched: new Map(),
    unsaved: 0,
    dropped: [],
    changedFrom: Infinity,
    borrowed: new Map(),
    checked: new WeakSet(),
    cache: {recent: new Map()},
  };
  const path = `${catalog.folder}/catalog`;
  const {entries, damaged} = await readLines(app, path, lineSchema);
  if (damaged) {
    await setAside(app, source, path);
  }
  for (const {source: file, drops, fetched} of damaged ? [] : entries) {
    drops?.forEach(sha256 => catalog.files.delete(sha256));
    file && addFile(catalog, file);
    fetched && catalog.fetched.set(fetched.name, fetched);
  }
  return catalog;
}

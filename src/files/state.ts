import {
  createAction,
  createReducer,
  type Reducer,
  type StateFromReducersMapObject,
} from '@reduxjs/toolkit';
import type {CallFailure} from 'protocol/failure';
import type {RemoteFile} from 'protocol/replies';
import {defineTable, migration, type Rows} from 'storage/table';
import {checksumOf} from 'tools/checksum';
import {z} from 'zod';
import {typeOf} from './names';

const localFileSchema = z.object({
  id: z.string(),
  /** The device's serial, or `IMPORTED`. */
  deviceId: z.string(),
  /** The device's last name, for when it is no longer saved. */
  deviceName: z.string(),
  fileName: z.string(),
  type: z.enum(['csv', 'json', 'txt', 'pdf', 'other']),
  sizeBytes: z.number(),
  /** Relative to the app's folder, which iOS moves. */
  path: z.string(),
  downloadedAt: z.number(),
});
export type LocalFile = z.infer<typeof localFileSchema>;

/** My Files, by file id. */
export const files = defineTable({
  name: 'files',
  version: 2,
  schema: localFileSchema,
  migrations: [
    // More endings are known as text.
    migration({table: 'files', version: 1, schema: localFileSchema}, file => ({
      ...file,
      type: typeOf(file.fileName, file.type),
    })),
  ],
});

/** Rows whose file is about to move into place. After a kill, the next start settles them. */
export const fileMoves = defineTable({
  name: 'fileMoves',
  version: 1,
  schema: localFileSchema,
});

/** Downloads that have not ended, with the ids that their files will get. After a kill, the next start tells of them. */
export const downloadsUnderWay = defineTable({
  name: 'downloadsUnderWay',
  version: 2,
  schema: z.object({
    serial: z.string(),
    at: z.number(),
    /** One with no id has that of the row. */
    files: z.object({id: z.string().optional(), name: z.string()}).array(),
  }),
  migrations: [
    migration(
      {
        table: 'downloadsUnderWay',
        version: 1,
        schema: z.object({
          serial: z.string(),
          name: z.string(),
          at: z.number(),
        }),
      },
      ({name, ...row}) => ({
        ...row,
        files: [{name}] as {id?: string; name: string}[],
      }),
    ),
  ],
});

/** Swaps all of My Files' rows in one step. */
export const filesReplaced = createAction<Rows<LocalFile>>('files/replaced');

const filesReducer: Reducer<Rows<LocalFile>> = (rows, action) =>
  filesReplaced.match(action) ? action.payload : files.reducer(rows, action);

export const deviceListed = createAction<{
  serial: string;
  listing: RemoteFile[];
}>('listings/received');

/** Each device's files, as it last listed them. */
const listings = createReducer(
  {} as Record<string, RemoteFile[] | undefined>,
  builder =>
    builder.addCase(deviceListed, (state, {payload}) => {
      state[payload.serial] = payload.listing;
    }),
);

export type DownloadFailure =
  CallFailure | 'notSaved' | 'goneFromDevice' | 'appClosed';

export type Download =
  | {state: 'waiting'}
  | {state: 'running'; doneBytes: number; totalBytes: number}
  | {state: 'done'; fileId: string}
  | {state: 'failed'; failure: DownloadFailure};

/** Without a `download`, those files are back to never having been asked for. */
export const downloadsChanged = createAction<{
  serial: string;
  names: string[];
  download?: Download;
  /** How many of the device's are waiting or running. */
  left: number;
}>('downloads/changed');

interface DeviceDownloads {
  left: number;
  failed: number;
  /** By name, in groups, so that a change copies only a few of thousands. */
  groups: Record<string, Map<string, Download> | undefined>;
}

type Downloads = Record<string, DeviceDownloads | undefined>;

const groupOf = (name: string) => checksumOf(name).slice(-2);

export const selectDownload = (
  state: {downloads: Downloads},
  serial: string,
  name: string,
) => state.downloads[serial]?.groups[groupOf(name)]?.get(name);

const downloads: Reducer<Downloads> = (state = {}, action) => {
  if (!downloadsChanged.match(action)) {
    return state;
  }
  const {serial, names, download, left} = action.payload;
  const groups = {...state[serial]?.groups};
  let failed = state[serial]?.failed ?? 0;
  for (const name of names) {
    const group = (groups[groupOf(name)] = new Map(groups[groupOf(name)]));
    failed -= Number(group.get(name)?.state === 'failed');
    failed += Number(download?.state === 'failed');
    download ? group.set(name, download) : group.delete(name);
  }
  return {...state, [serial]: {left, failed, groups}};
};

export const reducers = {
  files: filesReducer,
  fileMoves: fileMoves.reducer,
  downloadsUnderWay: downloadsUnderWay.reducer,
  listings,
  downloads,
};
export const tables = [files, fileMoves, downloadsUnderWay];

declare module 'runtime/context' {
  interface RootState extends StateFromReducersMapObject<typeof reducers> {}
}

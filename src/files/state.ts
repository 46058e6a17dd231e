import {
  createAction,
  createReducer,
  type Reducer,
  type StateFromReducersMapObject,
} from '@reduxjs/toolkit';
import type {CallFailure} from 'protocol/failure';
import type {RemoteFile} from 'protocol/replies';
import {defineTable, migration, type Rows} from 'storage/table';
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

/** Downloads that have not ended, by the id that the file will get. After a kill, the next start tells of them. */
export const downloadsUnderWay = defineTable({
  name: 'downloadsUnderWay',
  version: 1,
  schema: z.object({serial: z.string(), name: z.string(), at: z.number()}),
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

export const downloadKey = (serial: string, name: string) =>
  JSON.stringify([serial, name]);

/** Without a `download`, that file is back to never having been asked for. */
export const downloadChanged = createAction<{
  key: string;
  download?: Download;
}>('downloads/changed');

const downloads = createReducer(
  {} as Record<string, Download | undefined>,
  builder =>
    builder.addCase(downloadChanged, (state, {payload: {key, download}}) => {
      if (download) {
        state[key] = download;
      } else {
        delete state[key];
      }
    }),
);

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

import {v4 as uuid} from 'uuid';
import {perApp, type AppContext} from 'runtime/context';

export const TEMPORARY_FOLDER = 'Temporary';

/** Removes what an earlier run left half done, once in each run. */
export const clearTemporaryFiles = perApp(app =>
  app.platform.disk.remove(TEMPORARY_FOLDER).catch(() => {}),
);

/** Lends a free path for bytes that are not whole yet. What is left there is removed. */
export async function withTemporaryFile<Value>(
  app: AppContext,
  job: (path: string) => Promise<Value>,
): Promise<Value> {
  await clearTemporaryFiles(app);
  const path = `${TEMPORARY_FOLDER}/${uuid()}`;
  try {
    return await job(path);
  } finally {
    await app.platform.disk.remove(path).catch(() => {});
  }
}

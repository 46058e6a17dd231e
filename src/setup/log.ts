import {withTemporaryFile} from 'storage/temporaryFiles';
import {perApp, type AppContext} from 'runtime/context';
import {strings} from 'strings';
import {isoInZone, localZone} from 'tools/zone';
import {createObservable} from './observable';

export interface LogEntry {
  id: number;
  at: number;
  serial: string | null;
  text: string;
}

const MAX_ENTRIES = 1000;

/** What setup did since the app started. It is given no code, key, password or site network name. */
export const setupLogOf = perApp(() => {
  const log = createObservable({entries: [] as LogEntry[]});
  let count = 0;
  return {
    get: log.get,
    subscribe: log.subscribe,
    add(serial: string | null, text: string) {
      const entry = {id: count++, at: Date.now(), serial, text};
      log.update({entries: [...log.get().entries, entry].slice(-MAX_ENTRIES)});
    },
  };
});

/** Hands the log to another app as a text file. False if that failed. */
export function shareSetupLog(app: AppContext): Promise<boolean> {
  const {disk, sharing, build} = app.platform;
  const lines = setupLogOf(app)
    .get()
    .entries.map(({at, serial, text}) =>
      [isoInZone(at, localZone()), serial ?? '-', text].join('  '),
    );
  const text = [strings.setup.log.head(build.version), ...lines, ''].join('\n');
  return withTemporaryFile(app, async folder => {
    const path = `${folder}/${strings.setup.log.fileName}`;
    await disk.write(path, new TextEncoder().encode(text));
    await sharing.share(path, 'text/plain');
    return true;
  }).catch(() => false);
}

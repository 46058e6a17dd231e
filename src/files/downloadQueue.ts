import {raiseAlert} from 'monitors';
import PQueue from 'p-queue';
import type {RemoteFile} from 'protocol/replies';
import type {AppContext} from 'runtime/context';
import {fail} from 'tools/result';
import {v4 as uuid} from 'uuid';
import {fetchFile, listAgainAndFetch} from './downloads';
import {
  type Download,
  downloadsChanged,
  downloadsUnderWay,
  selectDownload,
} from './state';

/** So many downloads share a stored row, which keeps both the rows and their number small. */
const FILES_A_ROW = 100;

interface Job {
  /** The id that the file gets in My Files. */
  id: string;
  file: RemoteFile;
  isRetry: boolean;
  stop: AbortController;
  /** The jobs of its stored row that have not ended. */
  row: {id: string; left: Set<Job>};
}

/** One device's downloads, which run in the order asked for. */
function createQueue(app: AppContext, serial: string) {
  const turns = new PQueue({concurrency: 1});
  const jobs = new Map<string, Job>();
  const logFailure = app.log.failure('Downloading', serial);
  /** The names of the files that failed while nobody looked. */
  const untold = new Set<string>();
  let screens = 0;

  const report = (names: string[], download?: Download) =>
    app.dispatch(downloadsChanged({serial, names, download, left: jobs.size}));

  function store({id, left}: Job['row']) {
    const files = [...left].map(job => ({id: job.id, name: job.file.name}));
    app.dispatch(
      files.length > 0
        ? downloadsUnderWay.put(id, {serial, at: Date.now(), files})
        : downloadsUnderWay.drop(id),
    );
  }

  function end(ended: Job[], download?: Download) {
    for (const job of ended) {
      job.stop.abort();
      job.row.left.delete(job);
      jobs.delete(job.file.name);
    }
    new Set(ended.map(({row}) => row)).forEach(store);
    report(
      ended.map(({file}) => file.name),
      download,
    );
    if (jobs.size === 0 && untold.size > 0) {
      const now = Date.now();
      const figures = {name: [...untold][0], count: untold.size};
      raiseAlert(app, serial, {
        kind: 'downloadFailed',
        figures,
        start: now,
        end: now,
      });
      untold.clear();
    }
  }

  async function run(job: Job) {
    const {id, file} = job;
    const {signal} = job.stop;
    if (signal.aborted) {
      return;
    }
    const progress = (download: Download) =>
      signal.aborted || report([file.name], download);
    progress({state: 'running', doneBytes: 0, totalBytes: file.sizeBytes});
    const saved = await (job.isRetry ? listAgainAndFetch : fetchFile)(app, {
      id,
      serial,
      file,
      signal,
      report: progress,
    }).catch(error => logFailure(error) ?? fail('notSaved'));
    if (signal.aborted) {
      return;
    }
    if (saved.ok) {
      return end([job], {state: 'done', fileId: id});
    }
    if (screens === 0 || !app.platform.appState.isActive()) {
      untold.add(file.name);
    }
    end([job], {state: 'failed', failure: saved.failure});
  }

  app.onStop(() => jobs.forEach(({stop}) => stop.abort()));

  return {
    start(files: RemoteFile[]) {
      const added: Job[] = [];
      let row: Job['row'] | undefined;
      for (const file of files.filter(({name}) => !jobs.has(name))) {
        if (!row || row.left.size === FILES_A_ROW) {
          row = {id: uuid(), left: new Set()};
        }
        const before = selectDownload(app.getState(), serial, file.name);
        const isRetry = before?.state === 'failed';
        const job = {
          id: uuid(),
          file,
          isRetry,
          stop: new AbortController(),
          row,
        };
        row.left.add(job);
        jobs.set(file.name, job);
        untold.delete(file.name);
        added.push(job);
      }
      new Set(added.map(job => job.row)).forEach(store);
      report(
        added.map(({file}) => file.name),
        {state: 'waiting'},
      );
      added.forEach(job => turns.add(() => run(job)).catch(logFailure));
    },
    /** One file's, or all. */
    cancel: (name?: string) =>
      end(
        [...jobs.values()].filter(
          ({file}) => file.name === (name ?? file.name),
        ),
      ),
    onScreen() {
      screens++;
      untold.clear();
      return () => {
        screens--;
      };
    },
  };
}

/** Downloads go on whichever screen is open. */
export function createDownloads(app: AppContext) {
  const queues = new Map<string, ReturnType<typeof createQueue>>();
  function queueOf(serial: string) {
    const queue = queues.get(serial) ?? createQueue(app, serial);
    queues.set(serial, queue);
    return queue;
  }
  return {
    /** Also retries. A file that is already on its way is not fetched twice. */
    start: (serial: string, files: RemoteFile | RemoteFile[]) =>
      queueOf(serial).start([files].flat()),
    cancel: (serial: string, name?: string) => queues.get(serial)?.cancel(name),
    /** The device's files show until the result is called. A failure at any other time is an alert. */
    onScreen: (serial: string) => queueOf(serial).onScreen(),
  };
}

import type {AppContext} from 'runtime/context';
import type {JobOptions} from 'tools/steps';
import type {Tone} from 'types';

export const SYNCS_AT_ONCE = 3;

export type ReportPeriod = 'lastMonth' | 'thisMonth' | 'year' | 'threeYears';

export interface Outcome {
  ok: boolean;
  text: string;
  /** Given where `ok` alone would mislead, as beside a verdict. */
  tone?: Tone;
}

export interface BatchJob extends Required<JobOptions> {
  /** For reports. */
  period?: ReportPeriod;
  onResult(serial: string, outcome: Outcome): void;
}

export interface BatchFile {
  path: string;
  mimeType: string;
  onShared?(): void;
}

/** Long work on many devices. Gives the file to share, if it made one. It rejects where that cannot be written. */
export type Batch = (
  app: AppContext,
  serials: string[],
  job: BatchJob,
) => Promise<BatchFile | undefined>;

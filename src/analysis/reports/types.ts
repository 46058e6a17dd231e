import type {
  Certificate,
  DailyCheck,
  Circumstances,
  ProbeRecord,
} from 'analysis/coldChain';
import type {report} from 'strings/report';
import type {Period, TemperatureUnit, Zone} from 'types';

export interface ReportSource {
  name: string;
  sizeBytes: number;
  sha256: string;
  /** Rows that had no valid time, or whose cells had moved. */
  skipped: number;
  /** Put together from several downloads, so the device holds no file with this hash. */
  joined?: boolean;
  /** Why none of it could be judged. */
  problem?: string;
}

/** A setting that was saved by mistake, in words. Readings are judged without it. */
export interface Withdrawal {
  setting: string;
  savedAt: number;
  at: number;
  initials: string;
  reason: string;
}

/** One probe that is judged. The report picks the checks and offsets of its period. */
export interface ReportProbe {
  name: string;
  record: ProbeRecord;
  /** Left out by the command, which knows of no reviews. */
  circumstances?: Circumstances;
  /** When it was marked as not in use, if it still is. Its period ends there. */
  retiredAt?: number;
  checks?: readonly DailyCheck[];
  /** The offsets, in °C, that the record's readings have had added. */
  calibrations?: readonly {from: number; offset: number; initials?: string}[];
  /** Those that bear on the period. */
  withdrawals?: readonly Withdrawal[];
  withdrawnAlerts?: readonly (Period & {text: string})[];
  /** Rows with a time but no reading from this probe. */
  unreadable?: number;
}

export interface ReportInput {
  /** The device's name, or the file's. */
  name: string;
  /** Left out for log files. */
  device?: {
    serial: string;
    model?: string;
    /** How far its clock is ahead of the phone's, where that is worth saying. */
    driftMs?: number | null;
    /** Each logger that gave way to the `next` in the period. */
    replacements?: readonly {
      at: number;
      serial: string;
      next: string;
      initials: string;
    }[];
    deletions?: readonly {at: number; initials: string}[];
  };
  site?: {name: string; address: string; programme: string};
  /** Every entry of the logger's. Left out where no logger is known. */
  certificates?: readonly Certificate[];
  /** In place of those where a logger was replaced: each one's, with its time in the unit. */
  stints?: readonly (Period & {
    serial: string;
    certificates: readonly Certificate[];
  })[];
  /** One or more. */
  probes: readonly ReportProbe[];
  unjudged?: readonly {name: string; why: keyof typeof report.unjudged}[];
  period: Period;
  /** All of a log, where a person has cut `period` down to a trip. */
  trimmedFrom?: Period;
  zone: Zone;
  unit: TemperatureUnit;
  sources: readonly ReportSource[];
  appVersion: string;
  madeAt: number;
}

/** The bytes of two TrueType files. */
export interface ReportFonts {
  regular: Uint8Array;
  bold: Uint8Array;
  /** Printed at the head of every page. */
  watermark?: string;
}

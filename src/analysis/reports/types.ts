import type {DailyCheck, Circumstances, ProbeRecord} from 'analysis/coldChain';
import type {Period, TemperatureUnit, Zone} from 'types';

export interface ReportSource {
  name: string;
  sizeBytes: number;
  sha256: string;
  /** Rows with no valid time. */
  skipped: number;
  /** Put together from several downloads, so the device holds no file with this hash. */
  joined?: boolean;
  /** Why none of it could be judged. */
  problem?: string;
}

export interface ReportInput {
  record: ProbeRecord;
  period: Period;
  zone: Zone;
  unit: TemperatureUnit;
  /** The device's name, or the file's. */
  name: string;
  /** The reading or column that was judged. */
  probe: string;
  sources: readonly ReportSource[];
  /** Rows with a time but no reading from this probe. */
  unreadable?: number;
  /** Left out for a lone log file, which has no reviews or checks. */
  device?: Circumstances & {
    serial: string;
    model?: string;
    /** All of them: the report picks those of its period. */
    checks: readonly DailyCheck[];
  };
  /** The offsets, in °C, that the record's readings have had added. */
  calibrations?: readonly {from: number; offset: number}[];
  appVersion: string;
  /** For a device this is also "now", where a period that reaches it ends. */
  madeAt: number;
}

/** The bytes of two TrueType files. */
export interface ReportFonts {
  regular: Uint8Array;
  bold: Uint8Array;
}

import type {DailyCheck, Excursion, Ledger, Review} from 'analysis/coldChain';
import type {Period, TemperatureUnit, Zone} from 'types';

export interface ReportSource {
  name: string;
  sizeBytes: number;
  sha256: string;
  /** Rows with no valid time. */
  skipped: number;
}

export interface ReportInput {
  ledger: Ledger;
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
  /** Left out for a lone log file, which has no reviews, checks or calibration. */
  device?: {
    serial: string;
    model?: string;
    /** All of them: the report picks those of its period. */
    reviews: readonly Review[];
    checks: readonly DailyCheck[];
    /** Alarms that were raised and never reviewed, and that the ledger no longer shows. */
    withdrawn?: readonly Excursion[];
    calibrations: readonly {from: number; offsetC: number}[];
  };
  appVersion: string;
  /** For a device this is also "now", where a period that reaches it ends. */
  madeAt: number;
}

/** The bytes of two TrueType files. */
export interface ReportFonts {
  regular: Uint8Array;
  bold: Uint8Array;
}

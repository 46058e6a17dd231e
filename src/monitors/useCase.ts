import type {Evaluation, Timeline} from 'analysis/episodes';
import type {Series} from 'analysis/series';
import type {IconName} from 'components';
import type {Notice} from 'platform/contracts';
import type {AppContext, RootState} from 'runtime/context';
import type {Table} from 'storage/table';
import type {Tone} from 'types';
import type {AlertKind} from './alerts/kinds';
import type {AlertUpdate} from './alerts/update';

/** One series with its rules. */
export interface Monitor {
  /** Unique within its source. */
  id: string;
  /** The series' key. */
  reading: string;
  timelines: Timeline[];
  /** What the last poll read, in the rules' unit. When that crosses a limit, it is evaluated at once. */
  polled: number | null;
}

/** What a use case says about a device on the Devices list. */
export interface Badge {
  tone: Tone;
  text: string;
  icon?: IconName;
  /** Stands in for the main reading while that is current, as litres do for a tank's cm. */
  value?: string;
  /** A reading is out of range at this moment, which comes before all else. */
  isNow?: boolean;
  /** The key of that reading, which is then shown in place of the main one. */
  reading?: string;
  /** Makes it an invitation: a button under the row that opens this screen. */
  opens?: 'ColdChain';
}

/** A notification that a closed app still shows. */
export interface Reminder extends Notice {
  at: number;
}

/** One turn of the scheduler for one source. */
export interface EvaluationJob {
  app: AppContext;
  serial: string;
  /** On the source's clock. */
  now: number;
  /** Evaluates a monitor on the record, or on a series that the use case worked out from it. */
  evaluate(monitor: Monitor, series?: Series): Promise<Evaluation>;
  /** Whether the monitors evaluated so far have just the episodes of the last turn, so that their alerts stand. */
  isUnchanged(): boolean;
}

/** What copying one setting to a device would do. */
export interface CopiedSetting {
  /** The setting, and why it is skipped if it is. */
  text: string;
  /** Given where the change is signed: the initials to suggest, perhaps none. */
  initials?: string;
  /** Left out for a setting that does not fit the device. */
  apply?(app: AppContext, initials: string): void;
}

/** Turns a person's settings into monitors, and their episodes into alerts and badges. */
export interface UseCase {
  /** A change to a source's row in any of these has it evaluated again. */
  tables: Table[];
  /** How often live readings are evaluated while none crosses a limit. */
  everyMs: number;
  alertKinds: AlertKind[];
  /** Whether any rule applies to the source, defaults included. */
  isOn(state: RootState, serial: string): boolean;
  monitors(state: RootState, serial: string): Monitor[];
  /** Stores what its screens need, and says which alerts there are. Kinds that it leaves out stay as they were. */
  evaluate(job: EvaluationJob): Promise<AlertUpdate[]>;
  /** Reads only the store, and is quick. */
  badges(state: RootState, serial: string): Badge[];
  /** Its limits on a reading, for the screen that shows them all, with the screen that edits them. */
  limitsOn?(
    state: RootState,
    serial: string,
    reading: string,
  ):
    | {
        icon: IconName;
        title: string;
        detail: string;
        screen: 'ColdChain' | 'TankSetup';
      }
    | undefined;
  settings: {
    /** A line for each setting that the device has. */
    describe(state: RootState, serial: string): string[];
    /** The settings of `from` that `to` lacks. A calibration is never one of them. */
    copy(state: RootState, from: string, to: string): CopiedSetting[];
  };
  reminders?(state: RootState, now: number): Reminder[];
  /** The recent readings without a sensor's artefacts, for a reading that it knows better than the record does. */
  clean?(job: EvaluationJob, reading: string): Promise<Series> | undefined;
}

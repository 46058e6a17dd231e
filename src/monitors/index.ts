export type {FoundAlert} from './alerts/alert';
export {startDetectors} from './alerts/detectors';
export {type AlertKind, describeAlert, sideOf} from './alerts/kinds';
export {alertNotified, askToNotify} from './alerts/notify';
export {PLAIN_KINDS, selectOpenAlerts} from './alerts/selectors';
export {alerts} from './alerts/state';
export {alertSpells, type AlertUpdate, raiseAlert} from './alerts/update';
export {selectNow} from './evaluateSource';
export {limitLinesOf} from './limitLines';
export {alertLimits, selectLimit} from './limits/limits';
export {limits} from './limits/state';
export {describeLimit} from './limits/wording';
export {selectVerdict} from './readingState';
export {createRemindersService} from './reminders';
export {createMonitorsService} from './service';
export {
  mergeSettings,
  saveSetting,
  selectSeriesKey,
  settingsByReading,
  settingSchema,
  takeSettings,
} from './settings';
export {
  evaluationEnded,
  reducers,
  selectEvaluationState,
  tables,
} from './state';
export type {Badge, CopiedSetting, Monitor, Reminder, UseCase} from './useCase';

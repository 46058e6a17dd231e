export {choose} from './choices';
export {hashedName} from './folders';
export {
  selectLoggers,
  selectStints,
  selectSuccessors,
  seriesKeyIn,
  type Stint,
} from './loggers';
export {offsetText} from './offsetText';
export {logKey, type PlannedColumn} from './plan';
export {
  mergePrimaryFile,
  primaryAboutSchema,
  withPrimaryFiles,
} from './primaryFiles';
export {readSeries} from './read';
export {replacements} from './replacements';
export {
  selectReadingAt,
  selectReadings,
  selectReportedReadings,
} from './readings';
export {
  deleteSource,
  openFileSource,
  recordVersion,
  saveLivePoints,
} from './record';
export {
  selectCalibrations,
  selectChoices,
  selectDeviceTime,
  selectDeviceZone,
  selectDrift,
  selectKeyInStint,
  selectPlan,
  selectRecordCalibrations,
  selectRecordDoubts,
  selectSeries,
  selectSeriesList,
  selectSummary,
  selectSync,
  selectUnread,
  selectWithdrawnCalibrations,
  type SeriesInfo,
} from './selectors';
export {createHistoryService} from './service';
export {listSources, mayBeLog, takeDownloadedFile} from './sources';
export {
  type Choices,
  fileIdsOf,
  fileSourceId,
  historyChanged,
  historyChoices,
  historySummaries,
  isFileSource,
  reducers,
  sharesFile,
  syncChanged,
  syncEnded,
  tables,
} from './state';
export {cancelSync, syncNow} from './sync';
export {joinFiles, selectFileSource} from './fileJoins';

export {selectCertificates} from './certificates';
export {setProfile} from './actions';
export {forgetDeletedFiles} from './fileSource';
export {selectUnitName} from './loggerFacts';
export {catchUp, loadFonts} from './reports';
export {
  selectLifetime,
  selectMonthOn,
  selectReportedSerials,
  writeSiteReport,
} from './siteReport';
export {deleteRecords, selectHasRecord} from './deleteRecords';
export {followReplacements} from './carryOver';
export {reducers, tables} from './state';
export {coldChain} from './useCase';
export {describeDays} from './wording';

export {selectCertificates} from './certificates';
export {setProfile} from './actions';
export {forgetDeletedFiles} from './fileSource';
export {catchUp, loadFonts} from './reports';
export {
  selectMonthOn,
  selectReportedSerials,
  writeSiteReport,
} from './siteReport';
export {deleteRecords, selectHasRecord} from './deleteRecords';
export {followReplacements} from './carryOver';
export {reducers, tables} from './state';
export {coldChain} from './useCase';
export {describeDays} from './wording';

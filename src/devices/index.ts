export {
  FAMILIES,
  familyOf,
  isSupported,
  mainReading,
  selectFamily,
} from './families';
export type {Family} from './families/family';
export {tank} from './families/tank';
export {
  isOldReading,
  lastSeenInWords,
  powerInWords,
  presenceInWords,
  signalBars,
  signalInWords,
  timeAgo,
} from './health';
export {firstName, nameRule, sortKey} from './names';
export {networkChanged, wifiChanged} from './network';
export {moveToSite, setNote} from './placing';
export {createPollerService} from './polling/service';
export {
  addressOf,
  type Answer,
  isSameAddress,
  isUnreadable,
  reach,
} from './reach';
export {readingText, type Verdict} from './readingWords';
export {removeDevice, renameDevice, saveDevice} from './saved';
export {
  FIRST_SITE,
  selectCurrentSite,
  selectIsAway,
  selectIsHere,
  selectSerialsAt,
  selectSerialsByName,
  selectSerialsBySite,
  selectSiteMates,
  selectSiteName,
  selectSiteOf,
  selectSitesHere,
  selectUnsure,
} from './sites';
export {
  type Device,
  deviceRemoved,
  devices,
  lastHealth,
  type LiveStatus,
  placements,
  pollMissed,
  presenceChanged,
  reducers,
  selectLastHealth,
  selectLastSeenAt,
  type SiteDetails,
  siteOpened,
  sites,
  siteSchema,
  statusReceived,
  tables,
} from './state';
export {noteAnswer} from './update';

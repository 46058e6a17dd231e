export type {Excursion} from './excursions';
export * from './judge';
export {buildLedger, type Ledger, type Resume} from './ledger';
export {logInCelsius, readyLog} from './loneLog';
export * from './profiles';
export * from './records';
export * from './rules';
export * from './wording';

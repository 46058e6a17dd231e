export {DeviceName} from './deviceName';
export {FamilyMark} from './familyMark';
export {ReadingCard, ReadingGrid} from './readingCard';
export {RenameButton} from './renameButton';
export {SignalBars, SignalInWords, Vital} from './signal';

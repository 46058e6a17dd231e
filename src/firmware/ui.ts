export {FirmwareRow} from './firmwareRow';
export {firmwareScreens} from './screens';

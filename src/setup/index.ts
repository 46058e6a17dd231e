export {createSetupService} from './service';

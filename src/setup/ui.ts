export {setupScreens} from './screens';

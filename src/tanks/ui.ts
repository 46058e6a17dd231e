export {TankPanel} from './panel/tankPanel';
export {tanksScreens} from './screens';

export {setupScreens} from './screens';
export {SampleLabels} from './views/sampleLabels';

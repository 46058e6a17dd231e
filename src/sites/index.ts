export {applyCopy, changesAnything, initialsOf, planCopy} from './copySettings';
export {createSite} from './details';

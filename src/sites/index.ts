export {applyCopy, changesAnything, initialsOf, planCopy} from './copySettings';

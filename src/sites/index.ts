export {
  applyCopy,
  changesAnything,
  describeSettings,
  initialsOf,
  planCopy,
} from './copySettings';
export {createSite} from './details';

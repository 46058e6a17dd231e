export * from './evaluate';
export {CLOSEST_SPACING, type Standstill, stuckStretches} from './evidence';
export {countedMs, type Episode} from './findEpisodes';
export * from './rules';
export * from './spells';

export {monthOf, weekdayOf} from './calendar';
export {exportPeriod, periodCsv} from './exportPeriod';
export {overlaps, valueAxis} from './plotGeometry';

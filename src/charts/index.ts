export {monthOf} from './calendar';
export {Chart} from './chart';
export {DatesSheet} from './datesSheet';
export {LogGate, LogSettingsRow, type LogFiles, type OpenLog} from './logGate';
export {MonthGrid} from './monthGrid';
export {PeriodChips} from './periodChips';
export type {ChartLine, ChartMarks} from './types';
export {useChartPeriod, useLoadedPeriod} from './useChartPeriod';
export {ExportRow} from './exportRow';

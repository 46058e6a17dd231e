import {writeReport} from 'analysis/reports';
import {fonts, linesOf} from 'analysis/reports/testing/sample';
import {runAtOnce} from 'tools/steps';
import {readReportInput} from '../reportInput';
import {at, SERIAL} from './rig';

/** The text of the fridge's report on the minutes given, with a space for each line end. */
export async function reportOn(fridge, from, to, serial = SERIAL) {
  const period = {start: at(from), end: at(to)};
  const input: any = await fridge.finish(
    readReportInput(fridge.app, serial, period, {withReadings: true}),
  );
  return linesOf(runAtOnce(writeReport(input, fonts))).join(' ');
}

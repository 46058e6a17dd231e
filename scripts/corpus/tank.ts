/** Checks the tank analysis on a year of a real rain tank. Takes the logs folder. */
import path from 'node:path';
import {analyseTank, NO_SETUP, type TankSetup} from 'analysis/tanks';
import {runAtOnce} from 'tools/steps';
import {DAY} from 'tools/time';
import {isoInZone} from 'tools/zone';
import {chooseColumn, openLog, seriesOf} from '../../cli/logInput';
import {check} from './check';

const FILE = 'thingspeak-tank-offsets.csv';
const FLAGS = {series: 'field2', unit: 'L', zone: 'Europe/Brussels'};
const SETUPS: TankSetup[] = [
  NO_SETUP,
  {shape: 'capacity', capacityLitres: 4860},
];

const between = (from: string, to: string) => ({
  start: Date.parse(`${from}T00:00+02:00`),
  end: Date.parse(`${to}T00:00+02:00`) + DAY,
});

async function main(folder?: string): Promise<void> {
  if (!folder) {
    throw new Error(`Name the folder that holds ${FILE}.`);
  }
  const {log, zone} = await openLog(path.join(folder, FILE), FLAGS);
  const column = chooseColumn(log, 'level', FLAGS);
  for (const setup of SETUPS) {
    console.log(JSON.stringify(setup));
    const {usedIn, refills, days, unsteadyPeriods} = runAtOnce(
      analyseTank(seriesOf(log, column), {setup, unit: column.unit, zone}),
    );
    const endingIn = (date: string) =>
      refills.filter(({end}) => isoInZone(end, zone).startsWith(date));

    // The level falls by about 70 L a day, and some 200 L that came in on 2 June was used too.
    const spring = usedIn(between('2023-05-15', '2023-06-15'));
    const perDay = spring.ok ? spring.value.perDay : NaN;
    check(
      `15 May to 15 June: ${perDay.toFixed(1)} L a day`,
      Math.abs(perDay - 70) <= 10,
    );
    const litres = endingIn('2023-07-29')[0]?.amount ?? NaN;
    check(
      `a refill of ${litres.toFixed(0)} L ends on 29 July`,
      Math.abs(litres - 2000) <= 100,
    );
    const october = usedIn(between('2023-10-01', '2023-10-31'));
    check(
      'the sensor is unsteady in October',
      !october.ok && october.failure === 'unsteady',
    );
    check(
      'its fault gives no refill',
      endingIn('2023-10').length + endingIn('2023-11').length === 0,
    );
    const autumn = between('2023-10-01', '2023-11-30');
    check(
      'it is steady for the rest of the year',
      unsteadyPeriods.every(
        ({start, end}) => start > autumn.start && end < autumn.end,
      ),
    );
    check(
      `the use of ${days.length} days is never negative`,
      days.every(({used}) => !used.ok || used.value >= 0),
    );
  }
}

main(process.argv[2]).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});

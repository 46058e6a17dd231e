/** Checks the tank analysis on stretches of a real rain butt. Takes the folder that holds them and their answers.json. */
import {readFileSync} from 'node:fs';
import path from 'node:path';
import {analyseTank, tankSetupSchema} from 'analysis/tanks';
import {runAtOnce} from 'tools/steps';
import {chooseColumn, openLog, seriesOf} from '../../cli/logInput';
import {check} from './check';

interface Answer {
  file: string;
  /** In litres. */
  refills: number[];
  mostInADay: number;
  mayBeUnsteady: boolean;
}

const FLAGS = {zone: 'UTC'};
/** The answers were read off plots. */
const TOLERANCE = 0.15;

const sum = (values: number[]) => values.reduce((a, b) => a + b, 0);

async function main(folder?: string): Promise<void> {
  if (!folder) {
    throw new Error('Name the folder that holds answers.json.');
  }
  const answers: {tank: unknown; files: Answer[]} = JSON.parse(
    readFileSync(path.join(folder, 'answers.json'), 'utf8'),
  );
  const setup = tankSetupSchema.parse(answers.tank);
  for (const {file, refills, mostInADay, mayBeUnsteady} of answers.files) {
    const {log, zone} = await openLog(path.join(folder, file), FLAGS);
    const column = chooseColumn(log, 'level', FLAGS);
    const report = runAtOnce(
      analyseTank(seriesOf(log, column), {setup, unit: column.unit, zone}),
    );
    const found = report.refills.map(({amount}) => amount);
    const most = Math.max(
      ...report.days.map(({used}) => (used.ok ? used.value : 0)),
    );
    const isUnsteady = report.unsteadyPeriods.length > 0;
    check(
      `${file}: refills of [${found.map(Math.round)}] L, for [${refills}]`,
      found.length === refills.length &&
        Math.abs(sum(found) - sum(refills)) <= sum(refills) * TOLERANCE,
    );
    check(`${file}: at most ${most.toFixed(1)} L in a day`, most <= mostInADay);
    check(
      `${file}: the sensor is ${isUnsteady ? 'unsteady at times' : 'steady'}`,
      mayBeUnsteady || !isUnsteady,
    );
  }
}

main(process.argv[2]).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});

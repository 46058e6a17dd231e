import {readFile} from 'node:fs/promises';
import type {Command} from 'commander';
import {mergePieces} from 'analysis/history/merge';
import {
  analyseTank,
  type FastFall,
  type Figure,
  NO_SETUP,
  parseTankSetup,
  type TankReport,
  type TankSetup,
} from 'analysis/tanks';
import {gaugeFor} from 'analysis/tanks/gauge';
import {converter} from 'analysis/units';
import {runAtOnce} from 'tools/steps';
import {DAY} from 'tools/time';
import type {Period, Zone} from 'types';
import {
  addLogCommand,
  chooseColumn,
  jsonTime,
  type LogFlags,
  openLog,
  printable,
  printJson,
  seriesOf,
} from '../logInput';
import {describeTank} from './tankText';

const WAYS_OUT = {
  needsShape:
    "is a length. Give --tank a file with the tank's capacityLitres and heightCm, its shape and dims, or a table.",
  notALevel:
    'is not a length, a volume or a percentage. Choose another column with --series.',
  whichGallon:
    'may be in US or imperial gallons. Add --unit "US gal" or --unit "imp gal".',
};

async function readSetup(file: string): Promise<TankSetup> {
  const refuse = (cause: string) => new Error(printable(`${file}: ${cause}`));
  let input: object;
  try {
    input = JSON.parse(new TextDecoder().decode(await readFile(file)));
  } catch (error) {
    throw refuse(
      `${(error as Error).message}. Give --tank a JSON file such as {"shape": "sphere", "dims": {"diameterCm": 200}}.`,
    );
  }
  const setup = parseTankSetup(input);
  if (!setup.ok) {
    const problems = Object.entries(setup.failure).map(([field, problem]) =>
      field ? `${field}: ${problem}.` : `${problem}.`,
    );
    throw refuse(problems.join(' '));
  }
  // Passing over a misspelt `sensorToBottomCm` would turn the tank upside down.
  const stray = Object.keys(input).find(
    key => /sensor|outlet|quiet|count/i.test(key) && !(key in setup.value),
  );
  if (stray) {
    throw refuse(
      `"${stray}" is not a setting of this tank. Use quietHours, count or, with a height, sensorToBottomCm and outletCm.`,
    );
  }
  return setup.value;
}

const known = <Value>(figure: Figure<Value>) =>
  figure.ok ? figure.value : null;

function toJson(report: TankReport, zone: Zone) {
  const [contents, use] = [known(report.contents), known(report.use)];
  const leak = known(report.leak);
  const time = (moment: number) => jsonTime(moment, zone);
  const period = ({start, end}: Period) => ({
    start: time(start),
    end: time(end),
  });
  // With percent and no capacity, amounts come in percent and litres are unknown.
  const named = (litres: string, percent: string, value?: number | null) => ({
    [litres]: report.unit === 'L' ? (value ?? null) : null,
    ...(report.unit === '%' && {[percent]: value ?? null}),
  });
  const amount = (suffix: string, value?: number | null) =>
    named(`litres${suffix}`, `percent${suffix}`, value);
  const fall = (each: FastFall) => ({
    ...period(each),
    ...amount('', each.amount),
    ...amount('PerHour', each.perHour),
    ongoing: each.ongoing,
    sudden: each.sudden,
    undone: each.undone,
  });
  const {asOf, filling, pumping} = report;
  const latestFall = report.fastFalls
    .filter(({end, undone}) => !undone && end > (asOf ?? end) - DAY)
    .pop();
  const figures = ['contents', 'use', 'daysLeft', 'leak'] as const;
  return {
    asOf: asOf === null ? null : time(asOf),
    litres: contents?.litres ?? null,
    percent: contents?.percent ?? null,
    levelCm: contents?.levelCm ?? null,
    roomLitres: contents?.roomLitres ?? null,
    ...amount('PerDay', use?.perDay),
    daysLeft: known(report.daysLeft),
    refills: report.refills.map(refill => ({
      at: time(refill.end),
      ...amount('', refill.amount),
      ...named('marginLitres', 'marginPercent', refill.margin),
      ...amount('Before', refill.before),
      ...amount('After', refill.after),
      ...period(refill),
    })),
    possibleLeak: leak?.possible
      ? {
          ...amount('PerHour', leak.possible.perHour),
          since: time(leak.possible.since),
        }
      : null,
    smallestVisibleLeak: leak && amount('PerHour', leak.detectablePerHour),
    fastFall: latestFall ? fall(latestFall) : null,
    fastFalls: report.fastFalls.map(fall),
    filling: filling && {
      ...amount('PerHour', filling.perHour),
      fullAt: filling.fullAt === null ? null : time(filling.fullAt),
    },
    hoursLeft: pumping?.hoursLeft ?? null,
    refillsPerDay: pumping?.timesADay ?? null,
    sensorUnsteady: report.unsteady,
    unsteadyPeriods: report.unsteadyPeriods.map(period),
    missing: Object.fromEntries(
      figures.flatMap(name => {
        const figure = report[name];
        return figure.ok ? [] : [[name, figure.failure]];
      }),
    ),
    dropped: report.dropped,
    nights: report.nights.map(night => ({
      ...period(night),
      verdict: night.verdict,
      ...amount('PerHour', 'perHour' in night ? night.perHour : null),
    })),
    days: report.days.map(day => ({
      ...period(day),
      ...amount('Used', known(day.used)),
      estimated: day.estimated,
    })),
  };
}

/** A file's level column, and its readings. */
async function openLevels(file: string, setup: TankSetup, flags: LogFlags) {
  const {log, zone} = await openLog(file, flags);
  const column = chooseColumn(log, 'level', flags);
  const {unit} = column;
  const refuse = (cause: string) =>
    new Error(printable(`${file}: "${column.name}" (${unit}) ${cause}`));
  const gauge = gaugeFor(setup, unit);
  if (!gauge.ok) {
    throw refuse(WAYS_OUT[gauge.failure]);
  }
  if (
    /distance/i.test(column.name) &&
    converter(unit, 'cm') &&
    !('sensorToBottomCm' in setup && setup.sensorToBottomCm)
  ) {
    throw refuse(
      "is a distance, not a depth. Add sensorToBottomCm to the tank's file.",
    );
  }
  return {series: seriesOf(log, column), unit, zone, refuse};
}

async function run(files: string[], flags: LogFlags & {tank?: string}) {
  const setup =
    flags.tank === undefined ? NO_SETUP : await readSetup(flags.tank);
  const inputs = [];
  for (const file of files) {
    inputs.push(await openLevels(file, setup, flags));
  }
  const [{unit, zone}] = inputs;
  const pieces = inputs.map(({series, unit: own, refuse}) => {
    const convert = converter(own, unit);
    if (!convert) {
      throw refuse(
        `cannot be joined with the first file's ${unit}. Choose like columns with --series, or give the files one at a time.`,
      );
    }
    return {...series, values: series.values.map(convert)};
  });
  const series = runAtOnce(mergePieces(pieces));
  const report = runAtOnce(analyseTank(series, {setup, unit, zone}));
  if (flags.json) {
    printJson(toJson(report, zone));
  } else {
    console.log(describeTank(report, zone));
  }
}

export function addTank(program: Command): void {
  addLogCommand(program, 'tank', '<files...>')
    .description("work out volume, use, refills and leaks from one tank's logs")
    .option(
      '--tank <file>',
      "the tank's shape and size, as JSON; not needed for % or a volume",
    )
    .action(run);
}

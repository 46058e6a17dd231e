import {readFile} from 'node:fs/promises';
import type {Command} from 'commander';
import {
  evaluateProbe,
  customProfile,
  judge,
  joinLogs,
  MAX_RULES,
  PRESET_IDS,
  PRESETS,
  rulesFileSchema,
  type Profile,
} from 'analysis/coldChain';
import {rowsOf} from 'analysis/logs/columns';
import type {Log, LogColumn} from 'analysis/logs/types';
import {kindOfUnit} from 'analysis/units';
import {runAtOnce} from 'tools/steps';
import {DAY, MINUTE} from 'tools/time';
import {
  addLogCommand,
  chooseColumn,
  openLog,
  printable,
  printJson,
  type LogFlags,
} from '../logInput';
import {toJson, toText} from './coldChainOutput';

interface Flags extends LogFlags {
  profile?: string;
  rules?: string;
  interval?: string;
  pdf?: string;
}

const MAX_INTERVAL = 366 * DAY;
const PROFILE_NAMES = PRESET_IDS.join(', ');
const RULES_EXAMPLE =
  '[{"side": "high", "limitC": 8, "limitItselfIsOut": false, "delayMin": 30, "mode": "single"}]';

async function readRules(file: string): Promise<Profile> {
  const refuse = (cause: string) =>
    new Error(
      printable(
        `${file}: ${cause}. Give --rules a JSON list of 1 to ${MAX_RULES} rules, such as ${RULES_EXAMPLE}.`,
      ),
    );
  const input: unknown = await readFile(file)
    .then(bytes => JSON.parse(new TextDecoder().decode(bytes)))
    .catch(({message}: Error) => Promise.reject(refuse(message)));
  const parsed = rulesFileSchema.safeParse(input);
  if (!parsed.success) {
    const [{path, message}] = parsed.error.issues;
    const [index, field = ''] = path;
    const place =
      typeof index === 'number'
        ? `rule ${index + 1} ${String(field)}`.trim()
        : 'the list';
    throw refuse(`${place}: ${message}`);
  }
  return customProfile(parsed.data);
}

async function chooseProfile({profile, rules}: Flags): Promise<Profile> {
  if ((profile === undefined) === (rules === undefined)) {
    throw new Error(`Give either --profile (${PROFILE_NAMES}) or --rules.`);
  }
  if (rules !== undefined) {
    return readRules(rules);
  }
  const id = PRESET_IDS.find(each => each === profile);
  if (!id) {
    throw new Error(
      printable(
        `"${profile}" is not a profile. Give --profile one of: ${PROFILE_NAMES}.`,
      ),
    );
  }
  return PRESETS[id];
}

function chooseInterval({interval}: Flags): number | undefined {
  if (interval === undefined) {
    return undefined;
  }
  const ms = Math.round(Number(interval) * MINUTE);
  if (!(ms > 0 && ms <= MAX_INTERVAL)) {
    throw new Error(
      printable(
        `"${interval}" is not a logging interval. Give --interval a number of minutes, such as 10.`,
      ),
    );
  }
  return ms;
}

function temperatureOf(file: string, log: Log, flags: Flags) {
  const column = chooseColumn(log, 'temperature', flags);
  if (kindOfUnit(column.unit) !== 'temperature') {
    throw new Error(
      printable(
        `${file}: The column "${column.name}" is in ${column.unit}, which is no temperature. Choose another with --series, or give --unit C or --unit F.`,
      ),
    );
  }
  return column;
}

/** A header without its unit, which a logger may change between files. */
const probeOf = ({name}: LogColumn) =>
  name.toLowerCase().replace(/°\s*[cf]\b|[^\p{L}\p{N}]/gu, '');

async function run(files: string[], flags: Flags): Promise<void> {
  const profile = await chooseProfile(flags);
  const interval = chooseInterval(flags);
  const inputs = [];
  for (const file of files) {
    const input = await openLog(file, flags);
    inputs.push({
      ...input,
      file,
      column: temperatureOf(file, input.log, flags),
    });
  }
  const [{zone, column}] = inputs;
  const other = inputs.find(input => probeOf(input.column) !== probeOf(column));
  if (other && flags.series === undefined) {
    throw new Error(
      printable(
        `${other.file} holds "${other.column.name}" and ${files[0]} holds "${column.name}", which may be two probes. If they are one, give --series a part that both headers share.`,
      ),
    );
  }
  const skipped = inputs.reduce((sum, {log}) => sum + log.skipped, 0);
  const {series, period, unreadable} = joinLogs(
    inputs.map(input => ({
      ...rowsOf(input.log, input.column),
      unit: input.column.unit,
      skipped: input.log.skipped,
    })),
    interval,
  );
  const record = runAtOnce(
    evaluateProbe(series, [{from: period.start, profile}]),
  );
  const probe = printable(column.name);
  const unit = column.unit === '°F' ? '°F' : '°C';
  if (flags.pdf !== undefined) {
    const {savePdf} = await import('./coldChainPdf');
    await savePdf(flags.pdf, inputs, {
      probes: [{name: probe, record, unreadable}],
      period,
      zone,
      unit,
    });
  }

  const judgement = runAtOnce(judge(record, period));
  if (flags.json) {
    printJson({
      ...toJson(judgement, series, profile, zone),
      series: column.name,
      skipped,
      unreadable,
    });
    return;
  }
  console.log(toText(judgement, series, profile, {probe, unit, zone}));
  if (skipped + unreadable > 0) {
    console.log(
      `\nSkipped rows: ${skipped}. Rows with no reading: ${unreadable}.`,
    );
  }
}

export function addColdChain(program: Command): void {
  addLogCommand(program, 'cold-chain', '<files...>')
    .description('judge temperature logs as one record, and write the report')
    .option('--profile <name>', PROFILE_NAMES)
    .option('--rules <file>', 'a JSON list of your own alarm rules')
    .option(
      '--interval <minutes>',
      'the logging interval (default: found from the rows)',
    )
    .option('--pdf <file>', 'write the report there')
    .action(run);
}

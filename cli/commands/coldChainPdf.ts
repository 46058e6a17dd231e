import {createHash} from 'node:crypto';
import {stat, writeFile} from 'node:fs/promises';
import {basename} from 'node:path';
import {writeReport, type ReportInput} from 'analysis/reports';
import bold from 'assets/fonts/Roboto-Bold.ttf';
import regular from 'assets/fonts/Roboto-Regular.ttf';
import {report} from 'strings/report';
import {runAtOnce} from 'tools/steps';
import {version} from '../../package.json';
import {printable, type LogInput} from '../logInput';

export async function savePdf(
  out: string,
  logs: (LogInput & {file: string})[],
  judged: Pick<ReportInput, 'probes' | 'period' | 'zone' | 'unit'>,
): Promise<void> {
  const target = await stat(out).catch(() => undefined);
  for (const {file} of logs) {
    const source = await stat(file);
    if (source.ino === target?.ino && source.dev === target.dev) {
      throw new Error(
        printable(`${out} is the log itself. Give --pdf another name.`),
      );
    }
  }
  const sources = logs.map(({file, bytes, log}) => ({
    name: basename(file),
    sizeBytes: bytes.length,
    sha256: createHash('sha256').update(bytes).digest('hex'),
    skipped: log.skipped,
  }));
  const input = {
    ...judged,
    name: report.sources.andMore(sources[0].name, sources.length - 1),
    sources,
    appVersion: version,
    madeAt: Date.now(),
  };
  await writeFile(out, runAtOnce(writeReport(input, {regular, bold}))).catch(
    ({code}: NodeJS.ErrnoException) => {
      throw new Error(
        printable(
          `${out} could not be written (${code}). Give --pdf a file in a folder that you can write to.`,
        ),
      );
    },
  );
}

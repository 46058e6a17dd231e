import {createHash} from 'node:crypto';
import {stat, writeFile} from 'node:fs/promises';
import {basename} from 'node:path';
import {writeReport, type ReportInput} from 'analysis/reports';
import bold from 'assets/fonts/Roboto-Bold.ttf';
import regular from 'assets/fonts/Roboto-Regular.ttf';
import {runAtOnce} from 'tools/steps';
import {version} from '../../package.json';
import {printable, type LogInput} from '../logInput';

type Judged = Pick<
  ReportInput,
  'record' | 'period' | 'unit' | 'probe' | 'unreadable'
>;

export async function savePdf(
  out: string,
  file: string,
  {log, zone, bytes}: LogInput,
  judged: Judged,
): Promise<void> {
  const [source, target] = await Promise.all([
    stat(file),
    stat(out).catch(() => undefined),
  ]);
  if (source.ino === target?.ino && source.dev === target.dev) {
    throw new Error(
      printable(`${out} is the log itself. Give --pdf another name.`),
    );
  }
  const name = basename(file);
  const sha256 = createHash('sha256').update(bytes).digest('hex');
  const input = {
    ...judged,
    zone,
    name,
    sources: [{name, sizeBytes: bytes.length, sha256, skipped: log.skipped}],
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

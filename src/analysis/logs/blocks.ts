/** Finds sensors that each have a block of rows, and no column that tells them apart. */
import {strings} from 'strings';
import type {Steps} from 'tools/steps';
import {checkSize} from './columns';
import type {Labels} from './labels';
import {Unreadable} from './limits';
import {keepApart, sensorRuns, spanOf, type Run} from './runs';
import {
  bestTitle,
  isName,
  mayBeName,
  NAMES_SENSOR,
  namesEquipment,
  NO_TITLE,
  plainTitle,
} from './titles';

/** Of the lines above a block, the nearest that are looked at. */
export const HEAD_LINES = 40;
const MAX_BLOCKS = 5000;

/** Each row's sensor, and how many of the titles had been counted as skipped rows. */
export type Titles = Labels & {skipped: number};

function titlesOf(blocks: (Run & {title: string; skipped: number})[]): Titles {
  const rows = blocks[blocks.length - 1].end;
  const names = blocks.map(
    ({title}, at) => plainTitle(title) || strings.logs.untitledBlock(at + 1),
  );
  const texts = ['', ...new Set(names)];
  checkSize(rows, texts.length - 1);
  const ids = new Float64Array(rows);
  blocks.forEach(({firstRow, end}, at) =>
    ids.fill(texts.indexOf(names[at]), firstRow, end),
  );
  const skipped = blocks.reduce((sum, block) => sum + block.skipped, 0);
  return {ids, texts, skipped};
}

interface Block {
  firstRow: number;
  /** The lines above it, the nearest first. */
  head: string[];
  /** How many of those were counted as skipped rows. */
  skipped: number;
}

type Span = {from: number; to: number};

const overlap = (one: Span, other: Span) =>
  one.from === other.from || (one.from < other.to && one.to > other.from);

export class Blocks {
  private readonly all: Block[] = [];
  /** Every place where lines stand between rows, by the row below them. */
  private readonly breaks = new Map<number, Block>();
  private lines: string[];
  private skipped = 0;

  /** `above` are the lines above the first row, and `header` those of them with the columns' names and units. */
  constructor(
    above: string[] = [],
    private readonly header: string[] = [],
  ) {
    this.lines = [...above];
  }

  /** Takes a line that has no time. */
  addLine(line: string, isSkipped: boolean): void {
    this.skipped += isSkipped ? 1 : 0;
    if (line && this.lines.push(line) > HEAD_LINES) {
      this.lines.shift();
    }
  }

  /** Rows with a time follow. They start a block if a header stands above them as it does above the first. */
  resume(firstRow: number): void {
    const head = this.lines.splice(0).reverse();
    const first = this.all[0]?.head;
    const isHeader = (line: string) => this.header.includes(line);
    const block = {firstRow, head, skipped: this.skipped};
    if (!first || (this.all.length < MAX_BLOCKS && head.length > 0)) {
      if (
        !first ||
        head.some(isHeader) ||
        !isHeader(first[0]) ||
        namesEquipment(head[0])
      ) {
        this.all.push(block);
      }
      if (this.breaks.size < MAX_BLOCKS) {
        this.breaks.set(firstRow, block);
      }
    }
    this.skipped = 0;
  }

  /**
   * Each row's title, if the titles are sensors: they say so, their blocks cover
   * the same time, or they are names, and not those of days or the legs of a trip.
   */
  titled(times: Float64Array, values?: Float64Array): Titles | undefined {
    const mayBeTitle = (line: string) =>
      !this.header.includes(line) && !NO_TITLE.test(line);
    const headed = this.all.filter(
      ({head}, at) => at === 0 || head.some(mayBeTitle),
    );
    const common = headed[0]?.head.filter(line =>
      headed.every(({head}) => head.includes(line)),
    );
    const blocks = headed.map(({firstRow, head, skipped}, at) => {
      const end = headed[at + 1]?.firstRow ?? times.length;
      const own = head.filter(
        line => mayBeTitle(line) && !common.includes(line),
      );
      const hasHeader = head.some(line => this.header.includes(line));
      const span = spanOf(times, {firstRow, end});
      return {
        ...span,
        firstRow,
        end,
        skipped,
        own,
        hasHeader,
        title: bestTitle(own),
      };
    });
    const overlaps = (sameTitle: boolean) =>
      blocks.some(
        (block, at) =>
          at > 0 &&
          (block.title === blocks[at - 1].title) === sameTitle &&
          overlap(block, blocks[at - 1]),
      );
    if (overlaps(true)) {
      blocks.forEach(
        block => (block.title = [...block.own].reverse().join(' ')),
      );
    }
    // The first block may go by the file's own name.
    const isUntitled = blocks[0]?.title === '';
    const named = blocks.slice(isUntitled ? 1 : 0);
    const keepsApart = blocks.some(
      (block, at) =>
        at > 0 && values && keepApart(values, blocks[at - 1], block),
    );
    const all = (test: (title: string, hasHeader: boolean) => boolean) =>
      named.every(({title, hasHeader}) => test(title, hasHeader));
    const areSensors = isUntitled
      ? all(isName) && (keepsApart || overlaps(false))
      : overlaps(false) ||
        all(title => NAMES_SENSOR.test(title)) ||
        (keepsApart && all(mayBeName)) ||
        all((title, hasHeader) =>
          hasHeader ? isName(title) : namesEquipment(title),
        );
    if (blocks.length < 2 || named.some(({title}) => !title) || !areSensors) {
      return undefined;
    }
    const titles = titlesOf(blocks);
    if (this.all.length === MAX_BLOCKS) {
      throw new Unreadable(
        'tooLarge',
        strings.logs.headerChanges(titles.texts[2]),
      );
    }
    return titles;
  }

  /** The sensors of blocks whose titles, if they have any, do not tell them apart. */
  *untitled(
    times: Float64Array,
    values: Float64Array,
  ): Steps<Titles | undefined> {
    const headAt = (row: number) => this.breaks.get(row)?.head ?? [];
    const sensor = headAt(0).find(line => NAMES_SENSOR.test(line));
    const runs = yield* sensorRuns(times, values, row =>
      headAt(row).some(line => NO_TITLE.test(line) || line === sensor)
        ? 'restart'
        : this.breaks.has(row)
          ? 'some'
          : 'none',
    );
    if (!runs) {
      return undefined;
    }
    const titles = runs.map(({firstRow}) =>
      headAt(firstRow).find(
        line => !this.header.includes(line) && isName(line),
      ),
    );
    return titlesOf(
      runs.map((run, at) => {
        const isOwn =
          titles.indexOf(titles[at]) === titles.lastIndexOf(titles[at]);
        return {
          ...run,
          title: (isOwn && titles[at]) || '',
          skipped: this.breaks.get(run.firstRow)?.skipped ?? 0,
        };
      }),
    );
  }
}

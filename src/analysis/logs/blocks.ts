/** Finds sensors that only a title above each block of rows tells apart. */
import {strings} from 'strings';
import {checkSize} from './columns';
import type {Labels} from './labels';
import {Unreadable} from './limits';

/** Of the lines above a block, the nearest that are looked at. */
export const HEAD_LINES = 40;
const MAX_BLOCKS = 5000;

/** A line that says whose readings follow, such as `Sensor: Freezer`. */
const NAMES_SENSOR =
  /^[^:=,]*\b(?:sensor|probe|channel|device|serial|location)(?: (?:id|name|no\.?|number))? ?[:=,]/i;
/** What makes a line a good title, the best first: it names a sensor, has no figure, or has no time. */
const TITLES = [NAMES_SENSOR, /^\D+$/, /^(?!.*\d[:/-]\d)/, /./];
/** A clock that starts over after such a line is still the same sensor's. */
const NO_TITLE = /\b(?:(?:re)?(?:start|boot)\w*|reset|session|page)\b/i;
const ORNAMENTS = /^[\s#=*[<-]+(?!\d)|[\s#=*\]>:-]+$/g;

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

const bestTitle = (lines: string[]) =>
  TITLES.flatMap(form => lines.find(line => form.test(line)) ?? [])[0] ?? '';

export class Blocks {
  private readonly all: Block[] = [];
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
    if (
      !first ||
      (this.all.length < MAX_BLOCKS &&
        head.length > 0 &&
        (head.some(isHeader) || !isHeader(first[0])))
    ) {
      this.all.push({firstRow, head, skipped: this.skipped});
    }
    this.skipped = 0;
  }

  /**
   * Each row's title, if the titles are sensors: they say so, or their blocks
   * cover the same time. Days and the legs of a trip follow one another.
   */
  sensors(times: Float64Array): (Labels & {skipped: number}) | undefined {
    const mayBeTitle = (line: string) =>
      !this.header.includes(line) && !NO_TITLE.test(line);
    const headed = this.all.filter(({head}) => head.some(mayBeTitle));
    const common = headed[0]?.head.filter(line =>
      headed.every(({head}) => head.includes(line)),
    );
    const blocks = headed.map(({firstRow, head, skipped}, at) => {
      const end = headed[at + 1]?.firstRow ?? times.length;
      const ends = [times[firstRow], times[end - 1]];
      const own = head.filter(
        line => mayBeTitle(line) && !common.includes(line),
      );
      const span = {from: Math.min(...ends), to: Math.max(...ends)};
      return {...span, firstRow, end, skipped, own, title: bestTitle(own)};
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
    if (
      blocks[0]?.firstRow !== 0 ||
      blocks.some(({title}) => title === '') ||
      !(overlaps(false) || blocks.every(({title}) => NAMES_SENSOR.test(title)))
    ) {
      return undefined;
    }
    const titles = ['', ...new Set(blocks.map(({title}) => title))];
    checkSize(times.length, titles.length - 1);
    if (this.all.length === MAX_BLOCKS) {
      throw new Unreadable('tooLarge', strings.logs.headerChanges(titles[2]));
    }
    const ids = new Float64Array(times.length);
    for (const {title, firstRow, end} of blocks) {
      ids.fill(titles.indexOf(title), firstRow, end);
    }
    return {
      ids,
      texts: titles.map(title =>
        title.slice(0, 200).replaceAll(', ', ' ').replace(ORNAMENTS, ''),
      ),
      skipped: blocks.reduce((sum, {skipped}) => sum + skipped, 0),
    };
  }
}

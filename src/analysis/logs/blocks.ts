/** Finds sensors that only a title above each block of rows tells apart. */
import type {Labels} from './labels';
import {MAX_COLUMNS} from './limits';

/** Of the lines above a block, the nearest that are looked at. */
export const HEAD_LINES = 40;
const MAX_BLOCKS = 20 * MAX_COLUMNS;

/** A line that says whose readings follow, such as `Sensor: Freezer`. */
const NAMES_SENSOR =
  /^[^:=,]*\b(?:sensor|probe|channel|device|serial|location)(?: (?:id|name|no\.?|number))? ?[:=,]/i;
const ORNAMENTS = /^[\s#=*[<-]+(?!\d)|[\s#=*\]>:-]+$/g;

interface Block {
  firstRow: number;
  /** The lines above it, the nearest first. */
  head: string[];
  /** How many of those were counted as skipped rows. */
  skipped: number;
}

export class Blocks {
  private readonly all: Block[] = [];
  private lines: string[];
  private skipped = 0;

  /** `above` are the lines above the table, and `header` is the one of them with its names. */
  constructor(
    above: string[] = [],
    private readonly header?: string,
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

  /** Rows with a time follow. They start a block if the header stands above them as it does above the first. */
  resume(firstRow: number): void {
    const head = this.lines.splice(0).reverse();
    const first = this.all[0]?.head;
    const place = first?.indexOf(this.header ?? '') ?? -1;
    const repeatsHead =
      head.length > 0 && (place !== 0 || head[0] === this.header);
    if (!first || (repeatsHead && this.all.length < MAX_BLOCKS)) {
      this.all.push({firstRow, head, skipped: this.skipped});
    }
    this.skipped = 0;
  }

  /**
   * Each row's title, if the titles are sensors: they say so, or their blocks
   * cover the same time. Pages, days and the legs of a trip follow one another.
   */
  sensors(times: Float64Array): (Labels & {skipped: number}) | undefined {
    const {all} = this;
    const differing = (all[0]?.head ?? []).flatMap((line, place) =>
      line !== this.header &&
      all.some(({head}) => (head[place] ?? line) !== line)
        ? place
        : [],
    );
    const naming = differing.filter(place =>
      NAMES_SENSOR.test(all[0].head[place]),
    );
    const places = naming.length > 0 ? naming : differing.slice(0, 1);
    const titled = all
      .filter(({head}) => places.some(place => head[place]))
      .map((block, at, kept) => {
        const end = kept[at + 1]?.firstRow ?? times.length;
        const ends = [times[block.firstRow], times[end - 1]];
        const title = places
          .map(place =>
            block.head[place]?.replaceAll(', ', ' ').replace(ORNAMENTS, ''),
          )
          .join(' ');
        const [from, to] = [Math.min(...ends), Math.max(...ends)];
        return {...block, end, title, from, to};
      });
    const overlaps = titled.slice(1).some(({title, from, to}, at) => {
      const before = titled[at];
      return (
        title !== before.title &&
        (from === before.from || (from < before.to && to > before.from))
      );
    });
    if (!overlaps && naming.length === 0) {
      return undefined;
    }
    const texts = ['', ...new Set(titled.map(({title}) => title))];
    const ids = new Float64Array(times.length);
    let skipped = 0;
    for (const block of titled) {
      ids.fill(texts.lastIndexOf(block.title), block.firstRow, block.end);
      skipped += block.skipped;
    }
    return {ids, texts, skipped};
  }
}

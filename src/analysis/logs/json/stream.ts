/** Reads a JSON document that is large, damaged, or still being written. */
import {JSONParser, TokenType} from '@streamparser/json';
import {strings} from 'strings';
import {MAX_LINE_LENGTH, Unreadable} from '../limits';
import type {TextChunk} from '../text';
import {checkDepth, isNested} from './fields';
import {mended, parseRecord} from './parse';

/** Some records of one list. */
export interface Batch {
  /** The keys that lead to the list, joined by dots. */
  list: string;
  /** A record that could not be parsed is `undefined`. */
  records: unknown[];
  /** The document, as far as it has been read. */
  root?: unknown;
  progress: number;
}

const MAX_RESTARTS = 10_000;
/** Where a record may start: an object, or a list that follows a list. */
const RECORD_START = /\{|\],\s*(?=\[)/g;

/** Takes the records of a document's outermost lists as they are parsed. */
class RecordStream {
  /** Characters since the last record. */
  unfinished = 0;
  private batches: Batch[] = [];
  /** The keys that lead to the list last met, and the document around it. */
  private path?: string[];
  private root: unknown;
  private depth = 0;
  private restarts = 0;
  /** 1 where a record and its comma have just been read. */
  private tokensSinceRecord = Infinity;
  private parser = this.newParser();

  write(text: string): void {
    let hasTriedAtOnce = false;
    for (let at = 0; at < text.length;) {
      if (this.tokensSinceRecord === 1 && !hasTriedAtOnce && at > 0) {
        hasTriedAtOnce = true;
        at += this.takeAtOnce(text.slice(at));
      }
      RECORD_START.lastIndex = at + 1;
      const found = RECORD_START.exec(text);
      const end = !found
        ? text.length
        : found[0] === '{'
          ? found.index
          : RECORD_START.lastIndex;
      this.writePiece(mended(text.slice(at, end)));
      at = end;
    }
  }

  /**
   * Gives `JSON.parse` the records up to the last that opens as the first does,
   * since it is thirty times quicker. Returns how many characters it took.
   */
  private takeAtOnce(text: string): number {
    const end = text.lastIndexOf(/^\{[^:]*:|^./.exec(text)?.[0] ?? '');
    const list = text.slice(0, end).trimEnd();
    const records = list.endsWith(',') && parseRecord(`[${list.slice(0, -1)}]`);
    if (!Array.isArray(records)) {
      return 0;
    }
    records.forEach(record => this.add(record));
    return end;
  }

  /** A piece starts where a record may, so reading can go on there after damage. */
  private writePiece(piece: string, mayRetry = true): void {
    const before = (this.unfinished += piece.length);
    try {
      this.parser.write(piece);
    } catch (error) {
      if (error instanceof Unreadable) {
        throw error;
      }
      // Damage between two lists would put one's records into the other.
      if (
        !this.path ||
        ++this.restarts > MAX_RESTARTS ||
        /\][^]*\[/.test(piece)
      ) {
        throw new Unreadable('notALog', strings.logs.damagedJson);
      }
      this.depth = 0;
      this.tokensSinceRecord = Infinity;
      this.parser = this.newParser();
      const keys = this.path.map(key => `{${JSON.stringify(key)}:`);
      this.parser.write(`${keys.join('')}[`);
      const tookNothing = this.unfinished === before;
      if (mayRetry) {
        this.add(undefined);
      }
      if (mayRetry && tookNothing) {
        this.writePiece(piece, false);
      }
    }
  }

  /** Hands over the records so far. At the end, one that is still open was cut off. */
  take(progress: number, isEnd = false): Batch[] {
    if (isEnd && this.path && this.depth > this.path.length + 1) {
      this.add(undefined);
    }
    return this.batches.splice(0).map(batch => ({...batch, progress}));
  }

  private add(record: unknown): void {
    const list = this.path?.join('.') ?? '';
    if (this.batches[this.batches.length - 1]?.list !== list) {
      this.batches.push({list, root: this.root, records: [], progress: 0});
    }
    this.batches[this.batches.length - 1].records.push(record);
    this.unfinished = 0;
  }

  private newParser(): JSONParser {
    const parser = new JSONParser({separator: '', keepStack: true});
    parser.onToken = ({token}) => {
      this.tokensSinceRecord += token === TokenType.COMMA ? 1 : 2;
      if (token === TokenType.LEFT_BRACE || token === TokenType.LEFT_BRACKET) {
        checkDepth(++this.depth);
      } else if (
        token === TokenType.RIGHT_BRACE ||
        token === TokenType.RIGHT_BRACKET
      ) {
        this.depth--;
      }
    };
    parser.onValue = ({value, parent, stack}) => {
      if (
        Array.isArray(parent) &&
        isNested(value) &&
        !stack.some(outer => Array.isArray(outer.value))
      ) {
        parent.pop();
        this.path = stack.slice(1).map(({key}) => String(key));
        this.root = stack[1]?.value;
        this.tokensSinceRecord = 0;
        this.add(value);
      }
    };
    return parser;
  }
}

export function* streamedRecords(
  chunks: Iterable<TextChunk>,
): Generator<Batch> {
  const stream = new RecordStream();
  let rest = '';
  for (const {text, progress} of chunks) {
    // Cut before a comma, so that `mended` never meets half a word.
    const end = text.lastIndexOf(',');
    if (end >= 0) {
      stream.write(rest + text.slice(0, end));
    }
    rest = end >= 0 ? text.slice(end) : rest + text;
    if (stream.unfinished + rest.length > MAX_LINE_LENGTH) {
      throw new Unreadable('notALog', strings.logs.lineTooLong);
    }
    yield* stream.take(progress);
    yield {list: '', records: [], progress};
  }
  stream.write(rest.replace(/\s*```\s*$/, ''));
  yield* stream.take(1, true);
}

/** A workbook is a zip archive of XML parts. These are unpacked and parsed a little at a time. */
import {TextDecoder} from '@exodus/bytes/encoding-lite.js';
import {Unzip, UnzipInflate, unzipSync} from 'fflate';
import {Parser, type Attributes, type Decode} from 'saxen';
import {strings} from 'strings';
import type {Steps} from 'tools/steps';
import {MAX_LINE_LENGTH, MAX_LOG_BYTES, Unreadable} from '../limits';

/** Packed bytes can grow a thousandfold, so few are unpacked in one step. */
const PACKED_BYTES = 2048;
const XML_BYTES = 16 * 1024;
const MAX_PARTS = 2000;

export interface Workbook {
  bytes: Uint8Array;
  /** Each part's size when unpacked, by its path. */
  sizes: Map<string, number>;
}

interface XmlHandlers {
  open(tag: string, attributes: () => Attributes, decode: Decode): void;
  close?(tag: string): void;
  text?(text: string): void;
}

const damaged = () => new Unreadable('notALog', strings.logs.damagedWorkbook);

function unlessDamaged(work: () => void): void {
  try {
    work();
  } catch (error) {
    throw error instanceof Unreadable ? error : damaged();
  }
}

/** Reads only the archive's directory, so that one too large is refused at once. */
export function openWorkbook(bytes: Uint8Array): Workbook {
  const sizes = new Map<string, number>();
  let total = 0;
  let count = 0;
  unlessDamaged(() =>
    unzipSync(bytes, {
      filter({name, originalSize}) {
        sizes.set(name, originalSize);
        total += originalSize;
        if (total > MAX_LOG_BYTES || ++count > MAX_PARTS) {
          throw new Unreadable('tooLarge', strings.logs.workbookTooLarge);
        }
        return false;
      },
    }),
  );
  return {bytes, sizes};
}

const withoutPrefix = (tag: string) => tag.slice(tag.indexOf(':') + 1);

/** Parses one part, if the workbook has it. Its progress is the share of that part. */
export function* parsePart(
  {bytes, sizes}: Workbook,
  path: string,
  {open, close, text}: XmlHandlers,
): Steps<void> {
  const size = sizes.get(path) ?? 0;
  const unpacked: Uint8Array[] = [];
  const unzip = new Unzip(file => {
    if (file.name === path) {
      file.ondata = (error, data) => {
        if (error) {
          throw error;
        }
        unpacked.push(data);
      };
      file.start();
    }
  });
  unzip.register(UnzipInflate);

  let sinceTag = 0;
  const parser = new Parser();
  parser.on('openTag', (tag, attributes, decode) => {
    sinceTag = 0;
    open(withoutPrefix(tag), attributes, decode);
  });
  parser.on('closeTag', tag => close?.(withoutPrefix(tag)));
  parser.on('text', (raw, decode) => text?.(decode(raw)));

  const decoder = new TextDecoder();
  for (let at = 0, done = 0; done < size; at += PACKED_BYTES) {
    if (at >= bytes.length) {
      throw damaged();
    }
    unlessDamaged(() => unzip.push(bytes.subarray(at, at + PACKED_BYTES)));
    for (const data of unpacked.splice(0)) {
      for (let from = 0; from < data.length; from += XML_BYTES) {
        const piece = data.subarray(from, from + XML_BYTES);
        done += piece.length;
        sinceTag += piece.length;
        // The directory may understate a size, and an endless cell would fill the memory.
        if (done > size || sinceTag > MAX_LINE_LENGTH) {
          throw damaged();
        }
        unlessDamaged(() =>
          parser.write(decoder.decode(piece, {stream: true})),
        );
        yield done / size;
      }
    }
    yield done / size;
  }
}

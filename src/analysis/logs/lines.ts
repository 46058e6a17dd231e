import {strings} from 'strings';
import {MAX_LINE_LENGTH, Unreadable} from './limits';
import type {TextChunk} from './text';

/**
 * Old Macs end lines with a bare carriage return. A power cut leaves a run of
 * zero bytes on a card: it spoils the cell before it, and a new row follows.
 */
export function mendLineEnds(text: string): string {
  const lines = text.includes('\n') ? text : text.replaceAll('\r', '\n');
  return lines.includes('\0')
    ? lines.replace(/^\0+/gm, '\n').replace(/\0+/g, '\ufffd\n')
    : lines;
}

/** Regroups text so that each piece ends a line. Only a last line may lack its end. */
export function* wholeLines(
  chunks: Iterable<TextChunk>,
): Generator<TextChunk, void, void> {
  let rest = '';
  for (const chunk of chunks) {
    const text = mendLineEnds(chunk.text);
    const end = text.lastIndexOf('\n') + 1;
    if (rest.length + (end ? text.indexOf('\n') : 0) > MAX_LINE_LENGTH) {
      throw new Unreadable('notALog', strings.logs.lineTooLong);
    }
    yield {
      text: end ? rest + text.slice(0, end) : '',
      progress: chunk.progress,
    };
    rest = end ? text.slice(end) : rest + text;
  }
  if (rest) {
    yield {text: rest, progress: 1};
  }
}

import type {Steps} from 'tools/steps';

/** A longer line is shown in pieces, because one huge text is slow to lay out. */
const PIECES = /.{1,1000}/gsu;
const PIECE_LENGTH = 1000;
/** Deeper levels share this indent, which still leaves room on a phone. */
const MAX_INDENT = 12;
const TOKENS_PER_STEP = 2000;

const inPieces = (line: string) =>
  line.length > PIECE_LENGTH ? (line.match(PIECES) ?? []) : [line];

export const textLines = (text: string): string[] =>
  text.trimEnd()
    ? text
        .trimEnd()
        .split(/\r\n?|\n/)
        .flatMap(inPieces)
    : [];

/**
 * Indents JSON without parsing it. So a broken file, the first part of a big
 * one and one record to a line all show, and every number stays as written.
 */
export function* jsonLines(text: string): Steps<string[]> {
  if (!/^\s*[[{]/.test(text)) {
    return textLines(text);
  }
  const tokens =
    /"[^"\\\n]*(?:\\.[^"\\\n]*)*"?|\{\s*\}|\[\s*\]|[{}[\],:]|[^\s{}[\],:"]+/g;
  const lines: string[] = [];
  let line = '';
  let depth = 0;
  let afterValue = false;
  const endLine = () => {
    if (line) {
      const indent = '  '.repeat(Math.min(depth, MAX_INDENT));
      inPieces(indent + line).forEach(piece => lines.push(piece));
    }
    line = '';
  };
  for (let count = 1, match; (match = tokens.exec(text)); count++) {
    const [token] = match;
    const startsValue = !/^[}\],:]/.test(token);
    if (afterValue && startsValue && depth === 0) {
      endLine();
    } else if (afterValue && startsValue) {
      line += ' ';
    }
    if (token === '}' || token === ']') {
      endLine();
      depth = Math.max(0, depth - 1);
    }
    line += token === ':' ? ': ' : token.replace(/^([[{])\s+/, '$1');
    const opens = token === '{' || token === '[';
    if (opens || token === ',') {
      endLine();
      depth += Number(opens);
    }
    afterValue = !opens && token !== ',' && token !== ':';
    if (count % TOKENS_PER_STEP === 0) {
      yield tokens.lastIndex / text.length;
    }
  }
  endLine();
  return lines;
}

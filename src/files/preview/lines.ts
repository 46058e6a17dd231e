import type {Edge} from './pages';

/** A longer line is shown in pieces, because one huge text is slow to lay out. */
const PIECES = /.{1,1000}/gsu;
const PIECE_LENGTH = 1000;
/** Deeper levels share this indent, which still leaves room on a phone. */
const MAX_INDENT = 12;

const inPieces = (line: string) =>
  line.length > PIECE_LENGTH ? (line.match(PIECES) ?? []) : [line];

export function textLines(text: string): string[] {
  const lines = text.split(/\r\n?|\n/);
  return lines.slice(0, lines.at(-1) ? undefined : -1).flatMap(inPieces);
}

/**
 * Indents JSON without parsing it. So a broken file, a page of a big one and
 * one record to a line all show, and every number stays as written. Given the
 * nesting at one edge of the text, it gives that at the other.
 */
export function jsonLines(text: string, depthAtEdge = 0, edge: Edge = 'start') {
  const tokens =
    /"[^"\\\n]*(?:\\.[^"\\\n]*)*"?|\{\s*\}|\[\s*\]|[{}[\],:]|[^\s{}[\],:"]+/g;
  const lines: {line: string; depth: number}[] = [];
  let line = '';
  let depth = 0;
  let afterValue = false;
  const endLine = () => {
    if (line) {
      lines.push({line, depth});
    }
    line = '';
  };
  for (const token of text.match(tokens) ?? []) {
    if (afterValue && !/^[}\],:]/.test(token)) {
      endLine();
    }
    if (token === '}' || token === ']') {
      endLine();
      depth--;
    }
    line += token === ':' ? ': ' : token.replace(/^([[{])\s+/, '$1');
    const opens = token === '{' || token === '[';
    if (opens || token === ',') {
      endLine();
      depth += Number(opens);
    }
    afterValue = !opens && token !== ',' && token !== ':';
  }
  endLine();
  const first = edge === 'start' ? depthAtEdge : depthAtEdge - depth;
  const indent = (by: number) =>
    '  '.repeat(Math.max(0, Math.min(first + by, MAX_INDENT)));
  return {
    lines: lines.flatMap(one => inPieces(indent(one.depth) + one.line)),
    depth: edge === 'start' ? first + depth : first,
  };
}

/** Five spacings are the fewest that show a logging interval. */
const ENOUGH_ROWS = 6;

/** One column of one file. Those of a `group` are the same column. */
interface Part {
  id: string;
  group: string;
  first: number;
  rows: number;
  interval: number;
}

/**
 * By id, the interval that each part with too few rows takes from the nearest
 * longer one before it, or else after it. Where all are short, only a single
 * row borrows.
 */
export function borrowIntervals(parts: Part[]): Map<string, number> {
  const borrowed = new Map<string, number>();
  for (const name of new Set(parts.map(({group}) => group))) {
    const inOrder = parts
      .filter(({group}) => group === name)
      .sort((a, b) => a.first - b.first);
    const enough = inOrder.some(({rows}) => rows >= ENOUGH_ROWS)
      ? ENOUGH_ROWS
      : 2;
    let lender = inOrder.find(({rows}) => rows >= enough);
    for (const part of inOrder) {
      if (part.rows >= enough) {
        lender = part;
      } else if (lender) {
        borrowed.set(part.id, lender.interval);
      }
    }
  }
  return borrowed;
}

/** Half the width of a label's character, in pixels. */
const HALF_CHARACTER = 3.4;
const SPACE_BETWEEN = 4;

/** Centres labels on their places, inside `width`, and leaves out any that would touch the one before. */
export function placeLabels(
  labels: {time: number; label: string}[],
  xOf: (time: number) => number,
  width: number,
) {
  let free = -Infinity;
  return labels.flatMap(({time, label}) => {
    const half = label.length * HALF_CHARACTER;
    const x = Math.min(xOf(time), width - half);
    if (x - half < free) {
      return [];
    }
    free = x + half + SPACE_BETWEEN;
    return {x, label};
  });
}

import {SECOND} from 'tools/time';

/** A code that the camera has not reported for this long has left the view, and is not just out of focus. */
const OUT_OF_VIEW_MS = 3 * SECOND;

/** Lets a code through once, for as long as it stays in view. */
export function createRepeatFilter() {
  const seenAt = new Map<string, number>();
  return {
    isNew(text: string): boolean {
      const now = Date.now();
      for (const [earlier, at] of seenAt) {
        if (Math.abs(now - at) > OUT_OF_VIEW_MS) {
          seenAt.delete(earlier);
        }
      }
      const isNew = !seenAt.has(text);
      seenAt.set(text, now);
      return isNew;
    },
    /** Time with the camera off is not time out of view. */
    resume: () => seenAt.forEach((_, text) => seenAt.set(text, Date.now())),
    clear: () => seenAt.clear(),
  };
}

/** Sizes are in pixels, so the browser's text size is applied by hand. */
export const textScale =
  parseFloat(getComputedStyle(document.documentElement).fontSize) / 16;

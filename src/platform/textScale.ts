/** A phone applies the person's text size by itself. */
export const textScale: number = 1;

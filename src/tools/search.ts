/** Without case or accents, as people compare words. */
export const plain = (text: string) =>
  (/[^ -~]/.test(text)
    ? text.normalize('NFD').replace(/[\u0300-\u036f]/g, '')
    : text
  ).toLowerCase();

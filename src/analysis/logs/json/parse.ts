/** Firmware prints a failed reading as a bare `nan`, and a comma after the last field. */
export const mended = (text: string) =>
  text
    .replace(
      /([:,[]\s*)[+-]?(?:nan|inf(?:inity)?|ovf)(?=\s*(?:[,}\]]|$))/gi,
      '$1null',
    )
    .replace(/,(?=\s*[}\]])/g, '');

export function parsed(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

export function parseRecord(text: string): unknown {
  const record = parsed(text);
  const better = record === undefined ? mended(text) : text;
  return better === text ? record : parsed(better);
}

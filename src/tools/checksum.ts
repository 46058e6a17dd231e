/** FNV-1a in 8 hex digits. Any one changed character changes it. */
export function checksumOf(text: string): string {
  let check = 0x811c9dc5;
  for (let index = 0; index < text.length; index++) {
    check = Math.imul(check ^ text.charCodeAt(index), 0x01000193);
  }
  return (check >>> 0).toString(16).padStart(8, '0');
}

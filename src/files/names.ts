import {mayBeLog} from 'history';
import type {LocalFile} from './state';

/** Both systems allow 255 bytes. The rest is room for a number such as " (12)". */
const MAX_NAME_BYTES = 240;
const FALLBACK_NAME = 'file';

/** What a file system reserves, control and direction marks, and half a character. */
const UNSAFE =
  // eslint-disable-next-line no-control-regex
  /[\\/:*?"<>|\x00-\x1f\x7f\u2028-\u202e\u2066-\u2069\ud800-\udfff]/gu;
const EXTENSION = /\.[a-z\d]{1,10}$/i;

/** iOS stores accented letters taken apart, which is their longest form. */
const storedBytes = (text: string) =>
  new TextEncoder().encode(text.normalize('NFD')).length;

function shortened(text: string, maxBytes: number): string {
  let bytes = 0;
  return [...text]
    .filter(letter => (bytes += storedBytes(letter)) <= maxBytes)
    .join('');
}

export function splitName(name: string) {
  const extension = EXTENSION.exec(name)?.[0] ?? '';
  return {stem: name.slice(0, name.length - extension.length), extension};
}

/** Any text as the name of one visible file or folder, on either system. */
export function safeName(text: string): string {
  const {stem, extension} = splitName(text.trim());
  const plain = stem.replace(/^[\s./\\]+/, '').replace(UNSAFE, '_');
  const fitted = shortened(plain, MAX_NAME_BYTES - extension.length);
  const trimmed = extension ? fitted : fitted.replace(/[\s.]+$/, '');
  return (trimmed || FALLBACK_NAME) + extension;
}

/** Why a typed name cannot be used as it stands. */
export function nameProblem(name: string) {
  if (splitName(name).stem.trim() === '') {
    return 'empty';
  }
  if (storedBytes(name) > MAX_NAME_BYTES) {
    return 'tooLong';
  }
  return safeName(name) === name ? undefined : 'unsafe';
}

/** Names that fold alike are one file on a disk that ignores case. */
export const fold = (name: string) => name.normalize('NFC').toLowerCase();

/** `log.csv`, else `log (2).csv`, and so on. `taken` holds folded names. */
export function freeName(name: string, taken: ReadonlySet<string>): string {
  const {stem, extension} = splitName(name);
  let free = name;
  for (let copy = 2; taken.has(fold(free)); copy++) {
    free = `${stem} (${copy})${extension}`;
  }
  return free;
}

const MIME_TYPES: Record<LocalFile['type'], string> = {
  csv: 'text/csv',
  json: 'application/json',
  txt: 'text/plain',
  pdf: 'application/pdf',
  other: 'application/octet-stream',
};

export const mimeTypeOf = (file: Pick<LocalFile, 'type'>) =>
  MIME_TYPES[file.type];

const LISTED_TYPES = ['csv', 'json', 'txt', 'pdf'] as const;
const TYPES_BY_ENDING: Record<string, LocalFile['type'] | undefined> = {
  '.csv': 'csv',
  '.tsv': 'csv',
  '.json': 'json',
  '.txt': 'txt',
  '.log': 'txt',
  '.jsonl': 'txt',
  '.ndjson': 'txt',
  '.pdf': 'pdf',
};

const endingOf = (name: string) => splitName(name).extension.toLowerCase();

/** The type that the device listed, else the one that the name's ending tells. */
export const typeOf = (name: string, listed?: string): LocalFile['type'] =>
  LISTED_TYPES.find(type => type === listed) ??
  TYPES_BY_ENDING[endingOf(name)] ??
  'other';

export const isBackup = (name: string) => endingOf(name) === '.mondev';

/** Loggers also export PDF and .xls, for which the reader says what to export instead. */
export const mayHoldReadings = (name: string) =>
  ['.pdf', '.xls'].includes(endingOf(name)) ||
  (mayBeLog(name) && !isBackup(name));

export const mayBeRead = (file: LocalFile) =>
  file.type !== 'pdf' && mayHoldReadings(file.fileName);

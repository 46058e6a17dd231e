/** How a person's part of the world writes figures and dates. The language is always English. */
export interface Region {
  decimalMark: '.' | ',';
  /** Between thousands. */
  groupMark: string;
  clock: 12 | 24;
  /** `Jan 6` in place of `6 Jan`. */
  monthFirst: boolean;
  /** 0 for Monday, as everywhere in the app. */
  firstWeekday: number;
  paper: 'a4' | 'letter';
  /** These two give a new install its units. From then on Settings has them. */
  fahrenheit: boolean;
  metric: boolean;
}

/** What the command writes, on every computer. */
export const DEFAULT_REGION: Region = {
  decimalMark: '.',
  groupMark: ',',
  clock: 24,
  monthFirst: false,
  firstWeekday: 0,
  paper: 'a4',
  fahrenheit: false,
  metric: true,
};

let current = DEFAULT_REGION;

/** There is one for the process. Read it while writing a text, never as a module loads. */
export const region = () => current;

export function setRegion(next: Region): void {
  current = next;
}

/** The seven days in the order that a calendar here shows them. */
export const weekdaysInOrder = () =>
  Array.from({length: 7}, (_, column) => (current.firstWeekday + column) % 7);

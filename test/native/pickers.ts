/** Android's date and time dialogs, as DatePickerModule.java and TimePickerModule.java answer. */
interface Options {
  value: number;
  timeZoneName?: string;
  minimumDate?: number;
  maximumDate?: number;
}

/** The moment that a picker gives when a person moves it to `2027-01-06` or `14:30`. */
export function momentPicked(options: Options, text: string): number {
  const moment = new Date(options.value);
  const [first, second, third] = text.split(/[-:]/).map(Number);
  const utc = options.timeZoneName === 'UTC' ? 'UTC' : '';
  if (text.includes(':')) {
    return moment[`set${utc}Hours`](first, second, 0, 0);
  }
  const time = moment[`set${utc}FullYear`](first, second - 1, third);
  if (
    time < (options.minimumDate ?? time) ||
    time > (options.maximumDate ?? time)
  ) {
    throw new Error(`The picker does not offer ${text}.`);
  }
  return time;
}

export const dialog = {
  options: undefined as Options | undefined,
  /** Null cancels. */
  answer: (_text: string | null) => {},
};

const dialogModule = (action: string) => ({
  open: (options: Options) =>
    new Promise(resolve => {
      dialog.options = options;
      dialog.answer = text =>
        resolve(
          text === null
            ? {action: 'dismissedAction'}
            : {action, timestamp: momentPicked(options, text)},
        );
    }),
});

export const pickerModules = {
  RNCDatePicker: dialogModule('dateSetAction'),
  RNCTimePicker: dialogModule('timeSetAction'),
  // The library asks for these as it loads. They need a Material theme, and the app does not open them.
  RNCMaterialDatePicker: {},
  RNCMaterialTimePicker: {},
};

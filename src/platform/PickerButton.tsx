import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import {useState} from 'react';
import {Keyboard, Platform, Pressable, StyleSheet} from 'react-native';
import {region} from 'tools/region';
import {dayText, localZone} from 'tools/zone';
import type {PickerButtonProps} from './contracts';
import {reportFailure} from './failures';

type Mode = PickerButtonProps['mode'];

const SUNDAY_FIRST = [1, 2, 3, 4, 5, 6, 0] as const;

/**
 * The pickers work in moments. A day is its local noon, because Android reads the
 * limits in the phone's zone. A time is in UTC, where no hour is skipped.
 */
const toMoment = (mode: Mode, text: string) =>
  new Date(mode === 'date' ? `${text}T12:00:00` : `2001-01-15T${text}:00Z`);

const toText = (mode: Mode, moment: Date) =>
  mode === 'date'
    ? dayText(moment.getTime(), localZone())
    : moment.toISOString().slice(11, 16);

/** Opens the system's own picker: a dialog on Android, and a view for a sheet on iOS. */
export function PickerButton(props: PickerButtonProps) {
  const {mode, label, shown, hint, value, initial, min, max, onChange} = props;
  const [draft, setDraft] = useState<string>();
  const optionsFor = (text: string) => ({
    mode,
    value: toMoment(mode, text),
    minimumDate: min ? new Date(`${min}T00:00:00`) : undefined,
    maximumDate: max ? new Date(`${max}T23:59:59`) : undefined,
    timeZoneName: mode === 'time' ? 'UTC' : undefined,
  });

  function open() {
    Keyboard.dismiss();
    if (Platform.OS === 'ios') {
      setDraft(value || initial);
    } else {
      DateTimePickerAndroid.open({
        ...optionsFor(value || initial),
        is24Hour: region().clock === 24,
        firstDayOfWeek: SUNDAY_FIRST[region().firstWeekday],
        onValueChange: (_, moment) => onChange(toText(mode, moment)),
        onError: reportFailure('Opening a picker'),
      });
    }
  }

  return (
    <>
      <Pressable
        role="button"
        aria-label={label}
        aria-valuetext={shown}
        accessibilityHint={hint}
        onPress={open}
        style={({pressed}) => [styles.button, pressed && styles.pressed]}>
        {props.children}
      </Pressable>
      {draft !== undefined &&
        props.renderSheet(
          <DateTimePicker
            {...optionsFor(draft)}
            display={mode === 'date' ? 'inline' : 'spinner'}
            themeVariant={props.dark ? 'dark' : 'light'}
            onValueChange={(_, moment) => setDraft(toText(mode, moment))}
            style={styles.picker}
          />,
          isKept => {
            setDraft(undefined);
            if (isKept) {
              onChange(draft);
            }
          },
        )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {flex: 1},
  pressed: {opacity: 0.6},
  picker: {alignSelf: 'center'},
});

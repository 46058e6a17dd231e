import {PickerButton} from 'platform/PickerButton';
import type {PickerButtonProps} from 'platform/contracts';
import {StyleSheet} from 'react-native';
import {strings} from 'strings';
import {SPACE, TOUCH, usePalette} from 'theme';
import {formatDate, formatTimeOfDay} from 'tools/format';
import {dayText, localZone, UTC} from 'tools/zone';
import {Button, IconButton} from './button';
import {Field} from './field';
import {Icon} from './icon';
import {Line} from './layout';
import {Sheet} from './sheet';
import {Text} from './text';

interface Props {
  label: string;
  /** Empty while nothing is chosen. */
  value?: string;
  onChangeText?(value: string): void;
  error?: string;
  hint?: string;
  placeholder?: string;
  /** It has a button that empties it. */
  optional?: boolean;
}

type Picking = Pick<PickerButtonProps, 'mode' | 'initial' | 'min' | 'max'> & {
  format(value: string): string;
};

function PickerField({
  label,
  value = '',
  onChangeText = () => {},
  error,
  hint,
  placeholder = strings.common.notChosen,
  optional,
  format,
  ...picking
}: Props & Picking) {
  const {dark} = usePalette();
  const shown = value ? format(value) : placeholder;
  const clears = optional && value !== '';
  return (
    <Field
      {...{label, error, hint}}
      suffix={
        clears && (
          <IconButton
            icon="close"
            label={strings.common.clear(label)}
            onPress={() => onChangeText('')}
          />
        )
      }>
      <PickerButton
        {...picking}
        {...{label, value, shown, dark}}
        hint={error ?? hint}
        onChange={onChangeText}
        renderSheet={(picker, close) => (
          <Sheet title={label} onClose={() => close(false)}>
            {picker}
            <Button title={strings.common.done} onPress={() => close(true)} />
          </Sheet>
        )}>
        <Line gap="s" style={styles.line}>
          <Text tone={value ? undefined : 'muted'} style={styles.text}>
            {shown}
          </Text>
          {!clears && (
            <Icon
              name={
                picking.mode === 'date' ? 'calendar-outline' : 'clock-outline'
              }
            />
          )}
        </Line>
      </PickerButton>
    </Field>
  );
}

/** Holds a day as `2027-01-06`, like `min` and `max`. A browser lets any day be typed, so check the limits in the form too. */
export function DateField(props: Props & Pick<Picking, 'min' | 'max'>) {
  const today = dayText(Date.now(), localZone());
  const {min = today, max = today} = props;
  return (
    <PickerField
      {...props}
      mode="date"
      initial={max < today ? max : min > today ? min : today}
      format={day => formatDate(Date.parse(day), UTC)}
    />
  );
}

/** Holds a time of day as `14:30`, whichever clock it shows. */
export const TimeField = ({value, ...props}: Props) => (
  <PickerField
    {...props}
    mode="time"
    // A time that was typed into an earlier release may be stored as `1:00`.
    value={value && value.padStart(5, '0')}
    initial="09:00"
    format={formatTimeOfDay}
  />
);

const styles = StyleSheet.create({
  line: {minHeight: TOUCH, paddingHorizontal: SPACE.m},
  text: {flex: 1},
});

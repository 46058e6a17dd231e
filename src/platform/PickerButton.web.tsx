import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import type {PickerButtonProps} from './contracts';

/** The browser's own field lies over the text, and is seen while it has the focus. */
export function PickerButton(props: PickerButtonProps) {
  const {mode, label, value, min, max, dark, onChange, children} = props;
  const [focused, setFocused] = useState(false);
  const colorScheme = dark ? 'dark' : 'light';
  return (
    <View style={styles.box}>
      <View aria-hidden style={focused && styles.covered}>
        {children}
      </View>
      <input
        type={mode}
        aria-label={label}
        value={value}
        min={min}
        max={max ?? (mode === 'date' ? '9999-12-31' : undefined)}
        onChange={event => onChange(event.target.value)}
        onClick={event => event.currentTarget.showPicker()}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={{...INPUT, opacity: Number(focused), colorScheme}}
      />
    </View>
  );
}

const INPUT = {
  position: 'absolute',
  boxSizing: 'border-box',
  width: '100%',
  height: '100%',
  padding: '0 12px',
  border: 0,
  borderRadius: 11,
  background: 'none',
  font: '1rem Roboto-Regular, sans-serif',
} as const;

const styles = StyleSheet.create({
  box: {flex: 1},
  covered: {opacity: 0},
});

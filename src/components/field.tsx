import {Input} from '@rneui/themed';
import {useState, type ReactNode} from 'react';
import {StyleSheet, View, type TextInputProps} from 'react-native';
import {strings} from 'strings';
import {SPACE, TOUCH, TYPE, usePalette} from 'theme';
import {IconButton} from './button';
import {Icon, type IconName} from './icon';
import {Text} from './text';

interface Props extends Omit<TextInputProps, 'style'> {
  ref?: (input: {focus(): void} | null) => void;
  label: string;
  /** Leaves the label to screen readers, where a placeholder says the same. */
  hideLabel?: boolean;
  error?: string;
  hint?: string;
  icon?: IconName;
  /** At the end of the box: a unit or an `IconButton`. */
  suffix?: ReactNode;
  /** Takes the place of the text input, as a picker does. */
  children?: ReactNode;
}

export function Field({
  label,
  hideLabel,
  error,
  hint,
  icon,
  suffix,
  children,
  ...input
}: Props) {
  const palette = usePalette();
  const [focused, setFocused] = useState(false);
  const resting = focused ? palette.primary : palette.outline;
  const borderColor = error ? palette.tone.alarm : resting;
  return (
    <View style={styles.field}>
      {!hideLabel && (
        <Text aria-hidden variant="label" tone={error ? 'alarm' : 'muted'}>
          {label}
        </Text>
      )}
      <View
        style={[
          styles.box,
          {borderColor, backgroundColor: palette.card},
          focused && {boxShadow: `0 0 0 1px ${borderColor}`},
        ]}>
        {icon && (
          <View style={styles.icon}>
            <Icon name={icon} />
          </View>
        )}
        {children ?? (
          <Input
            {...input}
            aria-label={label}
            aria-invalid={!!error}
            accessibilityHint={error ?? hint}
            onFocus={event => {
              setFocused(true);
              input.onFocus?.(event);
            }}
            onBlur={event => {
              setFocused(false);
              input.onBlur?.(event);
            }}
            renderErrorMessage={false}
            containerStyle={styles.container}
            inputContainerStyle={styles.bare}
            inputStyle={[styles.input, input.multiline && styles.tall]}
          />
        )}
        {typeof suffix === 'string' ? (
          <Text tone="muted" style={styles.unit}>
            {suffix}
          </Text>
        ) : (
          suffix
        )}
      </View>
      {!!(error ?? hint) && (
        <Text
          role={error ? 'alert' : undefined}
          variant="detail"
          tone={error ? 'alarm' : 'muted'}>
          {error ?? hint}
        </Text>
      )}
    </View>
  );
}

interface SearchProps {
  label: string;
  value: string;
  onChangeText(text: string): void;
}

export const SearchField = (props: SearchProps) => (
  <Field
    {...props}
    hideLabel
    icon="magnify"
    placeholder={props.label}
    autoCapitalize="none"
    autoCorrect={false}
    enterKeyHint="search"
    suffix={
      props.value !== '' && (
        <IconButton
          icon="close"
          label={strings.common.clearSearch}
          onPress={() => props.onChangeText('')}
        />
      )
    }
  />
);

const styles = StyleSheet.create({
  field: {gap: SPACE.xs},
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderRadius: 12,
  },
  icon: {paddingLeft: SPACE.m},
  container: {flex: 1, width: 'auto', paddingHorizontal: 0},
  bare: {borderBottomWidth: 0},
  input: {
    fontFamily: TYPE.body.fontFamily,
    fontSize: TYPE.body.fontSize,
    minHeight: TOUCH,
    minWidth: 0,
    paddingHorizontal: SPACE.m,
    paddingVertical: SPACE.s,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  tall: {minHeight: 2 * TOUCH, textAlignVertical: 'top'},
  unit: {paddingRight: SPACE.m},
});

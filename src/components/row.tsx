import {ListItem, Switch} from '@rneui/themed';
import {useTextWidth} from 'hooks';
import type {ReactNode} from 'react';
import {Pressable, StyleSheet, View} from 'react-native';
import {CARD, SPACE, usePalette} from 'theme';
import type {Tone} from 'types';
import {Icon, type IconName} from './icon';
import {Cluster, Line} from './layout';
import {singleTap} from './singleTap';
import {Text} from './text';

interface Props {
  title: string;
  detail?: string;
  icon?: IconName;
  /** Colours the icon. */
  tone?: Tone;
  danger?: boolean;
  /** Below the detail: a badge or a progress bar. */
  children?: ReactNode;
  /** At the end, inside the pressed area. */
  trailing?: ReactNode;
  /** At the end, outside the pressed area: a button of its own. */
  action?: ReactNode;
  /** Shows a chevron, for a row that opens another screen. */
  opens?: boolean;
  /** Makes the row a choice, and draws its mark. */
  role?: 'radio' | 'checkbox' | 'switch';
  checked?: boolean;
  /** For a row that shows and hides what follows it. */
  expanded?: boolean;
  label?: string;
  disabled?: boolean;
  onPress?(): void;
  onLongPress?(): void;
}

/** What trails goes below the words rather than squeeze them. */
const NARROWEST_WORDS = 90;

const MARKS = {
  radio: ['radiobox-blank', 'radiobox-marked'],
  checkbox: ['checkbox-blank-outline', 'checkbox-marked'],
} as const;

export function Row(props: Props) {
  const {title, detail, icon, role, checked, danger, disabled, onPress} = props;
  const palette = usePalette();
  const tone = disabled ? 'muted' : danger ? 'alarm' : undefined;
  const flexBasis = useTextWidth(NARROWEST_WORDS);
  const isSwitch = role === 'switch';
  const body = (
    <ListItem containerStyle={styles.item}>
      <Line gap="l" style={styles.fill}>
        {icon && <Icon name={icon} tone={tone ?? props.tone} />}
        <Cluster style={[styles.fill, styles.tight]}>
          <View style={[styles.words, {flexBasis}]}>
            <Text tone={tone}>{title}</Text>
            {!!detail && (
              <Text variant="detail" tone="muted">
                {detail}
              </Text>
            )}
            {props.children}
          </View>
          {props.trailing}
        </Cluster>
        {role && !isSwitch && (
          <Icon
            name={MARKS[role][checked ? 1 : 0]}
            tone={checked ? 'info' : 'muted'}
          />
        )}
        {props.opens && <Icon name="chevron-right" />}
      </Line>
    </ListItem>
  );
  return (
    <View style={styles.row}>
      {onPress ? (
        <Pressable
          // A switch is the one control that a screen reader meets in its row.
          {...(isSwitch
            ? {accessible: false, tabIndex: -1}
            : {
                role: role ?? 'button',
                'aria-checked': role && !!checked,
                'aria-expanded': props.expanded,
                'aria-label': props.label,
              })}
          disabled={disabled}
          onPress={singleTap(onPress)}
          onLongPress={props.onLongPress}
          style={({pressed}) => [
            styles.fill,
            pressed && {backgroundColor: palette.pressed},
          ]}>
          {body}
        </Pressable>
      ) : (
        <View style={styles.fill}>{body}</View>
      )}
      {isSwitch && (
        <Switch
          aria-label={props.label ?? title}
          // In a browser the kit would put this on an element with no role.
          accessibilityState={undefined}
          value={checked}
          trackColor={{true: `${palette.primary}80`, false: palette.outline}}
          disabled={disabled}
          onValueChange={() => onPress?.()}
          style={styles.switch}
        />
      )}
      {props.action && <View style={styles.action}>{props.action}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  fill: {flex: 1, minWidth: 0},
  words: {flexGrow: 1, flexShrink: 1, minWidth: 0},
  tight: {rowGap: SPACE.xs},
  item: {
    minHeight: 56,
    padding: 0,
    paddingVertical: 10,
    paddingHorizontal: CARD.padding,
  },
  switch: {marginRight: CARD.padding},
  action: {marginLeft: -SPACE.s, marginRight: SPACE.s, flexShrink: 1},
});

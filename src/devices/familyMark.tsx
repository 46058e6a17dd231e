import {Icon} from 'components';
import {StyleSheet, View} from 'react-native';
import {usePalette} from 'theme';
import type {Tone} from 'types';
import {familyOf} from './families';

/** A family's icon on a disc. */
export function FamilyMark({family, tone}: {family: string; tone: Tone}) {
  const {label, icon} = familyOf(family);
  const backgroundColor = usePalette().tint[tone];
  return (
    <View
      role="img"
      aria-label={label}
      style={[styles.disc, {backgroundColor}]}>
      <Icon name={icon} tone={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    width: 44,
    height: 44,
    borderRadius: 22,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

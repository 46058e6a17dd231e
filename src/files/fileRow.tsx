import {Row, type IconName} from 'components';
import type {RemoteFile} from 'protocol/replies';
import type {ComponentProps, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {CARD, SPACE, usePalette} from 'theme';
import {formatBytes, formatDateTime} from 'tools/format';
import type {Zone} from 'types';
import type {LocalFile} from './state';

type FileType = LocalFile['type'] | RemoteFile['type'];

export const FILE_ICONS: Record<FileType, IconName> = {
  csv: 'file-table-outline',
  json: 'code-json',
  txt: 'file-document-outline',
  pdf: 'file-pdf-box',
  bin: 'file-outline',
  other: 'file-outline',
};

/** `CSV · 2.1 MB · 6 Jan 2027, 09:40`, with no line break inside a size or a date. */
export const fileFacts = (
  bytes: number,
  time: number | null,
  zone: Zone,
  type?: string,
) =>
  [
    ...(type ? [type.toUpperCase()] : []),
    formatBytes(bytes),
    ...(time === null ? [] : [formatDateTime(time, zone)]),
  ]
    .map(part => part.replace(/(\w) /g, '$1\u00a0'))
    .join(' · ');

interface Props extends Omit<ComponentProps<typeof Row>, 'children'> {
  /** Rows of a long list together make one card, which the ends round off. */
  first: boolean;
  last: boolean;
  /** Below the row, outside its pressed area. */
  children?: ReactNode;
}

export function FileRow({first, last, children, ...row}: Props) {
  const palette = usePalette();
  return (
    <View
      style={[
        styles.slice,
        {backgroundColor: palette.card, borderColor: palette.divider},
        first ? styles.first : styles.divided,
        last && styles.last,
      ]}>
      <Row {...row} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  slice: {overflow: 'hidden'},
  divided: {borderTopWidth: StyleSheet.hairlineWidth},
  first: {
    borderTopLeftRadius: CARD.radius,
    borderTopRightRadius: CARD.radius,
    paddingTop: SPACE.xs,
  },
  last: {
    borderBottomLeftRadius: CARD.radius,
    borderBottomRightRadius: CARD.radius,
    paddingBottom: SPACE.xs,
  },
});

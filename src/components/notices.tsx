import type {ReactNode} from 'react';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {strings} from 'strings';
import {SPACE, usePalette} from 'theme';
import type {Tone} from 'types';
import {Icon, TONE_ICON, type IconName} from './icon';
import {Cluster, Line, Stack} from './layout';
import {Text} from './text';
import {useAnnouncement} from './useAnnouncement';

interface BadgeProps {
  tone: Tone;
  text: string;
  icon?: IconName;
}

/** A state in a word or two. */
export function Badge({tone, text, icon = TONE_ICON[tone]}: BadgeProps) {
  const {tint} = usePalette();
  return (
    <Line gap="xs" style={[styles.badge, {backgroundColor: tint[tone]}]}>
      <Icon name={icon} size={16} tone={tone} />
      <Text variant="label" tone={tone} style={styles.shrink}>
        {text}
      </Text>
    </Line>
  );
}

interface BannerProps extends BadgeProps {
  title?: string;
  /** Text buttons for what to do next. */
  children?: ReactNode;
}

/** A message in the page. Warnings and alarms are announced. */
export function Banner({
  tone,
  title,
  text,
  icon = TONE_ICON[tone],
  children,
}: BannerProps) {
  const {tint} = usePalette();
  const urgent = tone === 'warning' || tone === 'alarm';
  useAnnouncement(urgent ? (title ?? text) : '');
  return (
    <View style={[styles.banner, {backgroundColor: tint[tone]}]}>
      <Line style={styles.top}>
        <Icon name={icon} size={22} tone={tone} />
        <Stack fill gap="xs" accessible role={urgent ? 'alert' : undefined}>
          {!!title && <Text variant="title">{title}</Text>}
          <Text variant="detail">{text}</Text>
        </Stack>
      </Line>
      {!!children && <Cluster style={styles.actions}>{children}</Cluster>}
    </View>
  );
}

interface EmptyProps {
  icon: IconName;
  title: string;
  text?: string;
  tone?: Tone;
  /** Buttons for what to do next. */
  children?: ReactNode;
}

/** Fills a page that has nothing to show, or that shows one outcome. */
export function EmptyState({
  icon,
  title,
  text,
  tone = 'info',
  children,
}: EmptyProps) {
  const {tint} = usePalette();
  return (
    <Stack style={styles.middle}>
      <View style={[styles.disc, {backgroundColor: tint[tone]}]}>
        <Icon name={icon} size={44} tone={tone} />
      </View>
      <Text role="heading" variant="heading" centered>
        {title}
      </Text>
      {!!text && (
        <Text tone="muted" centered>
          {text}
        </Text>
      )}
      {!!children && <Stack style={styles.buttons}>{children}</Stack>}
    </Stack>
  );
}

export function Waiting({text = strings.common.loading}: {text?: string}) {
  const {primary} = usePalette();
  return (
    <Stack style={styles.middle}>
      <ActivityIndicator aria-label={text} size="large" color={primary} />
      <Text aria-hidden variant="detail" tone="muted" centered>
        {text}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    borderRadius: 8,
    paddingVertical: 2,
    paddingHorizontal: SPACE.s,
  },
  shrink: {flexShrink: 1},
  banner: {borderRadius: 16, padding: SPACE.l},
  top: {alignItems: 'flex-start'},
  actions: {
    justifyContent: 'flex-end',
    marginBottom: -SPACE.s,
    marginTop: SPACE.xs,
  },
  middle: {flexGrow: 1, justifyContent: 'center', padding: SPACE.xl},
  disc: {
    width: 88,
    height: 88,
    borderRadius: 44,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
  },
  buttons: {marginTop: SPACE.m},
});

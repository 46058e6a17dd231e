import {Button, Card, Icon, Line, Page, Stack, Text} from 'components';
import type {ReactNode} from 'react';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {strings} from 'strings';
import {SPACE, usePalette} from 'theme';
import type {Label} from '../code';
import {DeviceHead} from './deviceHead';

const MARK = 28;

interface Props {
  label: Label;
  stages: {title: string; detail: string}[];
  /** The index of the stage that is going on. */
  current: number;
  onCancel(): void;
  children?: ReactNode;
}

/** A page of stages, joined by a line. Only the current one explains itself. */
export function Progress({label, stages, current, onCancel, children}: Props) {
  const {primary, divider, tone} = usePalette();
  const {states} = strings.setup.connect;
  return (
    <Page
      footer={
        <Button kind="tonal" title={strings.common.cancel} onPress={onCancel} />
      }>
      <Card>
        <DeviceHead label={label} />
      </Card>
      <Card>
        <View aria-live="polite">
          {stages.map(({title, detail}, index) => {
            const isDone = index < current;
            const isActive = index === current;
            const isLast = index === stages.length - 1;
            const backgroundColor = isDone ? tone.good : divider;
            return (
              <Line key={index} gap="l" style={styles.stage}>
                <View style={styles.rail}>
                  <View
                    accessible
                    role="img"
                    aria-label={
                      states[isDone ? 'done' : isActive ? 'active' : 'ahead']
                    }
                    style={styles.mark}>
                    {isActive ? (
                      <ActivityIndicator aria-hidden color={primary} />
                    ) : (
                      <Icon
                        name={isDone ? 'check-circle' : 'circle-outline'}
                        tone={isDone ? 'good' : 'muted'}
                        size={MARK}
                      />
                    )}
                  </View>
                  {!isLast && <View style={[styles.link, {backgroundColor}]} />}
                </View>
                <Stack
                  fill
                  gap="xs"
                  style={[styles.words, !isLast && styles.apart]}>
                  <Text
                    variant={isActive ? 'title' : 'body'}
                    tone={isDone || isActive ? undefined : 'muted'}>
                    {title}
                  </Text>
                  {isActive && (
                    <Text variant="detail" tone="muted">
                      {detail}
                    </Text>
                  )}
                </Stack>
              </Line>
            );
          })}
        </View>
      </Card>
      {children}
    </Page>
  );
}

const styles = StyleSheet.create({
  stage: {alignItems: 'stretch'},
  rail: {width: 44, alignItems: 'center', marginRight: -SPACE.xs},
  mark: {height: MARK, justifyContent: 'center'},
  link: {flex: 1, width: 2, marginVertical: SPACE.xs},
  words: {paddingTop: 3},
  apart: {paddingBottom: 32},
});

import {IconButton, Text} from 'components';
import {CodeCamera} from 'platform/CodeCamera';
import type {CodeCameraProps} from 'platform/contracts';
import {useState, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {strings} from 'strings';
import {DARK, PaletteContext, SPACE, TOUCH} from 'theme';

const LARGEST_FRAME = 280;
const STROKE = 5;

const words = strings.setup.scan;

interface Props extends Pick<
  CodeCameraProps,
  'active' | 'onCode' | 'onUnavailable'
> {
  /** False while the permission is still being asked for. */
  isAllowed: boolean;
  hint: string;
  onStarted(): void;
  /** A message, which takes the hint's place. */
  children?: ReactNode;
}

/** The camera behind a dark surround, with a clear square to aim by. */
export function Viewfinder({
  isAllowed,
  hint,
  onStarted,
  children,
  ...camera
}: Props) {
  const [side, setSide] = useState(0);
  const [hasTorch, setHasTorch] = useState(false);
  const [torch, setTorch] = useState(false);
  return (
    <View
      style={styles.view}
      onLayout={({nativeEvent: {layout}}) =>
        setSide(
          Math.round(
            Math.min(LARGEST_FRAME, 0.7 * layout.width, 0.52 * layout.height),
          ),
        )
      }>
      {isAllowed && (
        <CodeCamera
          {...camera}
          torch={torch}
          onReady={ready => {
            setHasTorch(ready.hasTorch);
            onStarted();
          }}
        />
      )}
      <PaletteContext value={DARK}>
        <View style={[styles.surround, styles.above]}>
          <Text
            centered
            aria-hidden={!!children}
            style={!!children && styles.covered}>
            {hint}
          </Text>
        </View>
        <View style={styles.middle}>
          <View style={styles.surround} />
          <View style={{width: side, height: side}}>
            {CORNERS.map((corner, index) => (
              <View key={index} style={[styles.corner, corner]} />
            ))}
          </View>
          <View style={styles.surround} />
        </View>
        <View style={[styles.surround, styles.below]}>
          {hasTorch && (
            <View style={[styles.torch, torch && styles.lit]}>
              <IconButton
                icon={torch ? 'flashlight' : 'flashlight-off'}
                color={torch ? DARK.page : DARK.text}
                label={torch ? words.torchOff : words.torchOn}
                onPress={() => setTorch(!torch)}
              />
            </View>
          )}
        </View>
      </PaletteContext>
      {children && <View style={styles.message}>{children}</View>}
    </View>
  );
}

const CORNERS = [
  {top: 0, left: 0, borderTopWidth: STROKE, borderLeftWidth: STROKE},
  {top: 0, right: 0, borderTopWidth: STROKE, borderRightWidth: STROKE},
  {bottom: 0, left: 0, borderBottomWidth: STROKE, borderLeftWidth: STROKE},
  {bottom: 0, right: 0, borderBottomWidth: STROKE, borderRightWidth: STROKE},
];

const styles = StyleSheet.create({
  view: {flex: 1, backgroundColor: DARK.raised, overflow: 'hidden'},
  surround: {flexGrow: 1, backgroundColor: DARK.scrim},
  above: {justifyContent: 'flex-end', padding: SPACE.l},
  covered: {opacity: 0},
  middle: {flexDirection: 'row'},
  below: {alignItems: 'center', padding: SPACE.l},
  corner: {
    position: 'absolute',
    width: '18%',
    height: '18%',
    borderColor: DARK.primary,
  },
  torch: {borderRadius: TOUCH, padding: 4, backgroundColor: DARK.pressed},
  lit: {backgroundColor: DARK.text},
  message: {position: 'absolute', top: SPACE.m, left: SPACE.m, right: SPACE.m},
});

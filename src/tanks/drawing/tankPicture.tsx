import {contentsOf, geometryOf} from 'analysis/tanks';
import {useDisplay} from 'hooks';
import {useMemo} from 'react';
import {Circle, G, Path, Rect, Text} from 'react-native-svg';
import {strings} from 'strings';
import {usePalette} from 'theme';
import type {Tone} from 'types';
import {SIDES} from 'analysis/episodes';
import type {TankSettings} from '../state';
import {amountAtLevel} from '../levels';
import {bodyOf} from './bodies';
import {Canvas, useLabels, useWidth} from './canvas';
import {Vessel} from './vessel';
import {lineThrough, viewOf} from './view';

const words = strings.tanks.panel;
const HEIGHT = 212;
const MARK_LABELS = 40;
const TAG = {width: 48, height: 26, gap: 10};

interface Props {
  settings: TankSettings;
  /** Of the volume. */
  percent: number;
  tone: Tone;
}

/** The share of the height that holds a share of the volume. Unknown shapes are drawn upright. */
function heightShare({setup}: TankSettings, percent: number): number {
  const contents = contentsOf(setup, {value: percent, unit: '%'});
  return 'dims' in setup && contents.ok && percent > 0
    ? (contents.value.levelCm ?? 0) / (geometryOf(setup)?.heightCm ?? 1)
    : percent / 100;
}

/** The tank in its own shape, at its level, with its low and high levels marked. */
export function TankPicture({settings, percent, tone}: Props) {
  const palette = usePalette();
  const size = useWidth();
  const {grown, small, strong} = useLabels();
  const tag = {width: TAG.width * grown, height: TAG.height * grown};
  const {setup} = settings;
  const view = useMemo(() => {
    const {shape, dims} =
      'dims' in setup ? setup : {shape: 'verticalCylinder' as const, dims: {}};
    const body = bodyOf(shape, dims);
    const beside = TAG.width * grown + TAG.gap;
    const frame = {
      left: beside,
      right: size.width - beside,
      top: 14 * grown,
      bottom: HEIGHT - 14 * grown,
    };
    const centred = viewOf(body, frame);
    const isWide = centred.box.left < frame.left + 1;
    return isWide
      ? viewOf(body, {...frame, left: MARK_LABELS * grown})
      : centred;
  }, [setup, size.width, grown]);
  const level = heightShare(settings, percent);
  const [edgeX, edgeY] = view.frontAt(level).slice(-1)[0];
  const tagX = view.box.right + TAG.gap;
  const text = useDisplay('%').rounded(percent);
  return (
    <Canvas {...size} height={HEIGHT} label={words.drawing(text)}>
      <Vessel view={view} level={level} faded={tone === 'muted'} />
      {SIDES.map(side => {
        const mark = amountAtLevel(settings, side, '%');
        if (mark === null) {
          return null;
        }
        const height = heightShare(settings, mark);
        const edge = view.frontAt(height);
        const [, y] = edge[0];
        return (
          <G key={side}>
            <Path
              d={lineThrough([[view.box.left - 6, y], edge[0]])}
              stroke={palette.subtle}
            />
            <Path
              d={lineThrough(edge)}
              fill="none"
              stroke={
                height < level && !palette.dark ? palette.card : palette.text
              }
              strokeWidth={1.25}
              strokeDasharray="4 4"
            />
            <Text
              {...small}
              x={view.box.left - 10}
              y={y + 4 * grown}
              textAnchor="end"
              fill={palette.subtle}>
              {words[side]}
            </Text>
          </G>
        );
      })}
      <Path
        d={`M${edgeX} ${edgeY}H${tagX}`}
        stroke={palette.tone[tone]}
        strokeWidth={1.5}
      />
      <Circle cx={edgeX} cy={edgeY} r={3} fill={palette.tone[tone]} />
      <Rect
        x={tagX}
        y={edgeY - tag.height / 2}
        width={tag.width}
        height={tag.height}
        rx={tag.height / 2}
        fill={palette.tone[tone]}
      />
      <Text
        {...strong}
        x={tagX + tag.width / 2}
        y={edgeY + 5 * grown}
        textAnchor="middle"
        fill={palette.onPrimary}>
        {text}
      </Text>
    </Canvas>
  );
}

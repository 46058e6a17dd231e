import {useId, useMemo} from 'react';
import {
  ClipPath,
  Defs,
  Ellipse,
  G,
  LinearGradient,
  Path,
  RadialGradient,
  Rect,
  Stop,
} from 'react-native-svg';
import {usePalette} from 'theme';
import type {Box, TankView} from './view';

interface Props {
  view: TankView;
  /** The water's height, from 0 to 1. */
  level: number;
  /** Grey water, for a level that is not current or not real. */
  faded?: boolean;
}

const ellipseIn = ({left, right, top, bottom}: Box, share: number) => ({
  cx: (left + right) / 2,
  cy: (top + bottom) / 2,
  rx: ((right - left) / 2) * share,
  ry: ((bottom - top) / 2) * share,
});

/** A see-through tank with its water, to go inside an `Svg`. */
export function Vessel({view, level, faded}: Props) {
  const palette = usePalette();
  const id = `tank${useId().replace(/\W/g, '')}`;
  const use = (name: string) => `url(#${id}${name})`;
  const {box, outline, scale} = view;
  const {water, surface} = useMemo(
    () => ({water: view.waterTo(level), surface: view.surfaceAt(level)}),
    [view, level],
  );
  const [light, dark] = palette.dark
    ? [palette.text, palette.page]
    : [palette.card, palette.text];
  const colour = faded ? palette.outline : palette.primary;
  const stroke = Math.min(1.75, Math.max(1, scale / 70));
  const [lidX, lidY] = view.place([0, 1, 0]);
  const lid = scale * 0.1;
  const lines = {
    fill: 'none',
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
  } as const;

  return (
    <>
      <Defs>
        <ClipPath id={`${id}inside`}>
          <Path d={outline} />
        </ClipPath>
        <RadialGradient id={`${id}ground`}>
          <Stop offset={0.7} stopColor={palette.outline} stopOpacity={0.35} />
          <Stop offset={1} stopColor={palette.outline} stopOpacity={0} />
        </RadialGradient>
        <LinearGradient id={`${id}depth`} x1={0} y1={0} x2={0} y2={1}>
          <Stop
            offset={0}
            stopColor={colour}
            stopOpacity={palette.dark ? 0.95 : 0.62}
          />
          <Stop
            offset={1}
            stopColor={colour}
            stopOpacity={palette.dark ? 0.55 : 1}
          />
        </LinearGradient>
        <LinearGradient id={`${id}gleam`} x1={0} y1={0} x2={1} y2={0}>
          <Stop offset={0} stopColor={light} stopOpacity={0} />
          <Stop
            offset={0.17}
            stopColor={light}
            stopOpacity={palette.dark ? 0.14 : 0.34}
          />
          <Stop offset={0.45} stopColor={light} stopOpacity={0} />
          <Stop offset={0.7} stopColor={dark} stopOpacity={0} />
          <Stop
            offset={1}
            stopColor={dark}
            stopOpacity={palette.dark ? 0.3 : 0.1}
          />
        </LinearGradient>
      </Defs>
      <Ellipse {...ellipseIn(view.shadow, 1.18)} fill={use('ground')} />
      <Path
        d={view.legs}
        {...lines}
        stroke={palette.outline}
        strokeWidth={stroke * 2.6}
      />
      <Path d={outline} fill={faded ? palette.tint.muted : palette.tint.info} />
      {level > 0 && (
        <>
          <Path d={water} fill={use('depth')} />
          <Path
            d={surface.path}
            fill={light}
            fillOpacity={0.4}
            stroke={light}
            strokeOpacity={0.7}
          />
          {[0.24, 0.5].map(share => (
            <Ellipse
              key={share}
              {...ellipseIn(surface.box, share)}
              fill="none"
              stroke={light}
              strokeOpacity={0.85 - share}
            />
          ))}
        </>
      )}
      <G clipPath={use('inside')}>
        <Rect
          x={box.left}
          y={box.top}
          width={box.right - box.left}
          height={box.bottom - box.top}
          fill={use('gleam')}
        />
      </G>
      <Path
        d={view.ribs}
        {...lines}
        stroke={light}
        strokeOpacity={palette.dark ? 0.1 : 0.25}
        strokeWidth={stroke}
      />
      <Path
        d={view.seams}
        {...lines}
        stroke={palette.subtle}
        strokeOpacity={0.55}
        strokeWidth={stroke * 0.75}
      />
      <Path
        d={outline}
        {...lines}
        stroke={palette.subtle}
        strokeWidth={stroke}
      />
      <Path
        d={`M${lidX - lid} ${lidY - lid / 2}v${lid / 2}a${lid} ${lid / 4} 0 0 0 ${2 * lid} 0v${-lid / 2}Z`}
        fill={palette.subtle}
      />
      <Ellipse
        cx={lidX}
        cy={lidY - lid / 2}
        rx={lid}
        ry={lid / 4}
        fill={palette.divider}
        stroke={palette.subtle}
        strokeWidth={stroke * 0.75}
      />
    </>
  );
}

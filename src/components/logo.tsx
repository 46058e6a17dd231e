import Svg, {Circle, Path} from 'react-native-svg';
import {LIGHT} from 'theme';

export const Logo = ({size}: {size: number}) => (
  <Svg aria-hidden width={size} height={size} viewBox="0 0 48 48">
    <Circle cx={24} cy={24} r={24} fill={LIGHT.primary} />
    <Path
      d="M24 8c6 7.5 11 13.5 11 20a11 11 0 0 1-22 0c0-6.5 5-12.5 11-20z"
      fill={LIGHT.card}
    />
    <Path
      d="M16.5 29h3.5l2.5-5.5 3.5 10 2.2-4.5h3.3"
      fill="none"
      stroke={LIGHT.primary}
      strokeWidth={2.2}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  </Svg>
);

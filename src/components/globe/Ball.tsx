import { useId, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';
import { colors } from '../../../components/theme';
import type { Size } from '../../utils/globe/projection';

type Shade = readonly [offset: number, color: string, opacity: number];

const PLAIN: readonly Shade[] = [
  [0, '#FFFFFF', 1],
  [0.55, '#F7F0E0', 1],
  [1, '#D8CAAC', 1],
];
/** Laid over a base wrap. It is faint, so that the colour stays true and the lines keep their contrast. */
const GLAZE: readonly Shade[] = [
  [0, '#FFFFFF', 0.12],
  [0.5, '#808080', 0],
  [1, '#000000', 0.2],
];

type Props = Size & { radius: number; color?: string };

/** The shading does not turn with the ball, so it has an SVG of its own that a drag never redraws. */
export function Ball({ width, height, radius, color }: Props): ReactElement {
  const id = useId().replace(/\W/g, '');
  return (
    <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
      <Defs>
        <RadialGradient id={`${id}shadow`}>
          <Stop offset="0.9" stopColor="#5A4A2C" stopOpacity="0.3" />
          <Stop offset="1" stopColor="#5A4A2C" stopOpacity="0" />
        </RadialGradient>
        <RadialGradient id={`${id}light`} cx="38%" cy="32%" fx="38%" fy="32%" r="74%">
          {(color ? GLAZE : PLAIN).map(([offset, shade, opacity]) => (
            <Stop key={offset} offset={offset} stopColor={shade} stopOpacity={opacity} />
          ))}
        </RadialGradient>
      </Defs>
      <Circle
        cx={width / 2 + radius * 0.015}
        cy={height / 2 + radius * 0.03}
        r={radius * 1.03}
        fill={`url(#${id}shadow)`}
      />
      {color && <Circle cx={width / 2} cy={height / 2} r={radius} fill={color} />}
      <Circle
        cx={width / 2}
        cy={height / 2}
        r={radius}
        fill={`url(#${id}light)`}
        stroke={color ? colors.outline : '#C4B697'}
        strokeWidth={1}
      />
    </Svg>
  );
}

import { useId, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';
import type { Size } from '../../utils/globe/projection';

/** The shading does not turn with the ball, so it has an SVG of its own that a drag never redraws. */
export function Ball({ width, height, radius }: Size & { radius: number }): ReactElement {
  const id = useId().replace(/\W/g, '');
  return (
    <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
      <Defs>
        <RadialGradient id={`${id}shadow`}>
          <Stop offset="0.9" stopColor="#5A4A2C" stopOpacity="0.3" />
          <Stop offset="1" stopColor="#5A4A2C" stopOpacity="0" />
        </RadialGradient>
        <RadialGradient id={`${id}light`} cx="38%" cy="32%" fx="38%" fy="32%" r="74%">
          <Stop offset="0" stopColor="#FFFFFF" />
          <Stop offset="0.55" stopColor="#F7F0E0" />
          <Stop offset="1" stopColor="#D8CAAC" />
        </RadialGradient>
      </Defs>
      <Circle
        cx={width / 2 + radius * 0.015}
        cy={height / 2 + radius * 0.03}
        r={radius * 1.03}
        fill={`url(#${id}shadow)`}
      />
      <Circle
        cx={width / 2}
        cy={height / 2}
        r={radius}
        fill={`url(#${id}light)`}
        stroke="#C4B697"
        strokeWidth={1}
      />
    </Svg>
  );
}

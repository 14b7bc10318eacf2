import type { ReactElement } from 'react';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { colors } from '../../../components/theme';
import { divisionOf, type DivisionCode } from '../../utils/divisions/table';
import { THUMBNAIL_RADIUS, thumbnailOf } from '../../utils/globe/thumbnail';

type Props = {
  code: DivisionCode;
  size: number;
  ballColor?: string;
  lineColor?: string;
  obiColor?: string;
};

/** Leaves room for the outline. */
const REACH = THUMBNAIL_RADIUS * 1.06;

/** A small still picture of the final map. Decoration only. */
export function DivisionPicture({
  code,
  size,
  ballColor = colors.panel,
  lineColor = colors.indigo,
  obiColor,
}: Props): ReactElement {
  const { lines, obi, keepsObi, centers } = thumbnailOf(divisionOf(code));
  // A C10's marking ends with no obi, but its maker may still stitch one, and a colorway has its thread.
  const hasObi = keepsObi || obiColor !== undefined;
  const width = ((2 * REACH) / size) * Math.max(0.8, size / 72);
  return (
    <Svg aria-hidden width={size} height={size} viewBox={`${-REACH} ${-REACH} ${2 * REACH} ${2 * REACH}`}>
      <Circle r={THUMBNAIL_RADIUS} fill={ballColor} stroke={colors.outline} strokeWidth={width} />
      <G fill="none" stroke={lineColor} strokeWidth={width}>
        <Path d={lines} />
        {hasObi && <Path d={obi} stroke={obiColor ?? lineColor} strokeWidth={1.6 * width} />}
        <Path d={centers} strokeWidth={4.5 * width} strokeLinecap="round" />
      </G>
    </Svg>
  );
}

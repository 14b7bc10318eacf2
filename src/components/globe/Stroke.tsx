import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { colors } from '../../../components/theme';
import { PATH_UNITS_PER_PX } from '../../utils/globe/paths';
import type { LineStyle } from '../../utils/globe/scene';
import { LINE_STYLES } from './lineStyles';

const FAR_OPACITY = 0.16;
const FAR_MAX_WIDTH = 2.5;

type Props = { path: string; style: LineStyle; weight?: number; isFar?: boolean };

/** Draws in path units. An empty path is left out, because Android crashes on one. */
export function Stroke({ path, style, weight = 1, isFar }: Props): ReactElement | null {
  if (path === '') return null;
  const { color, width, dash, core, casing } = LINE_STYLES[style];
  const unit = PATH_UNITS_PER_PX * weight;
  return (
    <>
      {casing !== undefined && !isFar && (
        <Path d={path} fill="none" stroke={colors.failWash} strokeWidth={casing * unit} />
      )}
      <Path
        d={path}
        fill="none"
        stroke={color}
        strokeWidth={(isFar ? Math.min(width, FAR_MAX_WIDTH) : width) * unit}
        strokeOpacity={isFar ? FAR_OPACITY : 1}
        strokeLinecap={dash ? 'butt' : 'round'}
        strokeDasharray={dash ? [dash * unit * 1.4, dash * unit * 0.7] : undefined}
      />
      {core !== undefined && (
        <Path d={path} fill="none" stroke={colors.panel} strokeWidth={core * unit} strokeLinecap="round" />
      )}
    </>
  );
}

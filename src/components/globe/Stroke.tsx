import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { PATH_UNITS_PER_PX } from '../../utils/globe/paths';
import type { Pen } from './lineStyles';

const FAR_OPACITY = 0.16;
const FAR_MAX_WIDTH = 2.5;

type Props = { path: string; pen: Pen; weight?: number; isFar?: boolean };

/** Draws in path units. An empty path is left out, because Android crashes on one. */
export function Stroke({ path, pen, weight = 1, isFar }: Props): ReactElement | null {
  if (path === '') return null;
  const { color, width, dash, core, casing } = pen;
  const unit = PATH_UNITS_PER_PX * weight;
  return (
    <>
      {casing !== undefined && !isFar && (
        <Path
          d={path}
          fill="none"
          stroke={casing.color}
          strokeWidth={casing.width * unit}
          strokeLinecap="round"
        />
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
        <Path
          d={path}
          fill="none"
          stroke={core.color}
          strokeWidth={core.width * unit}
          strokeLinecap="round"
        />
      )}
    </>
  );
}

import type { ReactElement } from 'react';
import Svg, { Circle, Path, Text } from 'react-native-svg';
import type { Shape, TextShape } from '../../utils/strip/shapes';
import type { Sheet } from '../../utils/strip/sheet';
import { emsOf } from '../../utils/strip/textWidth';
import { SHEET_FONT } from './svgSettings';

type Stroke = { weight: number; dash?: number; fill: string; path: string };

/** Hundreds of ticks become one path for each kind of stroke. The opaque ones go on top. */
function mergePaths(shapes: readonly Shape[]): Stroke[] {
  const strokes = new Map<string, Stroke>();
  for (const shape of shapes) {
    if (shape.kind !== 'path') continue;
    const { weight, dash, points, isClosed, isOpaque } = shape;
    const fill = isOpaque ? 'white' : weight === 0 ? 'black' : 'none';
    const key = `${weight} ${dash} ${fill}`;
    const outline = `M${points.map(([x, y]) => `${x.toFixed(2)} ${y.toFixed(2)}`).join('L')}${isClosed ? 'Z' : ''}`;
    strokes.set(key, { weight, dash, fill, path: (strokes.get(key)?.path ?? '') + outline });
  }
  return [...strokes.values()].sort((a, b) => Number(a.fill === 'white') - Number(b.fill === 'white'));
}

/** SVG cannot measure text, so it shrinks by the estimate. */
const sizeOf = ({ size, width, text, isBold }: TextShape): number =>
  Math.min(size, width / (emsOf(text, isBold) || 1));

/** The same shapes as the PDF, to show until that is rendered. */
export function SheetArtwork({ sheet }: { sheet: Sheet }): ReactElement {
  return (
    <Svg testID="strip-artwork" width="100%" height="100%" viewBox={`0 0 ${sheet.widthMm} ${sheet.heightMm}`}>
      {mergePaths(sheet.shapes).map(({ weight, dash, fill, path }, at) => (
        <Path
          key={at}
          d={path}
          fill={fill}
          stroke="black"
          strokeWidth={weight}
          strokeDasharray={dash ? [dash, dash] : undefined}
        />
      ))}
      {sheet.shapes.map((shape, at) => {
        if (shape.kind === 'path') return null;
        if (shape.kind === 'circle') {
          return (
            <Circle
              key={at}
              cx={shape.center[0]}
              cy={shape.center[1]}
              r={shape.radius}
              fill="none"
              stroke="black"
              strokeWidth={shape.weight}
            />
          );
        }
        return (
          <Text
            key={at}
            x={shape.at[0]}
            y={shape.at[1]}
            fontFamily={SHEET_FONT}
            fontSize={sizeOf(shape)}
            fontWeight={shape.isBold ? 'bold' : 'normal'}
            textAnchor={shape.anchor}
          >
            {shape.text}
          </Text>
        );
      })}
    </Svg>
  );
}

import { memo, type ReactElement } from 'react';
import { Platform } from 'react-native';
import Svg, { Circle, Path, Text } from 'react-native-svg';
import type { Shape, TextShape } from '../../utils/strip/shapes';
import type { Sheet } from '../../utils/strip/sheet';

const FONT = Platform.select({
  web: 'Helvetica, Arial, sans-serif',
  ios: 'Helvetica',
  default: 'sans-serif',
});

type Stroke = { weight: number; dash?: number; path: string };

/** Hundreds of ticks become one path for each kind of stroke. */
function mergePaths(shapes: readonly Shape[]): Stroke[] {
  const strokes = new Map<string, Stroke>();
  for (const shape of shapes) {
    if (shape.kind !== 'path') continue;
    const { weight, dash, points, isClosed } = shape;
    const key = `${weight} ${dash}`;
    const outline = `M${points.map(([x, y]) => `${x.toFixed(2)} ${y.toFixed(2)}`).join('L')}${isClosed ? 'Z' : ''}`;
    strokes.set(key, { weight, dash, path: (strokes.get(key)?.path ?? '') + outline });
  }
  return [...strokes.values()];
}

/** SVG cannot measure text, so a name is assumed to be as wide as kanji. */
const sizeOf = ({ size, fitWidth = Infinity, text }: TextShape): number =>
  Math.min(size, fitWidth / text.length);

/** The same shapes as the PDF, to show until that is rendered. */
export const SheetArtwork = memo(function SheetArtwork({ sheet }: { sheet: Sheet }): ReactElement {
  return (
    <Svg testID="strip-artwork" width="100%" height="100%" viewBox={`0 0 ${sheet.widthMm} ${sheet.heightMm}`}>
      {mergePaths(sheet.shapes).map(({ weight, dash, path }, at) => (
        <Path
          key={at}
          d={path}
          fill={weight === 0 ? 'black' : 'none'}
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
            fontFamily={FONT}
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
});

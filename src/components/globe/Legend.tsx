import type { ReactElement } from 'react';
import Svg, { Rect } from 'react-native-svg';
import { Row, Stack } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import type { LineStyle } from '../../utils/globe/scene';
import { PLAIN_PAINT, type Paint } from './paint';
import { Stroke } from './Stroke';

export type LegendEntry = readonly [style: LineStyle, text: string];

const sampleOf = (style: LineStyle): string =>
  style === 'sixWay' || style === 'fourWay' ? 'M140 80h1' : 'M40 80H240';

export function Legend({
  entries,
  isInline,
  paint = PLAIN_PAINT,
}: {
  entries: readonly LegendEntry[];
  isInline?: boolean;
  paint?: Paint;
}): ReactElement {
  const lines = entries.map(([style, text]) => (
    <Row key={style}>
      <Svg aria-hidden width={28} height={16} viewBox="0 0 280 160" style={{ flexShrink: 0 }}>
        {paint.ball && <Rect width={280} height={160} rx={30} fill={paint.ball} />}
        <Stroke path={sampleOf(style)} pen={paint.pens[style]} />
      </Svg>
      <Text variant="small">{text}</Text>
    </Row>
  ));
  return isInline ? (
    <Row wraps gap="md">
      {lines}
    </Row>
  ) : (
    <Stack gap="xs">{lines}</Stack>
  );
}

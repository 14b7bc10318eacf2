import type { ReactElement } from 'react';
import Svg from 'react-native-svg';
import { Row, Stack } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import type { LineStyle } from '../../utils/globe/scene';
import { Stroke } from './Stroke';

export type LegendEntry = readonly [style: LineStyle, text: string];

const sampleOf = (style: LineStyle): string =>
  style === 'sixWay' || style === 'fourWay' ? 'M140 80h1' : 'M30 80H250';

export function Legend({
  entries,
  isInline,
}: {
  entries: readonly LegendEntry[];
  isInline?: boolean;
}): ReactElement {
  const lines = entries.map(([style, text]) => (
    <Row key={style}>
      <Svg aria-hidden width={28} height={16} viewBox="0 0 280 160" style={{ flexShrink: 0 }}>
        <Stroke path={sampleOf(style)} style={style} />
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

import { useEffect, useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { layout, Row, Stack } from '../../../components/Layout';
import { useReveal } from '../../../components/ScrollPane';
import { Swatch } from '../../../components/Swatch';
import { Text } from '../../../components/Text';
import type { Pin } from '../../utils/divisions/definition';
import { distanceBetween } from '../../utils/divisions/lengths';
import { allPins, neighboursOf, oppositeOf } from '../../utils/divisions/pins';
import type { Division } from '../../utils/divisions/table';
import { formatLength } from '../../utils/length/formatLength';
import { PIN_COLORS } from '../pinColors';

type Props = { pin: Pin; division: Division; circumferenceMm: number; onTurnTo: (pin: Pin) => void };

export function CenterDetails({ pin, division, circumferenceMm, onTurnTo }: Props): ReactElement {
  const heading = useRef<View>(null);
  const reveal = useReveal();
  useEffect(() => {
    reveal(heading.current);
    return () => reveal(null);
  }, [pin, reveal]);

  const opposite = oppositeOf(pin, allPins(division));
  const distanceTo = (other: Pin): string =>
    formatLength(distanceBetween(pin, other, division, circumferenceMm));
  const neighbours = neighboursOf(pin, division);
  const namesAt = (distance: string): string =>
    neighbours.flatMap((other) => (distanceTo(other) === distance ? other.label : [])).join(', ');
  return (
    <Stack testID="center-details" aria-live="polite" gap="xs">
      <View ref={heading} collapsable={false}>
        <Row wraps>
          <Swatch color={PIN_COLORS[pin.color].head} size={24} />
          <Text variant="title">{pin.label}</Text>
          <Button
            label={`Turn to ${opposite.label}`}
            icon="sync"
            style={layout.pushedRight}
            onPress={() => onTurnTo(opposite)}
          />
        </Row>
      </View>
      <Text>{`Opposite: ${opposite.label}, ${distanceTo(opposite)} away`}</Text>
      {[...new Set(neighbours.map(distanceTo))].map((distance) => (
        <Text key={distance}>{`${distance} to ${namesAt(distance)}`}</Text>
      ))}
    </Stack>
  );
}

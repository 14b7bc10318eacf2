import type { ReactElement } from 'react';
import { Box } from '../../../components/Box';
import { Button } from '../../../components/Button';
import { layout, Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { useWords } from '../../context/WordsContext';
import type { Pin } from '../../utils/divisions/definition';
import { distanceBetween } from '../../utils/divisions/lengths';
import { allPins, neighboursOf, oppositeOf } from '../../utils/divisions/pins';
import type { Division } from '../../utils/divisions/table';
import { joined, pinWithColor } from '../../utils/words/names';
import { PinDot } from '../globe/PinDot';

type Props = { pin: Pin; division: Division; circumferenceMm: number; onTurnTo: (pin: Pin) => void };

export function PinDetails({ pin, division, circumferenceMm, onTurnTo }: Props): ReactElement {
  const words = useWords();
  const { t } = words;
  const opposite = oppositeOf(pin, allPins(division));
  const distanceTo = (other: Pin): number =>
    distanceBetween(pin, other, division, circumferenceMm).toNumber();
  const neighbours = neighboursOf(pin, division);
  const shownTo = (other: Pin): string => words.length(distanceTo(other));
  const rings = [...new Set(neighbours.map(shownTo))].map((shown) =>
    neighbours.filter((other) => shownTo(other) === shown),
  );
  return (
    <Box testID="center-details" aria-live="polite">
      <Row wraps style={layout.spread}>
        <Row>
          <PinDot pin={pin} size={22} />
          <Text variant="heading">{pinWithColor(pin, words)}</Text>
        </Row>
        <Button
          label={t('map.turnTo', { pin: opposite.label })}
          icon="sync"
          kind="quiet"
          onPress={() => onTurnTo(opposite)}
        />
      </Row>
      <Text>{t('map.opposite', { pin: opposite.label, length: distanceTo(opposite) })}</Text>
      {rings.map((ring) => (
        <Text key={ring[0].label}>
          {t('map.neighbours', {
            length: distanceTo(ring[0]),
            pins: joined(
              ring.map(({ label }) => label),
              words,
            ),
          })}
        </Text>
      ))}
    </Box>
  );
}

import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { layout, Row, Stack } from '../../../components/Layout';
import { Swatch } from '../../../components/Swatch';
import { Text } from '../../../components/Text';
import { colors, CORNER, space } from '../../../components/theme';
import { Touchable } from '../../../components/Touchable';
import type { Pin } from '../../utils/divisions/definition';
import { oppositeOf } from '../../utils/divisions/pins';
import type { Division } from '../../utils/divisions/table';
import { PIN_COLORS } from '../pinColors';

type Props = { division: Division; selected: Pin | null; onSelect: (pin: Pin) => void };

export const CenterList = memo(function CenterList({ division, selected, onSelect }: Props): ReactElement {
  const pins = division.isCombination ? division.oppositePairs.flat() : division.centers;
  return (
    <Stack>
      <Text variant="label">
        {division.isCombination ? 'Centers, in opposite pairs' : 'Poles and obi points'}
      </Text>
      <Row wraps gap="xs">
        {pins.map((pin) => (
          <Touchable
            key={pin.label}
            aria-label={`${pin.label}, opposite ${oppositeOf(pin, division.centers).label}`}
            onPress={() => onSelect(pin)}
            style={[layout.row, styles.chip, pin === selected && styles.selected]}
          >
            <Swatch color={PIN_COLORS[pin.color].head} size={14} />
            <Text variant="strong">{pin.label}</Text>
          </Touchable>
        ))}
      </Row>
    </Stack>
  );
});

const styles = StyleSheet.create({
  chip: {
    minWidth: 72,
    gap: 6,
    paddingHorizontal: space.sm,
    borderWidth: 1,
    borderColor: colors.hairline,
    borderRadius: CORNER,
  },
  selected: { backgroundColor: colors.goldWash, borderColor: colors.gold },
});

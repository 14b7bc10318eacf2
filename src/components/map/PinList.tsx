import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { layout, Row, Stack } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { colors, CORNER, space } from '../../../components/theme';
import { Touchable } from '../../../components/Touchable';
import { useWords } from '../../context/WordsContext';
import type { Pin } from '../../utils/divisions/definition';
import { allPins, middlesOf, oppositeOf } from '../../utils/divisions/pins';
import type { Division } from '../../utils/divisions/table';
import { PinDot } from '../globe/PinDot';

type Props = {
  division: Division;
  isBase: boolean;
  selected: Pin | null;
  /** One line that scrolls sideways, where there is no height to spare. */
  isOneLine: boolean;
  onSelect: (pin: Pin) => void;
};

type Group = { readonly name: 'pairs' | 'points' | 'obi' | 'middles'; readonly pins: readonly Pin[] };

function groupsOf(division: Division, isBase: boolean): Group[] {
  const { isCombination, centers, oppositePairs, obiPins } = division;
  const groups: Group[] = [
    isCombination ? { name: 'pairs', pins: oppositePairs.flat() } : { name: 'points', pins: centers },
    { name: 'obi', pins: isBase ? obiPins.filter((pin) => !centers.includes(pin)) : [] },
    { name: 'middles', pins: middlesOf(division) },
  ];
  return groups.filter(({ pins }) => pins.length > 0);
}

type ChipProps = Pick<Props, 'division' | 'onSelect'> & { pin: Pin; isSelected: boolean };

function PinChip({ pin, division, isSelected, onSelect }: ChipProps): ReactElement {
  const { t } = useWords();
  return (
    <Touchable
      aria-label={t('map.pinChoice', { pin: pin.label, opposite: oppositeOf(pin, allPins(division)).label })}
      onPress={() => onSelect(pin)}
      style={[layout.row, styles.chip, isSelected && styles.selected]}
    >
      <PinDot pin={pin} />
      <Text variant="strong">{pin.label}</Text>
    </Touchable>
  );
}

export function PinList({ division, isBase, selected, isOneLine, onSelect }: Props): ReactElement {
  const { t } = useWords();
  const groups = groupsOf(division, isBase);
  const chip = (pin: Pin): ReactElement => (
    <PinChip
      key={pin.label}
      pin={pin}
      division={division}
      isSelected={pin === selected}
      onSelect={onSelect}
    />
  );

  if (isOneLine) {
    return (
      <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.line}>
        {groups.flatMap(({ pins }) => pins.map(chip))}
      </ScrollView>
    );
  }
  return (
    <Stack>
      {groups.map(({ name, pins }) => (
        <Stack key={name} gap="xs">
          <Text variant="label">{t(`map.group.${name}`)}</Text>
          <Row wraps gap="xs">
            {pins.map(chip)}
          </Row>
        </Stack>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  line: { gap: space.xs },
  chip: {
    minWidth: 73,
    gap: 5,
    paddingHorizontal: 6,
    borderWidth: 1,
    borderColor: colors.hairline,
    borderRadius: CORNER,
  },
  selected: {
    paddingHorizontal: 4,
    borderWidth: 3,
    backgroundColor: colors.indigoWash,
    borderColor: colors.indigo,
  },
});

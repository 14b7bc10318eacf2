import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Box } from '../../../components/Box';
import { Row, Stack } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { colors } from '../../../components/theme';
import { useWidthClass } from '../../../components/useWidthClass';
import { useWords } from '../../context/WordsContext';
import { useDivision } from '../../hooks/useProject';
import { pairName } from '../../utils/divisions/pins';
import { isPair, type Check } from '../../utils/project/checks';
import { rowName } from '../../utils/words/names';
import { PinDot } from '../globe/PinDot';

const DOT = 13;
/** In characters. On a phone a longer name would take three lines, and push the last verdict out of sight. */
const LONG_NAME = 18;

type Props = { check: Check; note: string; isFixed?: boolean };

/** A row's or a pair's name beside the colours of the pins to look for, with a note under it. */
export function CheckName({ check, note, isFixed }: Props): ReactElement {
  const words = useWords();
  const { oppositePairs } = useDivision();
  const pins = isPair(check) ? oppositePairs[check] : check.over.length > 0 ? check.over : check.pins;
  const name = isPair(check) ? pairName(pins) : rowName(check, words);
  const variant = useWidthClass() === 'compact' && name.length > LONG_NAME ? 'label' : 'strong';
  return (
    <Row gap="xs" style={styles.name}>
      <Stack gap="xs" style={styles.dots}>
        {pins.map((pin) => (
          <PinDot key={pin.label} pin={pin} size={DOT} />
        ))}
      </Stack>
      <Box style={styles.words}>
        <Text variant={variant} isFixed={isFixed} numberOfLines={isFixed ? 1 : undefined}>
          {name}
        </Text>
        <Text variant="small" color={colors.muted} isFixed={isFixed}>
          {note}
        </Text>
      </Box>
    </Row>
  );
}

const styles = StyleSheet.create({
  name: { maxWidth: '100%' },
  dots: { width: DOT + 2 },
  words: { flexShrink: 1 },
});

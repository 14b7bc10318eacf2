import type { ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { Row } from '../../../components/Layout';
import { colors } from '../../../components/theme';
import { useWords } from '../../context/WordsContext';
import { range } from '../../utils/collections';
import { mixedFraction } from '../../utils/length/formatLength';
import { parseLength } from '../../utils/length/parseLength';
import { PARTS_PER_INCH, TAPE_STEP_MM } from '../../utils/length/units';

const SIXTEENTHS = range(16).slice(1);

/** In a browser a press would take the focus from the box and end its edit. */
const KEEPS_FOCUS = Platform.OS === 'web' && { onMouseDown: (event: Event) => event.preventDefault() };

/** A number pad has no slash. These give the whole inches in a box any fraction of the tape. */
export function FractionKeys({
  text,
  onChange,
}: {
  text: string;
  onChange: (text: string) => void;
}): ReactElement {
  const { t } = useWords();
  const parsed = parseLength(text, 'in');
  const parts = parsed.kind === 'length' ? Math.round(parsed.valueMm / TAPE_STEP_MM.in) : 0;
  const whole = parts - (parts % PARTS_PER_INCH);
  const keys = [
    { label: `+${mixedFraction(1, PARTS_PER_INCH)}`, gives: parts + 1 },
    ...SIXTEENTHS.map((count) => ({ label: mixedFraction(count, 16), gives: whole + 2 * count })),
  ];
  return (
    <Row wraps gap="xs" role="group" aria-label={t('input.fractions')} style={styles.keys} {...KEEPS_FOCUS}>
      {keys.map(({ label, gives }) => (
        <Button
          key={label}
          testID="fraction-key"
          label={label}
          kind="quiet"
          isFixed
          tabIndex={-1}
          style={styles.key}
          onPress={() => onChange(mixedFraction(gives, PARTS_PER_INCH))}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  keys: { width: '100%' },
  key: { paddingHorizontal: 2, backgroundColor: colors.indigoWash },
});

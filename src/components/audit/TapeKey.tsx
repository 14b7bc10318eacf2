import type { ReactElement } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';
import { Box } from '../../../components/Box';
import { Text } from '../../../components/Text';
import { colors } from '../../../components/theme';
import { Touchable } from '../../../components/Touchable';
import { useWords } from '../../context/WordsContext';
import { TAPE_STEP_MM } from '../../utils/length/units';
import { isReading } from '../../utils/project/typedInput';

type Props = { valueMm: number; columns: number; onPress: (valueMm: number) => void };

export const cellStyle = (columns: number): ViewStyle => ({ width: `${Math.floor(10000 / columns) / 100}%` });

/** The whole inches stand out, so that 2 9/32 is not read as 29/32. */
function InchFigure({ figure }: { figure: string }): ReactElement {
  const [, whole, fraction] = /^(\d+(?: |$))?(.*)$/.exec(figure) ?? [];
  return (
    <Text variant="small" isFixed style={[styles.centered, styles.inches]}>
      <Text variant="strong" isFixed style={styles.inches}>
        {whole}
      </Text>
      {fraction}
    </Text>
  );
}

/** Drawn like a mark of a tape. No key looks likelier than another, so that none sways the reading. */
export function TapeKey({ valueMm, columns, onPress }: Props): ReactElement {
  const { length, unit } = useWords();
  // Every second mark of a tape is longer.
  const isMajor = Math.round(valueMm / TAPE_STEP_MM[unit]) % 2 === 0;
  const figure = length(Math.max(0, valueMm), 'tapeFigure');
  return (
    <Touchable
      testID="tape-key"
      isOneShot
      disabled={!isReading(valueMm)}
      style={[styles.key, cellStyle(columns)]}
      onPress={() => onPress(valueMm)}
    >
      <Box style={[styles.tick, isMajor && styles.longTick]} />
      {unit === 'in' ? (
        <InchFigure figure={figure} />
      ) : (
        <Text
          variant={isMajor ? 'strong' : 'body'}
          isFixed
          numberOfLines={1}
          adjustsFontSizeToFit
          style={[styles.centered, styles.figure]}
        >
          {figure}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  key: {
    alignItems: 'center',
    backgroundColor: colors.goldWash,
    borderWidth: 1,
    borderColor: colors.panel,
    borderTopColor: colors.outline,
  },
  tick: { width: 1, height: 5, marginBottom: -5, backgroundColor: colors.ink },
  longTick: { width: 2, height: 10, marginBottom: -10 },
  centered: { marginVertical: 'auto' },
  figure: { letterSpacing: -0.3 },
  inches: { textAlign: 'center', lineHeight: 18 },
});

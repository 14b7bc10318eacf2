import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { Text } from '../../../components/Text';
import { colors } from '../../../components/theme';
import { Touchable } from '../../../components/Touchable';
import { useWords } from '../../context/WordsContext';
import { TAPE_STEP_MM } from '../../utils/length/units';
import { isReading } from '../../utils/project/typedInput';

type Props = { valueMm: number; columns: number; onPress: () => void };

export const cellStyle = (columns: number): ViewStyle => ({ width: `${Math.floor(10000 / columns) / 100}%` });

/** Drawn like a mark of a tape. No key looks likelier than another, so that none sways the reading. */
export function TapeKey({ valueMm, columns, onPress }: Props): ReactElement {
  const { length, unit } = useWords();
  // Every second mark of a tape is longer.
  const isMajor = Math.round(valueMm / TAPE_STEP_MM[unit]) % 2 === 0;
  const isInch = unit === 'in';
  return (
    <Touchable
      testID="tape-key"
      isOneShot
      disabled={!isReading(valueMm)}
      style={[styles.key, cellStyle(columns)]}
      onPress={onPress}
    >
      <View style={[styles.tick, isMajor && styles.longTick]} />
      <Text
        variant={isInch ? (isMajor ? 'label' : 'small') : isMajor ? 'strong' : 'body'}
        isFixed
        numberOfLines={isInch ? 2 : 1}
        adjustsFontSizeToFit
        style={styles.figure}
      >
        {length(Math.max(0, valueMm), 'tapeFigure')}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  key: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.goldWash,
    borderWidth: 1,
    borderColor: colors.panel,
    borderTopColor: colors.outline,
  },
  tick: { position: 'absolute', top: 0, width: 1, height: 5, backgroundColor: colors.ink },
  longTick: { width: 2, height: 10 },
  figure: { letterSpacing: -0.3, textAlign: 'center' },
});

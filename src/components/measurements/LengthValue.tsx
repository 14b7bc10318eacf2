import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Box } from '../../../components/Box';
import { layout, Row, Stack } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { colors, space } from '../../../components/theme';
import { useWords } from '../../context/WordsContext';
import type { Millimetres } from '../../utils/length/decimal';
import type { LengthStyle } from '../../utils/length/formatLength';

type Props = {
  label: string;
  note: string;
  length: Millimetres;
  lengthStyle?: LengthStyle;
  testID?: string;
  children?: ReactNode;
};

export function LengthValue({ label, note, length, lengthStyle, testID, children }: Props): ReactElement {
  const words = useWords();
  return (
    <Stack style={[layout.ruled, styles.row]}>
      <Row wraps style={layout.spread}>
        <Box style={styles.words}>
          <Text variant="strong">{label}</Text>
          <Text variant="small" color={colors.muted}>
            {note}
          </Text>
        </Box>
        <Text testID={testID} variant="value">
          {words.length(length, lengthStyle)}
        </Text>
      </Row>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: space.md },
  words: { flexGrow: 1, flexBasis: 170 },
});

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout, Row, Stack } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { colors, space } from '../../../components/theme';

type Props = { label: string; note: string; value: string; testID?: string; children?: ReactNode };

export function LengthValue({ label, note, value, testID, children }: Props): ReactElement {
  return (
    <Stack style={[layout.ruled, styles.row]}>
      <Row wraps style={layout.spread}>
        <View style={styles.words}>
          <Text variant="strong">{label}</Text>
          <Text variant="small" color={colors.muted}>
            {note}
          </Text>
        </View>
        <Text testID={testID} variant="value">
          {value}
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

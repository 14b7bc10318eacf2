import type { ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';
import ball from '../../../assets/ball.png';
import { Stack } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { colors, space } from '../../../components/theme';
import { useWords } from '../../context/WordsContext';

export function EmptyList({ kind }: { kind: 'none' | 'active' | 'archived' }): ReactElement {
  const { t } = useWords();
  return (
    <Stack style={styles.empty}>
      <Image aria-hidden source={ball} style={styles.ball} />
      <Text variant="title" style={styles.centered}>
        {t(`projects.empty.${kind}.title`)}
      </Text>
      <Text color={colors.muted} style={styles.centered}>
        {t(`projects.empty.${kind}.advice`)}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  empty: { alignItems: 'center', paddingVertical: space.xl },
  ball: { width: 192, height: 192 },
  centered: { textAlign: 'center' },
});

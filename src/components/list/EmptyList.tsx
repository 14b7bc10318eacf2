import type { ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';
import ball from '../../../assets/ball.png';
import { Stack } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { colors, space } from '../../../components/theme';

type Props = { showsArchived: boolean; hasOthers: boolean };

function wordsFor({ showsArchived, hasOthers }: Props): readonly [string, string] {
  if (showsArchived) return ['No archived projects', 'Archive a finished ball to keep it out of the way.'];
  if (hasOthers) return ['No active projects', 'Start a new one, or look under Archived.'];
  return ['No projects yet', 'Measure once around your wrapped ball, and see where every pin goes.'];
}

export function EmptyList(props: Props): ReactElement {
  const [title, advice] = wordsFor(props);
  return (
    <Stack style={styles.empty}>
      <Image aria-hidden source={ball} style={styles.ball} />
      <Text variant="title" style={styles.centered}>
        {title}
      </Text>
      <Text color={colors.muted} style={styles.centered}>
        {advice}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  empty: { alignItems: 'center', paddingVertical: space.xl },
  ball: { width: 192, height: 192 },
  centered: { textAlign: 'center' },
});

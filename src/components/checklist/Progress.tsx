import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Box } from '../../../components/Box';
import { Icon, TONE_ICONS } from '../../../components/Icon';
import { Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { colors, space } from '../../../components/theme';
import { useWords } from '../../context/WordsContext';

type Props = { done: number; total: number; isCramped: boolean };

export function Progress({ done, total, isCramped }: Props): ReactElement {
  const { t } = useWords();
  return (
    <Box>
      <Row style={[styles.count, isCramped && styles.snug]}>
        <Text testID="checklist-count" variant={isCramped ? 'strong' : 'heading'} aria-live="polite" isFixed>
          {t('steps.count', { done, total })}
        </Text>
        {done === total && <Icon name={TONE_ICONS.pass} color={colors.pass} />}
      </Row>
      <Box style={styles.track}>
        <Box style={[styles.bar, { width: `${(100 * done) / total}%` }]} />
      </Box>
    </Box>
  );
}

const styles = StyleSheet.create({
  count: { paddingHorizontal: space.lg, paddingVertical: space.md },
  snug: { paddingVertical: space.xs },
  track: { height: 4, backgroundColor: colors.hairline },
  bar: { height: '100%', backgroundColor: colors.pass },
});

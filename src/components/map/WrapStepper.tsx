import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { announce } from '../../../components/announce';
import { Box } from '../../../components/Box';
import { Button } from '../../../components/Button';
import { layout, Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { colors, space } from '../../../components/theme';
import { useWords } from '../../context/WordsContext';
import type { Wrap } from '../../utils/divisions/definition';
import { routeName } from '../../utils/divisions/wraps';
import type { MapStage } from '../../utils/globe/mapScene';
import { WrapRoute } from '../globe/WrapRoute';

type Props = { wraps: readonly Wrap[]; stage: MapStage; onChange: (stage: MapStage) => void };

export function WrapStepper({ wraps, stage, onChange }: Props): ReactElement {
  const { t } = useWords();
  const count = wraps.length;
  const spoken = (at: number): string =>
    t('map.wrapWithRoute', { number: at + 1, wraps: count, route: routeName(wraps[at]) });
  const go = (to: MapStage): void => {
    if (typeof to === 'number') announce(spoken(to));
    onChange(to);
  };
  // From either end, Next starts at the first wrap.
  const next = typeof stage !== 'number' ? 0 : stage + 1 < count ? stage + 1 : 'final';
  const previous = typeof stage !== 'number' ? count - 1 : stage > 0 ? stage - 1 : 'base';
  return (
    <Row gap="xs" style={styles.stepper}>
      <Button
        label={t('map.previousWrap')}
        icon="chevron-back"
        iconOnly
        disabled={stage === 'base'}
        onPress={() => go(previous)}
      />
      <Box testID="wrap-step" aria-live="polite" style={layout.fill}>
        {typeof stage === 'number' ? (
          <Box accessible role="img" aria-label={spoken(stage)}>
            <Text variant="strong" isFixed style={styles.text}>
              {t('map.wrapNumber', { number: stage + 1, wraps: count })}
            </Text>
            <WrapRoute wrap={wraps[stage]} isFixed />
          </Box>
        ) : (
          <Text variant="label" isFixed style={styles.text}>
            {t('map.stepThrough', { wraps: count })}
          </Text>
        )}
      </Box>
      <Button
        label={t('map.nextWrap')}
        icon="chevron-forward"
        iconOnly
        kind="primary"
        onPress={() => go(next)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  stepper: { padding: space.xs, borderBottomWidth: 1, borderColor: colors.hairline },
  text: { textAlign: 'center' },
});

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { announce } from '../../../components/announce';
import { Button } from '../../../components/Button';
import { Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { colors, space } from '../../../components/theme';
import type { Division } from '../../utils/divisions/table';
import { routeName } from '../../utils/divisions/wraps';
import type { MapStage } from '../../utils/globe/mapScene';

type Props = { division: Division; stage: MapStage; onChange: (stage: MapStage) => void };

export function WrapStepper({ division, stage, onChange }: Props): ReactElement {
  const { addedWraps } = division;
  const count = addedWraps.length;
  const hasLongNames = division.code === 'C8';
  const describe = (shown: MapStage): string =>
    typeof shown === 'number'
      ? `Wrap ${shown + 1} of ${count}:${hasLongNames ? ' ' : '\n'}${routeName(addedWraps[shown])}`
      : `Step through the\n${count} added wraps`;
  const go = (to: MapStage): void => {
    if (typeof to === 'number') announce(describe(to));
    onChange(to);
  };
  // From either end, Next starts at the first wrap.
  const next = typeof stage !== 'number' ? 0 : stage + 1 < count ? stage + 1 : 'final';
  const previous = typeof stage !== 'number' ? count - 1 : stage > 0 ? stage - 1 : 'base';
  return (
    <Row style={styles.stepper}>
      <Button
        label="Previous wrap"
        icon="chevron-back"
        iconOnly
        disabled={stage === 'base'}
        onPress={() => go(previous)}
      />
      <Text
        testID="wrap-step"
        aria-live="polite"
        variant={hasLongNames && typeof stage === 'number' ? 'label' : 'strong'}
        isFixed
        style={styles.text}
      >
        {describe(stage)}
      </Text>
      <Button label="Next wrap" icon="chevron-forward" iconOnly kind="primary" onPress={() => go(next)} />
    </Row>
  );
}

const styles = StyleSheet.create({
  stepper: { minHeight: 66, padding: space.sm, borderBottomWidth: 1, borderColor: colors.hairline },
  text: { flex: 1, textAlign: 'center' },
});

import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, TONE_ICONS } from '../../../components/Icon';
import { layout, Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { colors, space, textWidth } from '../../../components/theme';
import { useWords } from '../../context/WordsContext';
import type { Verdict } from '../../utils/audit/evaluate';
import { formatLength } from '../../utils/length/formatLength';
import { rowName } from '../../utils/words/names';
import { DeviationBar } from './DeviationBar';
import { ReadingInput, type RowActions } from './ReadingInput';

type Props = Verdict & {
  benchMm: number;
  exactMm: number;
  toleranceMm: number;
  isLast: boolean;
  actions: RowActions;
};

const Cells = memo(function Cells({
  deviationMm,
  isOutlier,
  exactMm,
  toleranceMm,
  ...input
}: Props): ReactElement {
  const tone = isOutlier ? 'fail' : 'pass';
  return (
    <>
      <View style={styles.name}>
        <Text variant="strong">{rowName(input.row, useWords())}</Text>
        <Text variant="small" color={colors.muted}>
          {`${input.benchMm} mm`}
          {exactMm !== input.benchMm && (
            <Text variant="tiny" color={colors.muted}>{` exact\u00A0${exactMm}`}</Text>
          )}
        </Text>
      </View>
      <ReadingInput {...input}>
        {deviationMm !== null && (
          <>
            <Row gap="xs">
              <Icon name={TONE_ICONS[tone]} color={colors[tone]} size={18} />
              <Text variant="strong" color={colors[tone]}>
                {formatLength(deviationMm, 'deviation')}
              </Text>
              <Text variant="small" color={colors[tone]}>
                {isOutlier ? 'Outlier' : 'OK'}
              </Text>
            </Row>
            <DeviationBar deviationMm={deviationMm} toleranceMm={toleranceMm} color={colors[tone]} />
          </>
        )}
      </ReadingInput>
    </>
  );
});

export const ReadingRow = memo(function ReadingRow({
  isFocused,
  ...cells
}: Props & { isFocused: boolean }): ReactElement {
  return (
    <Row
      wraps
      testID={`audit-row-${cells.row.kind}-${cells.row.index}`}
      style={[layout.ruled, styles.row, isFocused && styles.focused]}
    >
      <Cells {...cells} />
    </Row>
  );
});

const styles = StyleSheet.create({
  row: { paddingVertical: 6, paddingHorizontal: space.sm, marginHorizontal: -space.sm },
  focused: { backgroundColor: colors.goldWash },
  name: { flexGrow: 1, flexBasis: textWidth(112) },
});

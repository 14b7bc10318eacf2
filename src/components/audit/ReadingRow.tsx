import { memo, type ReactElement } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
import { FieldError } from '../../../components/Field';
import { Icon, TONE_ICONS } from '../../../components/Icon';
import { Input } from '../../../components/Input';
import { layout, Row as Line } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { colors, space, textWidth } from '../../../components/theme';
import { useLengthInput } from '../../hooks/useLengthInput';
import type { Verdict } from '../../utils/audit/evaluate';
import type { Row } from '../../utils/audit/rows';
import { formatDeviation } from '../../utils/length/decimal';
import { readReading } from '../../utils/project/typedInput';
import { DeviationBar } from './DeviationBar';

/** The same object on every render, so that an edit renders one row and not forty-four. */
export type RowActions = {
  readonly register: (row: Row, input: TextInput | null) => void;
  readonly focus: (row: Row) => void;
  readonly next: (row: Row) => void;
  readonly save: (row: Row, valueMm: number | null) => Promise<boolean>;
};

type Props = Verdict & {
  benchMm: number;
  exactMm: number;
  toleranceMm: number;
  isFocused: boolean;
  isLast: boolean;
  actions: RowActions;
};

const KIND_NAMES = { pole: 'Pole route', segment: 'Segment', edge: 'Edge' };

function Deviation({
  deviationMm,
  isOutlier,
  toleranceMm,
}: {
  deviationMm: number;
  isOutlier: boolean;
  toleranceMm: number;
}): ReactElement {
  const tone = isOutlier ? 'fail' : 'pass';
  return (
    <>
      <Line gap="xs">
        <Icon name={TONE_ICONS[tone]} color={colors[tone]} size={18} />
        <Text variant="strong" color={colors[tone]}>
          {formatDeviation(deviationMm)}
        </Text>
        <Text variant="small" color={colors[tone]}>
          {isOutlier ? 'Outlier' : 'OK'}
        </Text>
      </Line>
      <DeviationBar deviationMm={deviationMm} toleranceMm={toleranceMm} color={colors[tone]} />
    </>
  );
}

export const ReadingRow = memo(function ReadingRow(props: Props): ReactElement {
  const { row, valueMm, deviationMm, isOutlier, benchMm, exactMm, toleranceMm, isFocused, isLast, actions } =
    props;
  const input = useLengthInput({
    saved: valueMm,
    read: readReading,
    save: (value) => actions.save(row, value),
    looksFinished: (value) => value === null || value > exactMm / 2,
  });
  const id = `${row.kind}-${row.index}`;
  return (
    <View testID={`audit-row-${id}`} style={[layout.ruled, styles.row, isFocused && styles.focused]}>
      <Line wraps>
        <View style={styles.name}>
          <Text variant="strong">{row.name}</Text>
          <Text variant="small" color={colors.muted}>
            {`${benchMm} mm`}
            {exactMm !== benchMm && (
              <Text variant="tiny" color={colors.muted}>{` exact\u00A0${exactMm}`}</Text>
            )}
          </Text>
        </View>
        <Input
          ref={(element) => actions.register(row, element)}
          testID={`audit-input-${id}`}
          aria-label={`${KIND_NAMES[row.kind]} ${row.index + 1}, ${row.name}, expected ${benchMm} mm`}
          isInvalid={input.error !== undefined}
          selectTextOnFocus
          returnKeyType={isLast ? 'done' : 'next'}
          keepsKeyboard
          onFocus={() => actions.focus(row)}
          onSubmitEditing={() => {
            input.finish();
            actions.next(row);
          }}
          style={styles.input}
          {...input.props}
        />
        <View style={styles.verdict}>
          {deviationMm !== null && !input.isUnsaved && (
            <Deviation deviationMm={deviationMm} isOutlier={isOutlier} toleranceMm={toleranceMm} />
          )}
        </View>
      </Line>
      {input.error !== undefined && (
        <FieldError
          message={`${input.error}${valueMm === null ? '' : ` The saved reading is still ${valueMm}.`}`}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { gap: space.xs, paddingVertical: 6, paddingHorizontal: space.sm, marginHorizontal: -space.sm },
  focused: { backgroundColor: colors.goldWash },
  name: { flexGrow: 1, flexBasis: textWidth(112) },
  input: { width: textWidth(88), textAlign: 'right' },
  verdict: { minWidth: textWidth(118) },
});

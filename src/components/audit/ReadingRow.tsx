import type { ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { FieldError } from '../../../components/Field';
import { Input } from '../../../components/Input';
import { layout, Row } from '../../../components/Layout';
import { useRevealWhen } from '../../../components/ScrollPane';
import { Text } from '../../../components/Text';
import { colors, space, textWidth } from '../../../components/theme';
import { Touchable } from '../../../components/Touchable';
import { useWords } from '../../context/WordsContext';
import { boxNameOf, type AuditDesk } from '../../hooks/useAuditDesk';
import type { FocusChain } from '../../hooks/useFocusChain';
import { useLengthInput } from '../../hooks/useLengthInput';
import { useOpenEdit, useOpenProject } from '../../hooks/useProject';
import type { Verdict } from '../../utils/audit/evaluate';
import type { AuditRow } from '../../utils/divisions/definition';
import { lengthOf } from '../../utils/length/share';
import { isRow } from '../../utils/project/checks';
import { auditOf } from '../../utils/project/projectAudit';
import { enterReading } from '../../utils/project/repair';
import { readReading } from '../../utils/project/typedInput';
import { rowName } from '../../utils/words/names';
import { CheckName } from './CheckName';
import { RowVerdict } from './RowVerdict';

type Props = { row: AuditRow; isLast: boolean; desk: AuditDesk; chain: FocusChain };

function useVerdict(row: AuditRow): Verdict & { isOutdated: boolean } {
  return useOpenProject((project) => {
    const { verdicts } = auditOf(project);
    // On a change of division this runs once more, for a row that is on its way out.
    const verdict = verdicts.find((other) => other.row === row) ?? verdicts[0];
    const isOutdated =
      verdict.valueMm === null && project.measurements.some((saved) => saved.outdated && isRow(saved, row));
    return { ...verdict, isOutdated };
  });
}

/** The part of a row that renders on a keystroke. */
function Reading({ row, isLast, desk, chain }: Props): ReactElement {
  const words = useWords();
  const { t } = words;
  const edit = useOpenEdit();
  const { valueMm, expectedMm, deviationMm, limitMm, isOutlier, isOutdated } = useVerdict(row);
  const input = useLengthInput(desk.lengths, boxNameOf(row), {
    saved: valueMm,
    expectedMm,
    read: readReading,
    save: (value, previous) => edit(enterReading(row, value, previous)),
  });
  const kind = t(`audit.section.${row.kind}.row`);
  return (
    <>
      <Input
        ref={(box) => chain.register(row, box)}
        testID={`audit-input-${boxNameOf(row)}`}
        aria-label={t('audit.box', { kind, number: row.index + 1, name: rowName(row, words), expectedMm })}
        isInvalid={input.error !== undefined}
        selectTextOnFocus
        returnKeyType={isLast ? 'done' : 'next'}
        keepsKeyboard
        style={styles.box}
        {...input.props}
        onFocus={() => {
          desk.take(row);
          desk.state.setState({ isTyping: true });
        }}
        onBlur={() => {
          input.props.onBlur();
          desk.state.setState({ isTyping: false });
        }}
        onSubmitEditing={() => {
          input.submit();
          chain.next(row);
        }}
      />
      <View style={styles.verdict}>
        {deviationMm !== null && !input.isUnsaved && (
          <RowVerdict deviationMm={deviationMm} limitMm={limitMm} isOutlier={isOutlier} />
        )}
        {isOutdated && (
          <Text variant="label" color={colors.caution}>
            {t('audit.again')}
          </Text>
        )}
      </View>
      {input.error !== undefined && (
        <View style={styles.error}>
          <FieldError message={input.error} />
        </View>
      )}
    </>
  );
}

export function ReadingRow(props: Props): ReactElement {
  const { row, desk } = props;
  const words = useWords();
  const circumferenceMm = useOpenProject((project) => project.circumferenceMm);
  const isInHand = useStore(desk.state, (state) => state.inHand === row);
  const view = useRevealWhen(isInHand);
  const name = rowName(row, words);
  return (
    <Row
      ref={view}
      wraps
      collapsable={false}
      testID={`audit-row-${boxNameOf(row)}`}
      style={[layout.ruled, styles.row, isInHand && styles.inHand]}
    >
      {/* The box beside it takes the row too, so a keyboard needs no stop here. */}
      <Touchable
        aria-label={words.t('audit.takeRow', { name })}
        tabIndex={-1}
        style={styles.name}
        onPress={() => {
          Keyboard.dismiss();
          desk.take(row);
        }}
      >
        <CheckName check={row} note={words.length(lengthOf(row.share, circumferenceMm), 'fine')} />
      </Touchable>
      <Reading {...props} />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: space.xs, paddingHorizontal: space.sm, marginHorizontal: -space.sm },
  inHand: { backgroundColor: colors.goldWash },
  name: { flexGrow: 1, flexBasis: textWidth(104), justifyContent: 'center' },
  box: { width: textWidth(80), paddingHorizontal: space.sm, textAlign: 'right' },
  verdict: { minWidth: textWidth(116) },
  error: { width: '100%' },
});

import { useSyncExternalStore, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { Box } from '../../../components/Box';
import { FieldError } from '../../../components/Field';
import { LAYOUT_BOUNDARY } from '../../../components/layoutBoundary';
import { LiveInput, LiveView } from '../../../components/Live';
import { Text } from '../../../components/Text';
import { colors, space, textSize, textWidth } from '../../../components/theme';
import { useWords } from '../../context/WordsContext';
import { boxNameOf, type AuditDesk } from '../../hooks/useAuditDesk';
import type { FocusChain } from '../../hooks/useFocusChain';
import { useLengthInput, type LengthInput } from '../../hooks/useLengthInput';
import { useOpenEdit } from '../../hooks/useProject';
import type { Verdict } from '../../utils/audit/evaluate';
import { likelyMeaning, type Meaning } from '../../utils/length/likelyMeaning';
import { parseLength } from '../../utils/length/parseLength';
import type { Unit } from '../../utils/length/units';
import { enterReading } from '../../utils/project/repair';
import { isReading, readReading } from '../../utils/project/typedInput';
import { rowName } from '../../utils/words/names';
import { FractionKeys } from '../length/FractionKeys';
import { DidYouMean } from './DidYouMean';
import { RowVerdict } from './RowVerdict';

export type ReadingProps = Verdict & {
  isOutdated: boolean;
  isLast: boolean;
  desk: AuditDesk;
  chain: FocusChain;
};

/** A figure with no unit of its own, which may have been meant in another. */
function bareLength(text: string, unit: Unit): number | null {
  const parsed = parseLength(text, unit);
  return parsed.kind === 'length' && !parsed.hasUnit ? parsed.valueMm : null;
}

function Fractions({ text, props }: LengthInput): ReactElement {
  return (
    <FractionKeys text={useSyncExternalStore(text.subscribe, text.readText)} onChange={props.onChangeText} />
  );
}

/** A row's box, and what is said of the reading in it. */
export function ReadingBox(props: ReadingProps): ReactElement {
  const { row, valueMm, expectedMm, deviationMm, limitMm, isOutlier, isOutdated, isLast, desk, chain } =
    props;
  const words = useWords();
  const { t, unit } = words;
  const edit = useOpenEdit();
  const needsFractions = useStore(
    desk.state,
    (state) => unit === 'in' && state.isTyping && state.inHand === row,
  );
  const name = boxNameOf(row);
  const input = useLengthInput(desk.lengths, name, {
    saved: valueMm,
    expectedMm,
    read: readReading,
    save: (value, previous) => edit(enterReading(row, value, previous)),
  });
  const { subscribe } = input.text;
  // While the text is not what is stored, whatever is said of the stored value would mislead.
  const readIsUnsaved = (): boolean => input.readTyped() !== valueMm;
  const entered = input.refusal ? bareLength(input.refusal.text, unit) : valueMm;
  const meaning = entered === null ? null : likelyMeaning(entered, expectedMm, unit);
  const isRetyped = useSyncExternalStore(
    subscribe,
    () => meaning !== null && !input.refusal && readIsUnsaved(),
  );

  function accept(meant: Meaning): Promise<boolean> {
    desk.lengths.finish();
    desk.lengths.forget(name);
    return edit(enterReading(row, meant.valueMm, null));
  }

  return (
    <>
      <Box style={styles.boundary}>
        <LiveInput
          ref={(box) => chain.register(row, box)}
          testID={`audit-input-${name}`}
          aria-label={t('audit.box', {
            kind: t(`audit.section.${row.kind}.row`),
            number: row.index + 1,
            name: rowName(row, words),
            expectedMm,
          })}
          isInvalid={input.error !== undefined}
          selectTextOnFocus
          returnKeyType={isLast ? 'done' : 'next'}
          keepsKeyboard
          style={[styles.box, unit === 'in' && styles.inchBox]}
          {...input.text}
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
      </Box>
      <LiveView subscribe={subscribe} readIsHidden={readIsUnsaved} style={styles.verdict}>
        {deviationMm !== null && (
          <RowVerdict deviationMm={deviationMm} limitMm={limitMm} isOutlier={isOutlier} />
        )}
        {isOutdated && (
          <Text variant="label" color={colors.caution}>
            {t('audit.again')}
          </Text>
        )}
      </LiveView>
      {input.error !== undefined && (
        <Box style={styles.error}>
          <FieldError message={input.error} />
        </Box>
      )}
      {meaning && !isRetyped && isReading(meaning.valueMm) && (
        <DidYouMean meaning={meaning} onAccept={() => accept(meaning)} />
      )}
      {needsFractions && <Fractions {...input} />}
    </>
  );
}

const styles = StyleSheet.create({
  boundary: LAYOUT_BOUNDARY.outer,
  box: { ...LAYOUT_BOUNDARY.input, width: textWidth(80), paddingHorizontal: space.sm, textAlign: 'right' },
  inchBox: { width: textWidth(92), paddingHorizontal: space.xs, fontSize: textSize(17) },
  verdict: { minWidth: textWidth(116) },
  error: { width: '100%' },
});

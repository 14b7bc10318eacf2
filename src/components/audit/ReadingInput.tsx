import { useMemo, type ReactElement, type ReactNode } from 'react';
import { Platform, StyleSheet, View, type TextInput, type ViewStyle } from 'react-native';
import { FieldError } from '../../../components/Field';
import { Input } from '../../../components/Input';
import { textWidth, TOUCH_TARGET } from '../../../components/theme';
import { useWords } from '../../context/WordsContext';
import { useLengthInput } from '../../hooks/useLengthInput';
import { useLingering } from '../../hooks/useLingering';
import type { AuditRow } from '../../utils/divisions/definition';
import { readReading } from '../../utils/project/typedInput';
import { rowName } from '../../utils/words/names';

/** The same object on every render, so that an edit renders one row and not forty-four. */
export type RowActions = {
  readonly register: (row: AuditRow, input: TextInput | null) => void;
  readonly focus: (row: AuditRow) => void;
  readonly next: (row: AuditRow) => void;
  readonly save: (row: AuditRow, valueMm: number | null) => Promise<boolean>;
};

type Props = {
  row: AuditRow;
  valueMm: number | null;
  benchMm: number;
  isLast: boolean;
  actions: RowActions;
  /** The verdict on the saved value. It is hidden while the text says something else. */
  children: ReactNode;
};

const KIND_NAMES = { girth: 'Girth', height: 'Height', pole: 'Pole route', segment: 'Segment', edge: 'Edge' };

/** The part of a row that renders on a keystroke. */
export function ReadingInput({ row, valueMm, benchMm, isLast, actions, children }: Props): ReactElement {
  const input = useLengthInput({
    saved: valueMm,
    read: readReading,
    save: (value) => actions.save(row, value),
    looksFinished: (value) => value === null || value > benchMm / 2,
  });
  const hidesVerdict = useLingering(input.isUnsaved) || input.error !== undefined;
  const verdict = useMemo(
    () => <View style={styles.verdict}>{!hidesVerdict && children}</View>,
    [hidesVerdict, children],
  );
  return (
    <>
      <View style={[styles.box, LAYOUT_BOUNDARY]}>
        <Input
          ref={(element) => actions.register(row, element)}
          testID={`audit-input-${row.kind}-${row.index}`}
          aria-label={`${KIND_NAMES[row.kind]} ${row.index + 1}, ${rowName(row, useWords())}, expected ${benchMm} mm`}
          isInvalid={input.error !== undefined}
          selectTextOnFocus
          returnKeyType={isLast ? 'done' : 'next'}
          keepsKeyboard
          onFocus={() => actions.focus(row)}
          onSubmitEditing={() => {
            input.finish();
            actions.next(row);
          }}
          style={[styles.input, LAYOUT_BOUNDARY]}
          {...input.props}
        />
      </View>
      {verdict}
      {input.error !== undefined && (
        <View style={styles.error}>
          <FieldError
            message={`${input.error}${valueMm === null ? '' : ` The saved reading is still ${valueMm}.`}`}
          />
        </View>
      )}
    </>
  );
}

/** Keeps a browser from laying out the whole list again for each digit. It needs both the box and the input. */
const LAYOUT_BOUNDARY =
  Platform.OS === 'web' && ({ display: 'block', contain: 'size layout' } as unknown as ViewStyle);

const styles = StyleSheet.create({
  box: { width: textWidth(88), height: textWidth(TOUCH_TARGET), minHeight: TOUCH_TARGET },
  input: { width: '100%', height: '100%', textAlign: 'right' },
  verdict: { minWidth: textWidth(118) },
  error: { width: '100%' },
});

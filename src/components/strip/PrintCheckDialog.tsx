import { useState, type ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { Dialog } from '../../../components/Dialog';
import { Field } from '../../../components/Field';
import { Notice } from '../../../components/Notice';
import { Text } from '../../../components/Text';
import { useWords } from '../../context/WordsContext';
import { useOpenProject } from '../../hooks/useProject';
import { parseLength } from '../../utils/length/parseLength';
import { checkPrint, RULER_MM } from '../../utils/strip/printCheck';
import { describeInputProblem } from '../../utils/words/inputProblem';

type Props = { scale: number; onCorrect: (scale: number) => void; onClose: () => void };

const NOT_THE_RULER = `Measure the long ruler, in mm: it should be near ${RULER_MM}.`;

export function PrintCheckDialog({ scale, onCorrect, onClose }: Props): ReactElement {
  const { circumferenceMm, toleranceMm, paper } = useOpenProject((open) => open);
  const words = useWords();
  const [text, setText] = useState('');
  const [isEntered, setEntered] = useState(false);
  const parsed = parseLength(text);
  const result =
    parsed.kind === 'length'
      ? checkPrint(parsed.valueMm, { circumferenceMm, toleranceMm, paper, scale })
      : null;
  const problem = parsed.kind === 'invalid' ? describeInputProblem(parsed.problem, words) : NOT_THE_RULER;
  const correction = result?.correction;
  return (
    <Dialog title="Check my print" cancelLabel="Close" onCancel={onClose}>
      <Field
        testID="print-check-length"
        label={`Measured length of the ${RULER_MM} mm ruler (mm)`}
        hint={`Use a rigid rule, from end tick to end tick${scale === 1 ? '' : ', on a sheet stamped CORRECTED'}.`}
        error={isEntered && parsed.kind !== 'empty' && !result ? problem : undefined}
        inputMode="decimal"
        returnKeyType="done"
        value={text}
        onChangeText={(typed) => {
          setText(typed);
          setEntered(typed.trim().length >= 3);
        }}
        onBlur={() => setEntered(true)}
      />
      {result && (
        <Notice
          testID="print-check-result"
          role="alert"
          tone={result.isGood ? 'pass' : 'fail'}
          title={result.headline}
          message={result.detail}
        />
      )}
      {typeof correction === 'number' && (
        <>
          <Text variant="small">
            If the print dialog has no scale control, the app can resize the sheet to suit. Then print and
            check again.
          </Text>
          <Button label="Correct for this printer" kind="primary" onPress={() => onCorrect(correction)} />
        </>
      )}
    </Dialog>
  );
}

import { useSyncExternalStore, type ReactElement } from 'react';
import { Field } from '../../../components/Field';
import { ScrollPane } from '../../../components/ScrollPane';
import { Text } from '../../../components/Text';
import { colors } from '../../../components/theme';
import { useWords } from '../../context/WordsContext';
import { useLengthForm } from '../../hooks/useLengthForm';
import { useLengthInput } from '../../hooks/useLengthInput';
import { useDivision, useOpenEdit, useOpenProject } from '../../hooks/useProject';
import { TAPE_STEP_MM } from '../../utils/length/units';
import { setFields } from '../../utils/project/edits';
import { readCircumference } from '../../utils/project/typedInput';
import { CircumferenceHelp } from '../length/CircumferenceHelp';
import { LengthTable } from './LengthTable';

export function MeasurementsTab(): ReactElement {
  const { t, unit } = useWords();
  const division = useDivision();
  const saved = useOpenProject((project) => project.circumferenceMm);
  const edit = useOpenEdit();
  const lengths = useLengthForm();
  const input = useLengthInput(lengths, 'circumference', {
    saved,
    expectedMm: saved,
    read: readCircumference,
    save: (value) => edit(setFields({ circumferenceMm: value })),
  });
  const text = useSyncExternalStore(input.text.subscribe, input.text.readText);
  const typedMm = useSyncExternalStore(input.text.subscribe, input.readTyped);
  const circumferenceMm = input.error ? saved : (typedMm ?? saved);
  return (
    <ScrollPane>
      <Field
        testID="bench-circumference"
        label={t('measurements.circumference', { unit })}
        value={text}
        error={input.error}
        returnKeyType="done"
        onSubmitEditing={input.submit}
        {...input.props}
      />
      <CircumferenceHelp
        text={text}
        problem={input.refusal?.problem}
        onChange={input.props.onChangeText}
        onPick={(text) => {
          input.props.onChangeText(text);
          lengths.finish();
        }}
      />
      <Text variant="small" color={colors.muted}>
        {t('measurements.caveat', { circumferenceMm, stepMm: TAPE_STEP_MM[unit] })}
      </Text>
      <LengthTable division={division} circumferenceMm={circumferenceMm} />
    </ScrollPane>
  );
}

import type { ReactElement } from 'react';
import { Field } from '../../../components/Field';
import { ScrollPane } from '../../../components/ScrollPane';
import { Text } from '../../../components/Text';
import { colors } from '../../../components/theme';
import { useWords } from '../../context/WordsContext';
import { useLengthForm } from '../../hooks/useLengthForm';
import { useLengthInput } from '../../hooks/useLengthInput';
import { useDivision, useOpenEdit, useOpenProject } from '../../hooks/useProject';
import { setFields } from '../../utils/project/edits';
import { readCircumference } from '../../utils/project/typedInput';
import { LengthTable } from './LengthTable';

const PINNING_STEP_MM = 0.5;

export function MeasurementsTab(): ReactElement {
  const { t, unit } = useWords();
  const division = useDivision();
  const saved = useOpenProject((project) => project.circumferenceMm);
  const edit = useOpenEdit();
  const input = useLengthInput(useLengthForm(), 'circumference', {
    saved,
    expectedMm: saved,
    read: readCircumference,
    save: (value) => edit(setFields({ circumferenceMm: value })),
  });
  const typed = readCircumference(input.props.value);
  const circumferenceMm = typed.problem || input.error ? saved : typed.value;
  return (
    <ScrollPane>
      <Field
        testID="bench-circumference"
        label={t('measurements.circumference', { unit })}
        error={input.error}
        returnKeyType="done"
        onSubmitEditing={input.submit}
        {...input.props}
      />
      <Text variant="small" color={colors.muted}>
        {t('measurements.caveat', { circumferenceMm, stepMm: PINNING_STEP_MM })}
      </Text>
      <LengthTable division={division} circumferenceMm={circumferenceMm} />
    </ScrollPane>
  );
}

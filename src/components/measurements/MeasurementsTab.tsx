import type { ReactElement } from 'react';
import { Field } from '../../../components/Field';
import { ScrollPane } from '../../../components/ScrollPane';
import { Text } from '../../../components/Text';
import { colors } from '../../../components/theme';
import { useLengthInput } from '../../hooks/useLengthInput';
import { useDivision, useOpenEdit, useOpenProject } from '../../hooks/useProject';
import { setFields } from '../../utils/project/edits';
import { readCircumference } from '../../utils/project/typedInput';
import { LengthTable } from './LengthTable';

export function MeasurementsTab(): ReactElement {
  const project = useOpenProject((open) => open);
  const division = useDivision();
  const edit = useOpenEdit();
  const input = useLengthInput({
    saved: project.circumferenceMm,
    read: readCircumference,
    save: (circumferenceMm) => edit(setFields({ circumferenceMm })),
  });
  const typed = readCircumference(input.props.value);
  const circumferenceMm = typed.problem === undefined ? typed.value : project.circumferenceMm;
  return (
    <ScrollPane>
      <Field
        testID="bench-circumference"
        label="Circumference, C (mm)"
        error={input.error}
        returnKeyType="done"
        {...input.props}
      />
      <Text variant="small" color={colors.muted}>
        {`Planning references for a ${circumferenceMm} mm ball, to 0.5 mm. Always measure the real one.`}
      </Text>
      <LengthTable division={division} circumferenceMm={circumferenceMm} />
    </ScrollPane>
  );
}

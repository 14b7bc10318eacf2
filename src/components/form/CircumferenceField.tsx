import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { Field } from '../../../components/Field';
import { Stack } from '../../../components/Layout';
import { useWords } from '../../context/WordsContext';
import type { FormValues } from '../../hooks/useProjectForm';
import { parseLength } from '../../utils/length/parseLength';
import type { ProjectSettings } from '../../utils/project/schema';
import { readCircumference } from '../../utils/project/typedInput';
import { LIMITS } from '../../utils/words/inputProblem';
import { CircumferenceHelp } from '../length/CircumferenceHelp';

export function CircumferenceField({
  control,
}: {
  control: Control<FormValues, unknown, ProjectSettings>;
}): ReactElement {
  const { t, length, unit } = useWords();
  const { field, fieldState } = useController({ control, name: 'circumferenceMm' });
  const { ref, value, onChange } = field;
  const parsed = parseLength(value, unit);
  const { problem } = readCircumference(value, unit);
  // A diameter typed by mistake is a valid circumference, and only the size of the ball gives it away.
  const hint =
    parsed.kind === 'length' && !problem
      ? t('projects.form.across', { across: length(parsed.valueMm / Math.PI, 'rough', parsed.unit) })
      : t('projects.form.circumferenceHint', LIMITS);
  return (
    <Stack>
      <Field
        ref={ref}
        testID="field-circumference"
        label={t('projects.form.circumference', { unit })}
        hint={hint}
        error={fieldState.error?.message}
        inputMode="decimal"
        returnKeyType="done"
        value={value}
        onChangeText={onChange}
      />
      <CircumferenceHelp
        text={value}
        problem={fieldState.error && problem}
        onChange={onChange}
        onPick={onChange}
      />
    </Stack>
  );
}

import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useController, useFormState, type Control } from 'react-hook-form';
import { Button } from '../../../components/Button';
import { Field, Labelled } from '../../../components/Field';
import { Page } from '../../../components/Page';
import { ScrollPane } from '../../../components/ScrollPane';
import { Segmented } from '../../../components/Segmented';
import { useWords } from '../../context/WordsContext';
import { useProjectForm, type FormValues } from '../../hooks/useProjectForm';
import { divisionOf } from '../../utils/divisions/table';
import { TOLERANCES_MM } from '../../utils/project/limits';
import type { ProjectSettings } from '../../utils/project/schema';
import { divisionName } from '../../utils/words/names';
import { DiscardGuard } from '../DiscardGuard';
import { CircumferenceField } from './CircumferenceField';
import { DivisionChangeDialog } from './DivisionChangeDialog';
import { DivisionChoice } from './DivisionChoice';

type Props = { projectId?: string; onBack: () => void; onSaved: (projectId: string) => void };

type NameProps = { control: Control<FormValues, unknown, ProjectSettings>; onNext: () => void };

function NameField({ control, onNext }: NameProps): ReactElement {
  const { t } = useWords();
  const { field, fieldState } = useController({ control, name: 'name' });
  const { ref, value, onChange } = field;
  return (
    <Field
      ref={ref}
      testID="field-name"
      label={t('projects.form.name')}
      error={fieldState.error?.message}
      returnKeyType="next"
      keepsKeyboard
      value={value}
      onChangeText={onChange}
      onSubmitEditing={onNext}
    />
  );
}

export function ProjectForm({ projectId, onBack, onSaved }: Props): ReactElement {
  const words = useWords();
  const { t, length, unit } = words;
  const { form, savedId, submit, divisionChange } = useProjectForm(projectId);
  const { control } = form;
  const { isDirty, isSubmitting } = useFormState({ control });
  const division = useController({ control, name: 'division' }).field;
  const tolerance = useController({ control, name: 'toleranceMm' }).field;
  const chosen = divisionOf(division.value);
  const labels = { division: t('projects.form.division'), tolerance: t('projects.form.tolerance', { unit }) };

  // In an effect, so that the discard guard has stood down first.
  const leave = useEffectEvent(onSaved);
  useEffect(() => {
    if (savedId !== null) leave(savedId);
  }, [savedId]);

  return (
    <Page title={t(projectId ? 'projects.form.edit' : 'projects.new')} onBack={onBack}>
      <ScrollPane>
        <NameField control={control} onNext={() => form.setFocus('circumferenceMm')} />
        <Labelled
          label={labels.division}
          hint={t(`projects.form.describe.${chosen.wording}`, {
            name: divisionName(chosen, words),
            segments: chosen.segments,
          })}
        >
          <DivisionChoice label={labels.division} value={division.value} onChange={division.onChange} />
        </Labelled>
        <CircumferenceField control={control} />
        <Labelled label={labels.tolerance} hint={t('projects.form.toleranceHint')}>
          <Segmented
            label={labels.tolerance}
            options={TOLERANCES_MM.map((value) => ({
              value,
              label: length(value, 'toleranceFigure'),
              testID: `tolerance-${value}`,
            }))}
            value={tolerance.value}
            onChange={tolerance.onChange}
          />
        </Labelled>
        <Button
          testID="project-save"
          label={t('common.save')}
          kind="primary"
          disabled={isSubmitting || savedId !== null}
          onPress={() => submit()}
        />
      </ScrollPane>
      <DiscardGuard isActive={isDirty && savedId === null} question={t('projects.form.discard')} />
      {divisionChange && <DivisionChangeDialog {...divisionChange} />}
    </Page>
  );
}

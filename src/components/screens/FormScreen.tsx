import { useEffect, type ComponentProps, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { Button } from '../../../components/Button';
import { Dialog } from '../../../components/Dialog';
import { Field } from '../../../components/Field';
import { Stack } from '../../../components/Layout';
import { Page } from '../../../components/Page';
import { ScrollPane } from '../../../components/ScrollPane';
import { Segmented } from '../../../components/Segmented';
import { Text } from '../../../components/Text';
import { colors } from '../../../components/theme';
import { useProjectForm, type ProjectForm } from '../../hooks/useProjectForm';
import { DIVISION_CODES, divisionOf, type DivisionCode } from '../../utils/divisions/table';
import { TOLERANCES_MM } from '../../utils/project/limits';
import { DiscardGuard } from '../DiscardGuard';
import type { ScreenProps } from '../routes';

const DIVISIONS = DIVISION_CODES.map((code) => ({ value: code, label: code, testID: `division-${code}` }));
const TOLERANCES = TOLERANCES_MM.map((value) => ({
  value,
  label: value.toFixed(1),
  testID: `tolerance-${value}`,
}));

function Choice<T>({
  hint,
  ...segmented
}: ComponentProps<typeof Segmented<T>> & { hint: string }): ReactElement {
  return (
    <Stack gap="xs">
      <Text variant="label">{segmented.label}</Text>
      <Segmented {...segmented} />
      <Text variant="small" color={colors.muted}>
        {hint}
      </Text>
    </Stack>
  );
}

function describeDivision(code: DivisionCode): string {
  const { isCombination, centers, segments } = divisionOf(code);
  return `${code}: ${isCombination ? `${centers.length} equal centers` : `two poles and ${segments} equal segments`}.`;
}

type TextProps = ComponentProps<typeof Field> & {
  control: ProjectForm['form']['control'];
  name: 'name' | 'circumferenceMm';
};

function FormField({ control, name, ...rest }: TextProps): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange } = field;
  return (
    <Field ref={ref} value={value} onChangeText={onChange} error={fieldState.error?.message} {...rest} />
  );
}

export function FormScreen({ navigation, route }: ScreenProps<'Form'>): ReactElement {
  const { projectId } = route.params;
  const { form, savedId, submit, divisionChange } = useProjectForm(projectId);
  const { control, formState } = form;
  const division = useController({ control, name: 'division' }).field;
  const tolerance = useController({ control, name: 'toleranceMm' }).field;

  useEffect(() => {
    if (savedId === null) return;
    if (projectId) navigation.goBack();
    else navigation.replace('Hub', { projectId: savedId });
  }, [savedId, projectId, navigation]);

  return (
    <Page title={projectId ? 'Edit project' : 'New project'} onBack={navigation.goBack}>
      <ScrollPane>
        <FormField
          control={control}
          name="name"
          testID="field-name"
          label="Name"
          returnKeyType="next"
          keepsKeyboard
          onSubmitEditing={() => form.setFocus('circumferenceMm')}
        />
        <Choice
          label="Division"
          options={DIVISIONS}
          value={division.value}
          onChange={division.onChange}
          hint={describeDivision(division.value)}
        />
        <FormField
          control={control}
          name="circumferenceMm"
          testID="field-circumference"
          label="Circumference (mm)"
          hint="Once around the wrapped ball: 100 to 1000 mm."
          inputMode="decimal"
          returnKeyType="done"
        />
        <Choice
          label="Tolerance (mm)"
          options={TOLERANCES}
          value={tolerance.value}
          onChange={tolerance.onChange}
          hint="How far a reading may be off and still pass the audit."
        />
        <Button
          testID="project-save"
          label="Save"
          kind="primary"
          disabled={formState.isSubmitting || savedId !== null}
          onPress={() => submit()}
        />
      </ScrollPane>
      <DiscardGuard isActive={formState.isDirty && savedId === null} what="your changes" />
      {divisionChange && (
        <Dialog
          title={`Change the division to ${division.value}?`}
          message="This clears the audit’s readings, its pair confirmations and the checklist ticks."
          confirmLabel="Change and clear"
          isDestructive
          onConfirm={divisionChange.confirm}
          onCancel={divisionChange.cancel}
        />
      )}
    </Page>
  );
}

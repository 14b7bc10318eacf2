import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useProjectStore } from '../context/ProjectsContext';
import type { DivisionCode } from '../utils/divisions/division';
import { createProject, setFields } from '../utils/project/edits';
import { DEFAULT_TOLERANCE_MM } from '../utils/project/limits';
import type { Project, ProjectSettings } from '../utils/project/schema';
import { readCircumference, readName } from '../utils/project/typedInput';
import { useAttempt } from './useAttempt';

export type FormValues = {
  name: string;
  division: DivisionCode;
  circumferenceMm: string;
  toleranceMm: number;
};

export type ProjectForm = {
  readonly form: UseFormReturn<FormValues, unknown, ProjectSettings>;
  /** Set once the project is stored. */
  readonly savedId: string | null;
  readonly submit: () => void;
  /** Set while a change of division waits for the maker's word. */
  readonly divisionChange: { confirm: () => void; cancel: () => void } | null;
};

export function useProjectForm(project: Project | undefined): ProjectForm {
  const projectStore = useProjectStore();
  const attempt = useAttempt();
  const [initial] = useState(project);
  const [savedId, setSavedId] = useState<string | null>(null);
  const [pending, setPending] = useState<ProjectSettings | null>(null);
  const form = useForm<FormValues, unknown, ProjectSettings>({
    defaultValues: {
      name: project?.name ?? '',
      division: project?.division ?? 'S8',
      circumferenceMm: String(project?.circumferenceMm ?? ''),
      toleranceMm: project?.toleranceMm ?? DEFAULT_TOLERANCE_MM,
    },
    resolver: (values) => {
      const name = readName(values.name);
      const circumferenceMm = readCircumference(values.circumferenceMm);
      if (name.error === undefined && circumferenceMm.error === undefined) {
        return {
          values: { ...values, name: name.value, circumferenceMm: circumferenceMm.value },
          errors: {},
        };
      }
      const failed = Object.entries({ name, circumferenceMm }).filter(
        ([, typed]) => typed.error !== undefined,
      );
      return {
        values: {},
        errors: Object.fromEntries(
          failed.map(([field, { error }]) => [field, { type: 'validate', message: error }]),
        ),
      };
    },
  });

  async function save(settings: ProjectSettings): Promise<void> {
    setPending(null);
    if (!initial) {
      const created = createProject(settings);
      if (await attempt(projectStore.add(created))) setSavedId(created.id);
      return;
    }
    // Only what was changed here is written, so another window's edit to the rest survives.
    const changed = Object.entries(settings).filter(
      ([field, value]) => initial[field as keyof ProjectSettings] !== value,
    );
    if (await attempt(projectStore.edit(initial.id, setFields(Object.fromEntries(changed)))))
      setSavedId(initial.id);
  }

  return {
    form,
    savedId,
    submit: form.handleSubmit((settings) =>
      initial && settings.division !== initial.division ? setPending(settings) : save(settings),
    ),
    divisionChange: pending && { confirm: () => save(pending), cancel: () => setPending(null) },
  };
}

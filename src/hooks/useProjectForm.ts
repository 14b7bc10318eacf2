import { useState } from 'react';
import { useForm, type FieldErrors, type UseFormReturn } from 'react-hook-form';
import { useProjectStore, useStoredProject } from '../context/ProjectsContext';
import { useWords } from '../context/WordsContext';
import type { DivisionCode } from '../utils/divisions/table';
import { createProject, setFields } from '../utils/project/edits';
import { DEFAULT_TOLERANCE_MM } from '../utils/project/limits';
import type { ProjectSettings, Stage } from '../utils/project/schema';
import { readCircumference, readName, unlessUnchanged } from '../utils/project/typedInput';
import { describeInputProblem } from '../utils/words/inputProblem';
import type { Words } from '../utils/words/words';
import { useAttempt } from './useAttempt';
import { useStartingPaper } from './useStartingPaper';

export type FormValues = {
  name: string;
  division: DivisionCode;
  circumferenceMm: string;
  toleranceMm: number;
};

export type DivisionChange = {
  readonly division: DivisionCode;
  readonly stage: Stage;
  readonly confirm: () => void;
  readonly cancel: () => void;
};

export type ProjectFormState = {
  readonly form: UseFormReturn<FormValues, unknown, ProjectSettings>;
  /** Set once the project is stored. */
  readonly savedId: string | null;
  readonly submit: () => void;
  /** Set while a change of division waits for the maker's word. */
  readonly divisionChange: DivisionChange | null;
};

const BLANK: FormValues = {
  name: '',
  division: 'S8',
  circumferenceMm: '',
  toleranceMm: DEFAULT_TOLERANCE_MM,
};

function resolve(values: FormValues, savedMm: number | undefined, words: Words) {
  const typed = {
    name: readName(values.name),
    circumferenceMm: unlessUnchanged(savedMm, readCircumference)(values.circumferenceMm, words.unit),
  };
  const { name, circumferenceMm } = typed;
  if (!name.problem && !circumferenceMm.problem)
    return { values: { ...values, name: name.value, circumferenceMm: circumferenceMm.value }, errors: {} };
  const errors: FieldErrors<FormValues> = Object.fromEntries(
    Object.entries(typed).flatMap(([field, { problem }]) =>
      problem ? [[field, { type: problem.code, message: describeInputProblem(problem, words) }]] : [],
    ),
  );
  return { values: {}, errors };
}

export function useProjectForm(projectId: string | undefined): ProjectFormState {
  const projectStore = useProjectStore();
  const project = useStoredProject(projectId);
  const attempt = useAttempt();
  const words = useWords();
  const startingPaper = useStartingPaper();
  const [savedId, setSavedId] = useState<string | null>(null);
  const [pending, setPending] = useState<ProjectSettings | null>(null);
  const stored = project && {
    name: project.name,
    division: project.division,
    circumferenceMm: words.length(project.circumferenceMm, 'typed'),
    toleranceMm: project.toleranceMm,
  };
  const form = useForm<FormValues, unknown, ProjectSettings>({
    defaultValues: stored ?? BLANK,
    // A field not touched here follows storage, so a save that lands late, or in another window, is not undone.
    values: stored,
    resetOptions: { keepDirtyValues: true },
    resolver: (values) => resolve(values, project?.circumferenceMm, words),
  });

  async function save(settings: ProjectSettings): Promise<void> {
    setPending(null);
    if (projectId) {
      if (await attempt(projectStore.edit(projectId, setFields(settings)))) setSavedId(projectId);
      return;
    }
    const created = createProject(settings, await startingPaper());
    if (await attempt(projectStore.add(created))) setSavedId(created.id);
  }

  return {
    form,
    savedId,
    submit: form.handleSubmit((settings) =>
      project && settings.division !== project.division ? setPending(settings) : save(settings),
    ),
    divisionChange:
      pending && project
        ? {
            division: pending.division,
            stage: project.stage,
            confirm: () => save(pending),
            cancel: () => setPending(null),
          }
        : null,
  };
}

import { useState } from 'react';
import { useProjectStore } from '../context/ProjectsContext';
import { useServices } from '../context/ServicesContext';
import { useWords } from '../context/WordsContext';
import type { Project } from '../utils/project/schema';

const loadReader = () => import('../utils/backup/readBackup');

export type ImportState =
  | { readonly step: 'idle' | 'working' }
  | { readonly step: 'preview'; readonly projects: readonly Project[] }
  | { readonly step: 'failed'; readonly error: unknown }
  | { readonly step: 'done'; readonly count: number };

export type Import = {
  readonly state: ImportState;
  readonly choose: () => void;
  readonly merge: () => void;
  readonly replaceAll: () => void;
  readonly cancel: () => void;
};

export function useImport(): Import {
  const { pickFile } = useServices();
  const projectStore = useProjectStore();
  const { t } = useWords();
  const [state, setState] = useState<ImportState>({ step: 'idle' });
  const fail = (error: unknown): void => setState({ step: 'failed', error });

  async function choose(): Promise<void> {
    const file = await pickFile();
    if (!file) return;
    setState({ step: 'working' });
    setState({ step: 'preview', projects: await (await loadReader()).readBackup(file) });
  }

  function importWith(write: (projects: readonly Project[]) => Promise<void>): void {
    if (state.step !== 'preview') return;
    setState({ step: 'working' });
    write(state.projects).then(() => setState({ step: 'done', count: state.projects.length }), fail);
  }

  return {
    state,
    choose: () => choose().catch(fail),
    merge: () => importWith((projects) => projectStore.merge(projects, t('backup.copySuffix'))),
    replaceAll: () => importWith(projectStore.replaceAll),
    cancel: () => setState({ step: 'idle' }),
  };
}

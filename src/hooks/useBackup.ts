import { useState } from 'react';
import { useProjectStore } from '../context/ProjectsContext';
import { useServices } from '../context/ServicesContext';
import { useToast } from '../context/ToastContext';
import { useWords } from '../context/WordsContext';
import { writeBackup } from '../utils/backup/writeBackup';
import { now } from '../utils/project/edits';
import type { Project } from '../utils/project/schema';
import type { Anchor, OutgoingFile } from '../utils/services';
import { plural } from '../utils/text';
import { describeFailure } from '../utils/words/failure';
import { useHandOff } from './useHandOff';

export type ImportState =
  | { readonly step: 'idle' | 'working' }
  | { readonly step: 'preview'; readonly projects: readonly Project[] }
  | { readonly step: 'failed' | 'done'; readonly message: string };

export type Backup = {
  readonly exportAll: (anchor?: Anchor) => void;
  readonly saveToFolder?: () => void;
  readonly importState: ImportState;
  readonly pickFile: () => void;
  readonly importPicked: (how: 'merge' | 'replaceAll') => void;
  readonly cancelImport: () => void;
};

export function useBackup(): Backup {
  const { share, saveToFolder, pickFile } = useServices();
  const projectStore = useProjectStore();
  const showToast = useToast();
  const words = useWords();
  const handOff = useHandOff();
  const [importState, setImportState] = useState<ImportState>({ step: 'idle' });
  const fail = (error: unknown): void =>
    setImportState({ step: 'failed', message: describeFailure(error, words) });

  function backupFile(): OutgoingFile {
    const { projects, status } = projectStore.getState();
    if (status !== 'ready') throw new Error('Storage could not be read.');
    return writeBackup(projects, now());
  }

  async function pick(): Promise<void> {
    const file = await pickFile();
    if (!file) return;
    setImportState({ step: 'working' });
    const { readBackup } = await import('../utils/backup/readBackup');
    setImportState({ step: 'preview', projects: await readBackup(file) });
  }

  async function importPicked(how: 'merge' | 'replaceAll'): Promise<void> {
    if (importState.step !== 'preview') return;
    setImportState({ step: 'working' });
    await projectStore[how](importState.projects);
    setImportState({ step: 'done', message: `Imported ${plural(importState.projects.length, 'project')}.` });
  }

  async function save(write: NonNullable<typeof saveToFolder>): Promise<void> {
    const outcome = await handOff(
      () => write(backupFile()),
      'The folder picker is unavailable on this device.',
    );
    if (outcome === 'done') showToast({ message: 'The backup is in the folder that you chose.' });
  }

  return {
    exportAll: (anchor) => handOff(() => share(backupFile(), anchor)),
    saveToFolder: saveToFolder && (() => save(saveToFolder)),
    importState,
    pickFile: () => pick().catch(fail),
    importPicked: (how) => importPicked(how).catch(fail),
    cancelImport: () => setImportState({ step: 'idle' }),
  };
}

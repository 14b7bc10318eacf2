import { useProjectStore } from '../context/ProjectsContext';
import { useServices } from '../context/ServicesContext';
import { useToast } from '../context/ToastContext';
import { useWords } from '../context/WordsContext';
import { writeBackup } from '../utils/backup/writeBackup';
import { now } from '../utils/project/edits';
import type { Anchor, Outcome, OutgoingFile } from '../utils/services';
import { saveLastExport } from '../utils/storage/lastExport';
import { StorageFailure } from '../utils/storage/storageFailure';
import { useHandOff } from './useHandOff';

export type Export = {
  readonly exportAll: (anchor?: Anchor) => Promise<void>;
  readonly saveToFolder?: () => Promise<void>;
};

export function useExport(): Export {
  const { store, share, saveToFolder } = useServices();
  const projectStore = useProjectStore();
  const showToast = useToast();
  const { t } = useWords();
  const handOff = useHandOff();

  async function send(deliver: (file: OutgoingFile) => Promise<Outcome>): Promise<Outcome> {
    const { projects, status } = projectStore.getState();
    if (status !== 'ready') throw new StorageFailure({ code: 'unreadable' });
    const exportedAt = now();
    const outcome = await deliver(writeBackup(projects, exportedAt));
    // A full store is when an export matters most, so it must not look failed.
    if (outcome === 'done') await saveLastExport(store, exportedAt).catch(() => undefined);
    return outcome;
  }

  async function save(write: NonNullable<typeof saveToFolder>): Promise<void> {
    const outcome = await handOff(() => send(write), t('backup.export.noFolderPicker'));
    if (outcome === 'done') showToast({ message: t('backup.export.inFolder') });
  }

  return {
    exportAll: async (anchor) => void (await handOff(() => send((file) => share(file, anchor)))),
    saveToFolder: saveToFolder && (() => save(saveToFolder)),
  };
}

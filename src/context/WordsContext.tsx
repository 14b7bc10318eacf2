import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { KitLabelsContext } from '../../components/KitLabels';
import { loadSettings, saveSettings, SETTINGS_KEY, type Settings } from '../utils/storage/settings';
import { createWords, type Words } from '../utils/words/words';
import { requiredContext } from './requiredContext';
import { useServices } from './ServicesContext';

const [WordsContext, useWords] = requiredContext<Words>('words');
const [ChangeSettingsContext, useChangeSettings] =
  requiredContext<(change: Partial<Settings>) => Promise<void>>('settings');
export { useChangeSettings, useWords };

/** Speaks as the device's settings ask, and follows another window that changes them. */
export function WordsProvider({ children }: { children: ReactNode }): ReactElement | null {
  const { store } = useServices();
  const [words, setWords] = useState<Words | null>(null);
  useEffect(() => {
    const load = async (): Promise<void> => setWords(createWords(await loadSettings(store)));
    void load();
    return store.watch?.((key) => key === SETTINGS_KEY && load());
  }, [store]);
  if (!words) return null;

  async function change(changed: Partial<Settings>): Promise<void> {
    const settings = { ...(await loadSettings(store)), ...changed };
    await saveSettings(store, settings);
    setWords(createWords(settings));
  }

  return (
    <WordsContext value={words}>
      <ChangeSettingsContext value={change}>
        <KitLabelsContext value={{ back: words.t('common.back'), cancel: words.t('common.cancel') }}>
          {children}
        </KitLabelsContext>
      </ChangeSettingsContext>
    </WordsContext>
  );
}

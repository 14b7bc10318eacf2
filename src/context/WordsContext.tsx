import {
  useDeferredValue,
  useEffect,
  useLayoutEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { KitLabelsContext } from '../../components/KitLabels';
import { createQueue } from '../utils/queue';
import type { Services } from '../utils/services';
import { loadSettings, saveSettings, SETTINGS_KEY, type Settings } from '../utils/storage/settings';
import { preferredLanguage } from '../utils/words/language';
import { createWords, ENGLISH, loadCatalog, type Words } from '../utils/words/words';
import { requiredContext } from './requiredContext';
import { useServices } from './ServicesContext';

const [WordsContext, useWords] = requiredContext<Words>('words');
const [ChangeSettingsContext, useChangeSettings] =
  requiredContext<(change: Partial<Settings>) => Promise<void>>('settings');
export { useChangeSettings, useWords };

async function storedWords({ store, languages, region }: Services): Promise<Words> {
  const { unit, language = preferredLanguage(languages) } = await loadSettings(store);
  // A browser may lose its connection before it has every file. English is then better than a blank page.
  return createWords(await loadCatalog(language).catch(() => ENGLISH), unit, region);
}

/** Speaks as the device's settings ask, and follows another window that changes them. */
export function WordsProvider({ children }: { children: ReactNode }): ReactElement | null {
  const services = useServices();
  const { store, labelPage } = services;
  const [words, setWords] = useState<Words | null>(null);
  // A catalog takes time to arrive, and an earlier choice must not overtake a later one.
  const [inTurn] = useState(createQueue);
  useEffect(() => {
    const load = (): Promise<void> => inTurn(() => storedWords(services).then(setWords));
    void load();
    return services.store.watch?.((key) => key === SETTINGS_KEY && load());
  }, [services, inTurn]);
  useLayoutEffect(() => {
    if (words) labelPage?.(words.language, words.t('projects.appName'));
  }, [words, labelPage]);
  if (!words) return null;

  const change = (changed: Partial<Settings>): Promise<void> =>
    inTurn(async () => {
      // A language that cannot be loaded is refused, not saved.
      if (changed.language) await loadCatalog(changed.language);
      await saveSettings(store, { ...(await loadSettings(store)), ...changed });
      setWords(await storedWords(services));
    });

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

/** A covered screen takes up a new unit or language after the open one, which then need not wait for it. */
export function ScreenWords({
  isCovered,
  children,
}: {
  isCovered: boolean;
  children: ReactNode;
}): ReactElement {
  const words = useWords();
  const later = useDeferredValue(words);
  return <WordsContext value={isCovered ? later : words}>{children}</WordsContext>;
}

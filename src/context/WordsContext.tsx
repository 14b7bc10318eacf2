import { useState, type ReactElement, type ReactNode } from 'react';
import { KitLabelsContext } from '../../components/KitLabels';
import { createWords, type Words } from '../utils/words/words';
import { requiredContext } from './requiredContext';

const [WordsContext, useWords] = requiredContext<Words>('words');
export { useWords };

export function WordsProvider({ children }: { children: ReactNode }): ReactElement {
  const [words] = useState(createWords);
  const kitLabels = { back: words.t('common.back'), cancel: words.t('common.cancel') };
  return (
    <WordsContext value={words}>
      <KitLabelsContext value={kitLabels}>{children}</KitLabelsContext>
    </WordsContext>
  );
}

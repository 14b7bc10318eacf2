import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { Dialog } from '../../components/Dialog';
import { useWords } from '../context/WordsContext';

/** Asks before Back, or closing the browser's tab, throws typed text away. */
export function DiscardGuard({
  isActive,
  question,
}: {
  isActive: boolean;
  question: string;
}): ReactElement | null {
  const { t } = useWords();
  const navigation = useNavigation();
  const [heldAction, setHeldAction] = useState<NavigationAction | null>(null);
  usePreventRemove(isActive, ({ data }) => setHeldAction(data.action));
  useEffect(() => {
    if (!isActive || Platform.OS !== 'web') return;
    const ask = (event: BeforeUnloadEvent): void => event.preventDefault();
    addEventListener('beforeunload', ask);
    return () => removeEventListener('beforeunload', ask);
  }, [isActive]);
  if (!heldAction) return null;
  return (
    <Dialog
      title={question}
      confirmLabel={t('common.discard')}
      cancelLabel={t('common.keepEditing')}
      isDestructive
      onConfirm={() => {
        setHeldAction(null);
        navigation.dispatch(heldAction);
      }}
      onCancel={() => setHeldAction(null)}
    />
  );
}

import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { Dialog } from '../../components/Dialog';

/** Asks before Back throws typed text away. */
export function DiscardGuard({ isActive, what }: { isActive: boolean; what: string }): ReactElement | null {
  const navigation = useNavigation();
  const [heldAction, setHeldAction] = useState<NavigationAction | null>(null);
  usePreventRemove(isActive, ({ data }) => setHeldAction(data.action));
  if (!heldAction) return null;
  return (
    <Dialog
      title={`Discard ${what}?`}
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      isDestructive
      onConfirm={() => {
        setHeldAction(null);
        navigation.dispatch(heldAction);
      }}
      onCancel={() => setHeldAction(null)}
    />
  );
}

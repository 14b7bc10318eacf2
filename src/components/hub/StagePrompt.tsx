import { useIsFocused } from '@react-navigation/native';
import { useState, useSyncExternalStore, type ReactElement, type ReactNode } from 'react';
import { Dialog } from '../../../components/Dialog';
import { TypingContext } from '../../context/OpenProjectContext';
import { useAuditEvents } from '../../hooks/useAuditEvents';
import { useProject } from '../../hooks/useProject';
import { observable } from '../../utils/observable';
import { setFields } from '../../utils/project/edits';

/** Offers the Audited stage, once no field among its children is being typed in. */
export function StagePrompt({ children }: { children: ReactNode }): ReactElement {
  const { project, edit } = useProject();
  const { isOffering, endOffer } = useAuditEvents(project);
  const [typing] = useState(() => observable(false));
  // Typing causes a render only while there is an offer to hold back.
  const isDue = useSyncExternalStore(typing.subscribe, () => isOffering && !typing.get());
  const isFocused = useIsFocused();
  return (
    <TypingContext value={typing.set}>
      {children}
      {isDue && isFocused && (
        <Dialog
          title="The audit is complete"
          message="Every check passes. Set the stage to Audited?"
          confirmLabel="Set to Audited"
          cancelLabel="Not now"
          onConfirm={() => {
            endOffer();
            void edit(setFields({ stage: 'Audited' }));
          }}
          onCancel={endOffer}
        />
      )}
    </TypingContext>
  );
}

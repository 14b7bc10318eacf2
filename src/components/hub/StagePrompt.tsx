import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';
import { Dialog } from '../../../components/Dialog';
import { TypingContext } from '../../context/OpenProjectContext';
import { useAuditEvents } from '../../hooks/useAuditEvents';
import { useOpenEdit, useOpenProject } from '../../hooks/useProject';
import { setFields } from '../../utils/project/edits';

/** Offers the Audited stage, once no field among its children is being typed in. */
export function StagePrompt({ children }: { children: ReactNode }): ReactElement {
  const project = useOpenProject((open) => open);
  const edit = useOpenEdit();
  const { isOffering, endOffer } = useAuditEvents(project);
  const [typing] = useState(() => createStore(() => false));
  // Typing causes a render only while there is an offer to hold back.
  const isDue = useStore(typing, (isTyping) => isOffering && !isTyping);
  const isFocused = useIsFocused();
  return (
    <TypingContext value={typing.setState}>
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

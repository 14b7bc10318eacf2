import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { Dialog } from '../../../components/Dialog';
import { Text } from '../../../components/Text';
import { TypingContext } from '../../context/OpenProjectContext';
import { useWords } from '../../context/WordsContext';
import { useAdviceNow } from '../../hooks/useAdvice';
import { useAuditEvents } from '../../hooks/useAuditEvents';
import { useIsVisited } from '../../hooks/useIsVisited';
import { useOpenEdit } from '../../hooks/useProject';
import { setFields } from '../../utils/project/edits';
import { conclusionOf } from '../../utils/words/advice';

function StageOffer({ onClose }: { onClose: () => void }): ReactElement {
  const words = useWords();
  const { t } = words;
  const edit = useOpenEdit();
  const advice = useAdviceNow();
  const conclusion =
    advice.kind === 'ready' ? conclusionOf(advice.assessment, advice.audit.status, words) : null;
  const isWarning = conclusion?.tone === 'caution';
  return (
    <Dialog
      title={isWarning ? conclusion.text : t('audit.prompt.title')}
      message={isWarning ? undefined : conclusion?.text}
      confirmLabel={t('audit.prompt.confirm')}
      cancelLabel={t('audit.prompt.cancel')}
      onConfirm={() => {
        onClose();
        void edit(setFields({ stage: 'Audited' }));
      }}
      onCancel={onClose}
    >
      <Text>{t(isWarning ? 'audit.prompt.questionDespite' : 'audit.prompt.question')}</Text>
    </Dialog>
  );
}

function AuditWatch({ typing }: { typing: StoreApi<boolean> }): ReactNode {
  const { isOffering, endOffer } = useAuditEvents();
  // Typing causes a render only while there is an offer to hold back.
  const isDue = useStore(typing, (isTyping) => isOffering && !isTyping);
  const isFocused = useIsFocused();
  return isDue && isFocused && <StageOffer onClose={endOffer} />;
}

/** Offers the Audited stage, once no field among its children is being typed in. */
export function StagePrompt({ children }: { children: ReactNode }): ReactElement {
  const [typing] = useState(() => createStore(() => false));
  // What changes before the hub opens, by an import or a tap on another card, is no edit.
  const isVisited = useIsVisited();
  return (
    <TypingContext value={typing.setState}>
      {children}
      {isVisited && <AuditWatch typing={typing} />}
    </TypingContext>
  );
}

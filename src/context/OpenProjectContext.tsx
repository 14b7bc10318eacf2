import { createContext, type ReactNode } from 'react';
import { DialogScopeContext } from '../../components/Dialog';
import { useProjectsState } from './ProjectsContext';
import { requiredContext } from './requiredContext';

const [OpenProjectIdContext, useOpenProjectId] = requiredContext<string>('open project');
export { useOpenProjectId };

type Props = { id: string; whenMissing?: ReactNode; children: ReactNode };

/** Its children, and their dialogs, are rendered only while the project is there. */
export function OpenProjectProvider({ id, whenMissing, children }: Props): ReactNode {
  const isStored = useProjectsState((state) => state.projects.some((project) => project.id === id));
  if (!isStored) return whenMissing;
  return (
    <OpenProjectIdContext value={id}>
      <DialogScopeContext value={(content) => <OpenProjectProvider id={id}>{content}</OpenProjectProvider>}>
        {children}
      </DialogScopeContext>
    </OpenProjectIdContext>
  );
}

/** Tells the hub that a length is being typed, so that no prompt interrupts it. */
export const TypingContext = createContext<(isTyping: boolean) => void>(() => undefined);

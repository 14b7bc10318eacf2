import type { ReactElement } from 'react';
import { ConfirmButton } from '../../../components/ConfirmButton';
import { layout } from '../../../components/Layout';
import { useWords } from '../../context/WordsContext';
import type { AuditDesk } from '../../hooks/useAuditDesk';
import { useFocusChain } from '../../hooks/useFocusChain';
import { useDivision, useOpenEdit, useOpenProject } from '../../hooks/useProject';
import { outdatedChecks, type Check } from '../../utils/project/checks';
import { clearAudit, restoreAudit } from '../../utils/project/edits';
import { auditOf } from '../../utils/project/projectAudit';
import { PairSection } from './PairSection';
import { ReadingSection } from './ReadingSection';

type Props = { desk: AuditDesk; mounted: readonly Check[] | null };

export function AuditForm({ desk, mounted }: Props): ReactElement {
  const { t } = useWords();
  const division = useDivision();
  const sections = useOpenProject((project) => auditOf(project).sections);
  const outdated = useOpenProject(outdatedChecks);
  const edit = useOpenEdit();
  const chain = useFocusChain(desk);
  const isMounted = (check: Check): boolean => mounted?.includes(check) ?? true;

  async function clear(): Promise<void> {
    if (!(await edit(clearAudit, { message: t('audit.clear.done'), undo: restoreAudit }))) return;
    desk.lengths.forget();
    desk.takeFirst();
  }

  return (
    <>
      {sections.map((section) => (
        <ReadingSection
          key={section.kind}
          {...section}
          outdated={outdated}
          isMounted={isMounted}
          desk={desk}
          chain={chain}
        />
      ))}
      {division.oppositePairs.some((_, pairIndex) => isMounted(pairIndex)) && (
        <PairSection desk={desk} chain={chain} />
      )}
      <ConfirmButton
        label={t('audit.clear.label')}
        style={layout.pushedRight}
        question={t('audit.clear.question')}
        consequence={t('audit.clear.consequence')}
        onConfirm={clear}
      />
    </>
  );
}

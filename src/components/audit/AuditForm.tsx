import { useDeferredValue, type ReactElement } from 'react';
import { ConfirmButton } from '../../../components/ConfirmButton';
import { layout } from '../../../components/Layout';
import { useWords } from '../../context/WordsContext';
import type { AuditDesk } from '../../hooks/useAuditDesk';
import { useFocusChain } from '../../hooks/useFocusChain';
import { useDivision, useOpenEdit } from '../../hooks/useProject';
import { clearAudit, restoreAudit } from '../../utils/project/edits';
import { PairSection } from './PairSection';
import { ReadingSection } from './ReadingSection';

/** Enough to fill the screen. The other rows follow without holding up the tab. */
const FIRST_ROWS = 12;

export function AuditForm({ desk }: { desk: AuditDesk }): ReactElement {
  const { t } = useWords();
  const division = useDivision();
  const edit = useOpenEdit();
  const chain = useFocusChain(desk);
  const rowsShown = useDeferredValue(division.rows.length, FIRST_ROWS);

  async function clear(): Promise<void> {
    if (!(await edit(clearAudit, { message: t('audit.clear.done'), undo: restoreAudit }))) return;
    desk.lengths.forget();
    desk.takeFirst();
  }

  return (
    <>
      {[...new Set(division.rows.map((row) => row.kind))].map((kind) => (
        <ReadingSection key={kind} kind={kind} rowsShown={rowsShown} desk={desk} chain={chain} />
      ))}
      {division.oppositePairs.length > 0 && <PairSection desk={desk} chain={chain} />}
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

import { useState, type ReactElement } from 'react';
import { ConfirmButton } from '../../../components/ConfirmButton';
import { layout } from '../../../components/Layout';
import { useWords } from '../../context/WordsContext';
import type { AuditDesk } from '../../hooks/useAuditDesk';
import { useFocusChain } from '../../hooks/useFocusChain';
import { useDivision, useOpenEdit } from '../../hooks/useProject';
import { checksOf, type Check } from '../../utils/project/checks';
import { clearAudit, restoreAudit } from '../../utils/project/edits';
import { PairSection } from './PairSection';
import { ReadingSection } from './ReadingSection';

/** Enough to fill the pane, which opens with the check in hand next to last. */
const FIRST_CHECKS = 10;

function checksInSight(checks: readonly Check[], inHand: Check | null): Check[] {
  const start = inHand === null ? 0 : Math.max(0, checks.indexOf(inHand) + 2 - FIRST_CHECKS);
  return checks.slice(start, start + FIRST_CHECKS);
}

/** Until `isWhole` it holds only the checks in sight, so that the others do not hold up the tab. */
export function AuditForm({ desk, isWhole }: { desk: AuditDesk; isWhole: boolean }): ReactElement {
  const { t } = useWords();
  const division = useDivision();
  const edit = useOpenEdit();
  const chain = useFocusChain(desk);
  const [inSight] = useState(() => checksInSight(checksOf(division), desk.state.getState().inHand));
  const isMounted = (check: Check): boolean => isWhole || inSight.includes(check);

  async function clear(): Promise<void> {
    if (!(await edit(clearAudit, { message: t('audit.clear.done'), undo: restoreAudit }))) return;
    desk.lengths.forget();
    desk.takeFirst();
  }

  return (
    <>
      {[...new Set(division.rows.map((row) => row.kind))].map((kind) => (
        <ReadingSection key={kind} kind={kind} isMounted={isMounted} desk={desk} chain={chain} />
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

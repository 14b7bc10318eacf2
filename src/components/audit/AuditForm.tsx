import { useDeferredValue, useMemo, useRef, useState, type ReactElement } from 'react';
import { Keyboard, Platform, type TextInput, type View } from 'react-native';
import { ConfirmButton } from '../../../components/ConfirmButton';
import { layout } from '../../../components/Layout';
import { useReveal } from '../../../components/ScrollPane';
import { useDivision, useOpenEdit, useOpenProject } from '../../hooks/useProject';
import type { Audit } from '../../utils/audit/evaluate';
import type { AuditRow } from '../../utils/divisions/definition';
import type { Focus } from '../../utils/globe/auditScene';
import { clearAudit, setReading } from '../../utils/project/edits';
import { PairSection } from './PairSection';
import type { RowActions } from './ReadingInput';
import { ReadingSection } from './ReadingSection';

/** Enough to fill the screen. The other rows follow without holding up the tab. */
const FIRST_ROWS = 14;

type Props = { audit: Audit; focus: Focus | null; onFocus: (focus: Focus) => void };

export function AuditForm({ audit, focus, onFocus }: Props): ReactElement {
  const project = useOpenProject((open) => open);
  const division = useDivision();
  const edit = useOpenEdit();
  const rowsShown = useDeferredValue(Infinity, FIRST_ROWS);
  const firstPair = useRef<View>(null);
  const reveal = useReveal();
  // Counting the clears gives the rows new keys, which drops any invalid text left in them.
  const [clears, setClears] = useState(0);

  const actions = useMemo((): RowActions => {
    const inputs = new Map<AuditRow, TextInput | null>();
    const rows = division.rows;
    const leaveRows = (): void => {
      Keyboard.dismiss();
      if (Platform.OS === 'web') firstPair.current?.focus();
      reveal(firstPair.current);
    };
    return {
      register: (row, input) => void inputs.set(row, input),
      focus: (row) => onFocus({ row }),
      next: (row) => (row === rows.at(-1) ? leaveRows() : inputs.get(rows[rows.indexOf(row) + 1])?.focus()),
      save: ({ kind, index }, valueMm) => edit(setReading(kind, index, valueMm)),
    };
  }, [division, edit, onFocus, reveal]);

  return (
    <>
      {audit.sections.map((section) => (
        <ReadingSection
          key={`${section.kind} ${clears}`}
          section={section}
          division={division}
          toleranceMm={project.toleranceMm}
          focusedRow={focus && 'row' in focus ? focus.row : null}
          rowsShown={rowsShown}
          actions={actions}
        />
      ))}
      {division.isCombination && (
        <PairSection
          division={division}
          circumferenceMm={project.circumferenceMm}
          edit={edit}
          confirmed={audit.pairs.map(Number).join('')}
          firstPair={firstPair}
          onFocus={onFocus}
        />
      )}
      <ConfirmButton
        label="Clear audit"
        style={layout.pushedRight}
        question="Clear the audit?"
        consequence="Every reading and pair confirmation of this project is removed."
        onConfirm={async () => (await edit(clearAudit)) && setClears(clears + 1)}
      />
    </>
  );
}

import { useState } from 'react';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { useWords } from '../context/WordsContext';
import { readingOf } from '../utils/audit/readings';
import type { AuditRow, RowKind } from '../utils/divisions/definition';
import { divisionOf } from '../utils/divisions/table';
import type { Focus } from '../utils/globe/auditScene';
import {
  checksOf,
  firstCheck,
  firstCheckIn,
  isPair,
  nextCheck,
  outdatedChecks,
  type Check,
} from '../utils/project/checks';
import { restoreAudit, setPair, type Edit } from '../utils/project/edits';
import { auditOf } from '../utils/project/projectAudit';
import { confirmMove, enterReading } from '../utils/project/repair';
import { joined } from '../utils/words/names';
import { useLengthForm, type LengthForm } from './useLengthForm';
import { useOpenEdit, useOpenProjectReader } from './useProject';

type DeskState = {
  /** The check that the keys answer. */
  readonly inHand: Check | null;
  /** The checks that were in hand before it, oldest first. */
  readonly trail: readonly Check[];
  /** What the globe is turned to. */
  readonly focus: Focus | null;
  /** A row's box has the system keyboard. */
  readonly isTyping: boolean;
};

/** Where the maker is in the audit, and what they can do there. */
export type AuditDesk = {
  readonly state: StoreApi<DeskState>;
  readonly lengths: LengthForm;
  readonly take: (check: Check | null) => void;
  readonly takeFirst: (section?: RowKind) => void;
  readonly show: (focus: Focus) => void;
  readonly skip: () => void;
  readonly goBack: () => void;
  /** Where Next leads from a row's box. */
  readonly typedAfter: (row: AuditRow) => Check | null;
  /** Each saves and takes the next check, or comes back if the write fails. `enter` is for the row in hand. */
  readonly enter: (valueMm: number) => void;
  readonly confirmPair: (pairIndex: number) => void;
  readonly confirmMove: (pins: readonly string[]) => void;
};

export const boxNameOf = ({ kind, index }: AuditRow): string => `${kind}-${index}`;

const focusOn = (check: Check | null): Focus | null =>
  check === null ? null : isPair(check) ? { pairIndex: check } : { row: check };

export function useAuditDesk(): AuditDesk {
  const words = useWords();
  const current = useOpenProjectReader();
  const edit = useOpenEdit();
  const lengths = useLengthForm();
  const [state] = useState(() => {
    const inHand = firstCheck(current());
    return createStore<DeskState>(() => ({ inHand, trail: [], focus: focusOn(inHand), isTyping: false }));
  });
  const order = (): Check[] => checksOf(divisionOf(current().division));

  function take(check: Check | null): void {
    const { inHand, trail } = state.getState();
    const isSame = inHand === null || inHand === check;
    state.setState({ inHand: check, focus: focusOn(check), trail: isSame ? trail : [...trail, inHand] });
  }

  const takeFirst = (section?: RowKind): void =>
    take(section ? firstCheckIn(section, current()) : firstCheck(current()));

  async function answer(check: Check, change: Edit): Promise<void> {
    const next = nextCheck(check, current());
    const saving = edit(change);
    take(next);
    if (!(await saving)) take(check);
  }

  return {
    state,
    lengths,
    take,
    takeFirst,
    show: (focus) => ('row' in focus ? take(focus.row) : state.setState({ focus })),
    skip: () => {
      const { inHand } = state.getState();
      if (inHand !== null) take(nextCheck(inHand, current()));
    },
    goBack: () => {
      const { inHand, trail } = state.getState();
      const earlier =
        trail.at(-1) ?? (inHand === null ? order().at(-1) : order()[order().indexOf(inHand) - 1]) ?? inHand;
      state.setState({ inHand: earlier, focus: focusOn(earlier), trail: trail.slice(0, -1) });
    },
    typedAfter: (row) =>
      outdatedChecks(current()).length > 0
        ? nextCheck(row, current())
        : (order()[order().indexOf(row) + 1] ?? null),
    enter: (valueMm) => {
      const row = state.getState().inHand;
      if (row === null || isPair(row)) return;
      lengths.finish();
      lengths.forget(boxNameOf(row));
      void answer(row, (project) =>
        enterReading(row, valueMm, readingOf(row, auditOf(project).readings))(project),
      );
    },
    confirmPair: (pairIndex) => void answer(pairIndex, setPair(pairIndex, true)),
    confirmMove: async (pins) => {
      const message = words.t('audit.repair.emptied', { pins: joined(pins, words) });
      if (await edit(confirmMove(pins), { message, undo: restoreAudit })) takeFirst();
    },
  };
}

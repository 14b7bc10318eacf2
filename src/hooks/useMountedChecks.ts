import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { checksOf, type Check } from '../utils/project/checks';
import type { AuditDesk } from './useAuditDesk';
import { useCountUp } from './useCountUp';
import { useIsVisited } from './useIsVisited';
import { useDivision } from './useProject';

/** Enough to fill the pane, which shows the check in hand next to last. */
const PANEFUL = 10;

function checksInSight(checks: readonly Check[], inHand: Check | null): Check[] {
  const start = inHand === null ? 0 : Math.max(0, checks.indexOf(inHand) + 2 - PANEFUL);
  return checks.slice(start, start + PANEFUL);
}

/** The checks that the audit holds so far, or null for all. Those out of sight follow its first visit, a paneful at a time. */
export function useMountedChecks(desk: AuditDesk): readonly Check[] | null {
  const checks = checksOf(useDivision());
  const reached = PANEFUL * useCountUp(checks.length / PANEFUL, useIsVisited());
  return useStore(
    desk.state,
    useShallow(({ trail, inHand }) => {
      if (reached >= checks.length) return null;
      const seen = [...trail, inHand].flatMap((check) => checksInSight(checks, check));
      return checks.filter((check, at) => at < reached || seen.includes(check));
    }),
  );
}

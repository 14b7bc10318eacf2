import { setStep, type Edit } from './edits';
import type { Project } from './schema';

type Tick = Project['checklist'][number];

/** A tick that records no size was made at the present one. */
export const isForOldSize = ({ done, circumferenceMm }: Tick, presentMm: number): boolean =>
  done && (circumferenceMm ?? presentMm) !== presentMm;

/** Ticks made at another size either count for the present one, or come off. */
export const settleOldTicks =
  (areKept: boolean): Edit =>
  (project) =>
    project.checklist
      .filter((tick) => isForOldSize(tick, project.circumferenceMm))
      .reduce((edited, { stepKey }) => setStep(stepKey, areKept)(edited), project);

/** Brings back the old ticks of `before`, except where a step has been ticked since. */
export const restoreOldTicks =
  (before: Project): Edit =>
  (project) => ({
    ...project,
    checklist: project.checklist.map((tick) => {
      const old = before.checklist.find(({ stepKey }) => stepKey === tick.stepKey);
      return !tick.done && old && isForOldSize(old, before.circumferenceMm) ? old : tick;
    }),
  });

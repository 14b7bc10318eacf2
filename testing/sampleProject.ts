import { divisionOf, type DivisionCode } from '../src/utils/divisions/table';
import { toHalfMm } from '../src/utils/length/decimal';
import { lengthOf } from '../src/utils/length/share';
import { addColorway, saveNote } from '../src/utils/project/childEdits';
import { createProject, setPair, setReading, setStep } from '../src/utils/project/edits';
import type { Project } from '../src/utils/project/schema';

/** A project with its required rows Complete, a tick, a colorway and a note. */
export function sampleProject(name: string, code: DivisionCode = 'C10', circumferenceMm = 327): Project {
  const division = divisionOf(code);
  const edits = [
    ...division.rows
      .filter((row) => row.isRequired)
      .map(({ kind, index, share }) => setReading(kind, index, toHalfMm(lengthOf(share, circumferenceMm)))),
    ...division.oppositePairs.map((_, at) => setPair(at, true)),
    setStep('north', true),
    addColorway('Indigo and gold'),
    saveNote('Rewrapped once; 糸は金色。'),
  ];
  return edits.reduce(
    (project, edit) => edit(project),
    createProject({ name, division: code, circumferenceMm, toleranceMm: 2 }),
  );
}

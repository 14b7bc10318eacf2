import { rowsOf } from '../src/utils/divisions/rows';
import { divisionOf } from '../src/utils/divisions/division';
import {
  addColorway,
  createProject,
  saveNote,
  setPair,
  setReading,
  setStep,
} from '../src/utils/project/edits';
import type { Project } from '../src/utils/project/schema';
import { idealBall, measure, type Code } from './simulateBall';

/** A project with a Complete audit, a tick, a colorway and a note. */
export function sampleProject(name: string, code: Code = 'C10', circumferenceMm = 327): Project {
  const division = divisionOf(code);
  const readings = measure(idealBall(code, circumferenceMm));
  const edits = [
    ...rowsOf(division).map(({ kind, index }) =>
      setReading(kind, index, Math.round(2 * readings[kind][index]) / 2),
    ),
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

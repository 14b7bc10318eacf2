import * as fc from 'fast-check';
import { sampleProject } from '../../../testing/sampleProject';
import { checklistOf } from '../divisions/steps';
import { DIVISION_CODES, divisionOf } from '../divisions/table';
import { fileNameFor } from '../fileName';
import { checkProject } from './checkProject';
import { addColorway, chooseColorway, clearAudit, duplicateProject, setFields, setReading } from './edits';

const project = sampleProject('Kiku');

test('a copy keeps notes, colorways and ticks under new ids, and starts with no audit', () => {
  const copy = duplicateProject({ ...project, stage: 'Ready' });
  expect(copy).toMatchObject({
    name: 'Kiku copy',
    stage: 'Wrapped',
    measurements: [],
    pairs: [],
    checklist: project.checklist,
  });
  for (const list of ['notes', 'colorways']) {
    expect(copy[list]).toEqual([
      { ...project[list][0], id: expect.not.stringContaining(project[list][0].id) },
    ]);
  }
});

test('a copy’s name always fits, and never splits a character', () => {
  fc.assert(
    fc.property(
      fc.string({ unit: fc.constantFrom('a', '菊', '🌸'), minLength: 1, maxLength: 60, size: 'max' }),
      (name) => {
        const copy = duplicateProject({ ...project, name });
        expect(copy.name).toBe(`${[...name].slice(0, 55).join('')} copy`);
        expect(checkProject(copy)).toHaveProperty('project');
      },
    ),
  );
});

test('a new division clears readings, pairs and ticks; Clear audit the first two; other settings nothing', () => {
  expect(setFields({ division: 'C8' })(project)).toMatchObject({
    measurements: [],
    pairs: [],
    checklist: [],
    notes: project.notes,
  });
  expect(clearAudit(project)).toMatchObject({ measurements: [], pairs: [], checklist: project.checklist });
  expect(setFields({ division: 'C10', toleranceMm: 3 })(project)).toEqual({ ...project, toleranceMm: 3 });
});

test('a reading typed again keeps its row', () => {
  const { measurements } = setReading('pole', 0, 160)(project);
  expect(measurements).toHaveLength(44);
  expect(measurements[0]).toMatchObject({ id: project.measurements[0].id, valueMm: 160 });
});

test('one colorway at most is starred', () => {
  const two = addColorway('Second')(project);
  const starred = two.colorways.reduce((so, { id }) => chooseColorway(id)(so), two);
  expect(starred.colorways.map((colorway) => colorway.chosen)).toEqual([false, true]);
});

test('checklist keys never change, because ticks are stored by them', () => {
  const base = 'round north south obi obi-spacing audit-base wrap-lines tack-poles';
  const own = {
    C8: 'wrap-obi audit-centers pin-middles wrap-poles wrap-diagonals close-crossings',
    C10: 'move-upper move-lower remove-obi audit-centers wrap-U1 wrap-U3 wrap-U5 wrap-U7 count-spokes close-crossings',
  };
  for (const code of DIVISION_CODES) {
    const keys = checklistOf(divisionOf(code), 327).map((step) => step.key);
    expect(keys.join(' ')).toBe(
      `${base} ${own[code] ?? 'wrap-obi measure-again tack-crossings remove-pins'}`,
    );
  }
});

test('steps carry this ball’s millimetres', () => {
  const text = (code, key) => checklistOf(divisionOf(code), 400).find((step) => step.key === key).text;
  expect(text('S4', 'obi-spacing')).toContain(
    'Set E3 opposite it first, at 200 mm, then E2 at 100, E4 at 300 mm',
  );
  expect(text('C8', 'pin-middles')).toContain('50 mm');
  expect(text('C10', 'move-upper')).toContain('70.5 mm from N');
});

test('a name stays text in a file name', () => {
  expect(fileNameFor('../菊 "A"/b:\0\u202Eexe', 'pdf')).toBe('temari-菊-A-b-exe.pdf');
  expect(fileNameFor('🌸', 'pdf')).toBe('temari.pdf');
});

import * as fc from 'fast-check';
import { sampleProject } from '../../../testing/sampleProject';
import { fileNameFor } from '../fileName';
import { checkProject } from './checkProject';
import { addColorway, chooseColorway, deleteChild, restoreChild, saveNote } from './childEdits';
import { copyName } from './copyName';
import { clearAudit, duplicateProject, restoreAudit, setFields, setReading, setStep } from './edits';
import { STAGES } from './enums';

const project = sampleProject('Kiku');
const after = (...edits) => edits.reduce((so, edit) => edit(so), project);
const valuesOf = ({ measurements }) => measurements.map(({ valueMm }) => valueMm);

test('a copy keeps notes, colorways and ticks under new ids, and starts with no audit', () => {
  const copy = duplicateProject({ ...project, stage: 'Ready' }, ' copy');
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

test('a copy’s name always fits, never splits a character, and is numbered when taken', () => {
  fc.assert(
    fc.property(
      fc.string({ unit: fc.constantFrom('a', '菊', '🌸'), minLength: 1, maxLength: 60, size: 'max' }),
      (name) => {
        const first = copyName(name, ' copy');
        expect(first).toBe(`${[...name].slice(0, 55).join('')} copy`);
        expect(copyName(name, ' copy', [first])).toBe(`${[...name].slice(0, 53).join('')} copy 2`);
        expect(checkProject({ ...project, name: first })).toHaveProperty('project');
      },
    ),
  );
});

test('a new division clears readings, pairs and ticks; Clear audit the first two; other settings nothing', () => {
  const changed = after(setFields({ mapWrap: 9 }), setFields({ division: 'C8' }));
  expect(changed).toMatchObject({ measurements: [], pairs: [], checklist: [], notes: project.notes });
  expect(changed).not.toHaveProperty('mapWrap');
  expect(clearAudit(project)).toMatchObject({ measurements: [], pairs: [], checklist: project.checklist });
  expect(setFields({ division: 'C10', toleranceMm: 3 })(project)).toEqual({ ...project, toleranceMm: 3 });
});

test('a new division takes the stage back to Measured at most', () => {
  expect(STAGES.map((stage) => after(setFields({ stage }), setFields({ division: 'S8' })).stage)).toEqual([
    'Wrapped',
    'Measured',
    'Measured',
    'Measured',
    'Measured',
  ]);
});

test('a tick remembers the size that it was made at, also one stored without it', () => {
  const old = { ...project, checklist: [{ stepKey: 'north', done: true }] };
  const { checklist } = setStep('south', true)(setFields({ circumferenceMm: 400 })(old));
  expect(checklist.map((tick) => tick.circumferenceMm)).toEqual([327, 400]);
});

test('a reading typed again keeps its row', () => {
  const { measurements } = setReading('pole', 0, 160)(project);
  expect(measurements).toHaveLength(44);
  expect(measurements[0]).toMatchObject({ id: project.measurements[0].id, valueMm: 160 });
});

test('undoing Clear audit keeps what was entered since, and leaves another division alone', () => {
  expect(after(clearAudit, restoreAudit(project))).toEqual(project);
  expect(valuesOf(after(clearAudit, setReading('pole', 0, 160), restoreAudit(project)))).toEqual([
    160,
    ...valuesOf(project).slice(1),
  ]);
  expect(after(setFields({ division: 'S4' }), restoreAudit(project)).measurements).toEqual([]);
});

test('one colorway at most is starred, also when a starred one is brought back', () => {
  const two = after(addColorway('Second'), chooseColorway(project.colorways[0].id));
  const [first, second] = two.colorways;
  const deleted = deleteChild('colorways', first.id)(two);
  const undo = restoreChild('colorways', first.id, two);
  expect(undo(undo(deleted))).toEqual(two);
  expect(undo(chooseColorway(second.id)(deleted)).colorways.map(({ chosen }) => chosen)).toEqual([
    false,
    true,
  ]);
});

test('two windows that rewrite one note both keep their text, and a deleted note comes back', () => {
  const [opened] = project.notes;
  const texts = (...edits) => after(...edits).notes.map(({ text }) => text);
  expect(texts(saveNote('Mine', opened))).toEqual(['Mine']);
  expect(texts(saveNote('Theirs', opened), saveNote('Mine', opened))).toEqual(['Theirs', 'Mine']);
  expect(texts(saveNote('Theirs', opened), saveNote(opened.text, opened))).toEqual(['Theirs']);
  expect(texts(deleteChild('notes', opened.id), saveNote('Mine', opened))).toEqual(['Mine']);
});

test('a name stays text in a file name', () => {
  expect(fileNameFor('../菊 "A"/b:\0\u202Eexe', 'pdf')).toBe('temari-菊-A-b-exe.pdf');
  expect(fileNameFor('🌸', 'pdf')).toBe('temari.pdf');
});

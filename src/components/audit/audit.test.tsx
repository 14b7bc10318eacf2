import { fireEvent, screen, within } from '@testing-library/react-native';
import { createMemoryStore } from '../../../testing/memoryStore';
import { enterReading, openTab, press, renderApp, settle, tap } from '../../../testing/renderApp';
import { sampleProject } from '../../../testing/sampleProject';
import { idealBall, measure, movePin, tangent } from '../../../testing/simulateBall';
import { range } from '../../utils/collections';
import { divisionOf } from '../../utils/divisions/table';
import { toHalfMm } from '../../utils/length/decimal';
import { clearAudit, setReading } from '../../utils/project/edits';
import { auditOf } from '../../utils/project/projectAudit';

jest.useFakeTimers();

const shown = (testId) => screen.getByTestId(testId);
const keys = () => screen.getAllByTestId('tape-key');
const findings = () => screen.getAllByTestId('audit-findings')[0];

async function tapKey(value, event) {
  fireEvent.press(
    keys().find((key) => within(key).queryByText(value)),
    event,
  );
  await settle();
}

/** A project that holds what the tape reads on this ball, with every pair ticked. */
function projectOf(ball, circumferenceMm = ball.circumferenceMm) {
  const readings = measure(ball);
  return divisionOf(ball.code).rows.reduce(
    (project, { kind, index }) => setReading(kind, index, toHalfMm(readings[kind][index]))(project),
    sampleProject('Kiku', ball.code, circumferenceMm),
  );
}

const ideal = idealBall('C10', 327);
const slipped = projectOf(movePin(ideal, 'U3', tangent(ideal.pins.U3, ideal.pins.N, -5)));
const U3_ROWS = ['N–U3', 'U1–U3', 'U3–U5', 'L2–U3', 'U3–L4'];

async function open(project, overrides) {
  const { stored } = await renderApp(project ? [project] : [], overrides);
  await openTab('Kiku', 'audit');
  return async () => (await stored())[0];
}

test('one tap saves a reading and takes the next empty row; Skip and Back step over and back', async () => {
  const project = await open(setReading('girth', 1, 400)(clearAudit(sampleProject('Kiku', 'S4', 400))));
  expect(shown('tape-row')).toHaveTextContent(/Round the obi/);
  expect(keys().map((key) => key.props.accessibilityState.selected)).not.toContain(true);
  await tapKey('404.5');
  expect(shown('audit-row-girth-0')).toHaveTextContent(/\+4\.5Outlier/);
  expect(shown('tape-row')).toHaveTextContent(/Round the poles over E2/);
  await tap('tape-skip');
  await tapKey('199.5');
  await tap('tape-back');
  expect(shown('tape-row')).toHaveTextContent(/N–S over E1/);
  await tapKey('200');
  expect(auditOf(await project()).readings).toMatchObject({ girth: [404.5, 400], pole: [200] });
});

test('a double tap on a key fills one row, and a failed write keeps the row in hand', async () => {
  const store = createMemoryStore();
  const project = await open(clearAudit(sampleProject('Kiku', 'S4', 400)), { store });
  for (const timeStamp of [1000, 1200])
    await tapKey('400', { timeStamp, nativeEvent: { pageX: 90, pageY: 500 } });
  jest.spyOn(store, 'set').mockRejectedValueOnce(new Error('Locked'));
  await tapKey('401');
  expect(screen.getByText(/^Not saved/)).toBeVisible();
  expect(shown('tape-row')).toHaveTextContent(/Round the poles over E1/);
  expect((await project()).measurements).toHaveLength(1);
});

test('“I moved it” empties the pin’s rows and pair, and leads through only those, also after a restart', async () => {
  const store = createMemoryStore();
  await open(setReading('girth', 0, null)(slipped), { store });
  expect(findings()).toHaveTextContent(/Move U3/);
  await tap('finding-moved');
  screen.unmount();
  const project = await open(null, { store });
  for (const [at, name] of U3_ROWS.entries()) {
    expect(shown('tape-row')).toHaveTextContent(new RegExp(name));
    expect(findings()).toHaveTextContent(new RegExp(`${6 - at} checks to repeat`));
    await tapKey('57.5');
  }
  expect(shown('tape-pair')).toHaveTextContent(/U3–L8/);
  await tap('tape-pair');
  expect(auditOf(await project()).status).toBe('Complete');
  expect(screen.queryByTestId('tape-key', { includeHiddenElements: true })).toBeNull();
});

test('Undo brings back what “I moved it” and Clear audit emptied', async () => {
  const project = await open(slipped);
  await tap('finding-moved');
  await press('Undo');
  expect((await project()).measurements).toEqual(slipped.measurements);
  await press('Clear audit');
  await tap('dialog-confirm');
  await press('Undo');
  expect(await project()).toMatchObject({ measurements: slipped.measurements, pairs: slipped.pairs });
});

test('retyping one of the pin’s rows asks whether it moved, and gives no advice meanwhile', async () => {
  await open(slipped);
  await enterReading('edge-1', '57.5');
  expect(findings()).toHaveTextContent(/Did you move U3\?/);
  expect(findings()).not.toHaveTextContent(/Move \w/);
  await tap('finding-moved');
  expect(shown('audit-input-edge-1')).toHaveDisplayValue('57.5');
  expect(findings()).toHaveTextContent(/5 checks to repeat/);
});

test('“No” to that question brings the advice back', async () => {
  await open(slipped);
  await enterReading('edge-1', '62');
  await press('No, I only measured again');
  expect(findings()).toHaveTextContent(/Move U3/);
});

test('the size that the readings fit is adopted by one tap, and can be undone', async () => {
  const project = await open(projectOf(idealBall('S4', 412), 400));
  await press('Use 412 mm');
  await tap('dialog-cancel');
  expect(shown('audit-status')).toHaveTextContent('Complete');
  await press('Undo');
  expect((await project()).circumferenceMm).toBe(400);
});

test('without heights a Complete Simple ball says that its obi is unchecked', async () => {
  await open(sampleProject('Kiku', 'S8', 230));
  expect(shown('audit-status')).toHaveTextContent('Complete');
  expect(findings()).toHaveTextContent(/height.*unchecked/);
  expect(findings()).not.toHaveTextContent(/nothing to correct/i);
});

test('when every row passes but a pin is beyond the tolerance, the stage prompt leads with that', async () => {
  const drifted = range(9).reduce(
    (project, index) => setReading('segment', index, index < 5 ? 42 : 38)(project),
    setReading('segment', 9, null)(projectOf(idealBall('S10', 400))),
  );
  await open(drifted);
  await tapKey('38');
  expect(screen.getAllByRole('heading').at(-1)).toHaveTextContent(/E\d+ .*mm/);
  expect(screen.getByText(/Set the stage to Audited anyway/)).toBeVisible();
});

test('a C10’s base segments say where they can be read without obi pins', async () => {
  await open(sampleProject('Kiku'));
  expect(screen.getByText(/between the lines.*halfway from N to S/)).toBeVisible();
});

import { screen } from '@testing-library/react-native';
import { openTab, press, renderApp, tap } from '../../../testing/renderApp';
import { sampleProject } from '../../../testing/sampleProject';
import { setFields, setStep } from '../../utils/project/edits';

jest.useFakeTimers();

const inHand = () => screen.getByTestId('checklist-globe').props['aria-label'];
const count = () => screen.getByTestId('checklist-count');
const notice = () => screen.queryByTestId('checklist-old-size');

function ticked(keys, code = 'S8') {
  const project = { ...sampleProject('Kiku', code, 400), checklist: [] };
  return keys.reduce((so, key) => setStep(key, true)(so), project);
}

test('the globe follows the first unticked step, shows any other unticked, and goes on from the last tick', async () => {
  const { device, stored } = await renderApp([ticked(['supplies'])]);
  await openTab('Kiku', 'checklist');
  expect([inHand(), device.awakeCount]).toEqual([expect.stringContaining('step 2:'), 1]);
  await press('Show step 10 on the ball');
  expect(inHand()).toContain('step 10: Wrap 4 times through the poles');
  expect((await stored())[0].checklist).toHaveLength(1);
  await tap('checklist-step-north');
  expect(inHand()).toContain('step 5: Pin the south pole');
  await tap('checklist-step-supplies');
  expect(inHand()).toContain('step 1:');
  expect(count()).toHaveTextContent('1 of 15 steps done');
});

test('it opens after the last tick, although steps before that were left out', async () => {
  await renderApp([ticked(['round', 'north'])]);
  await openTab('Kiku', 'checklist');
  expect(inHand()).toContain('step 5: Pin the south pole');
});

test('ticks stored before steps were added still count, and one for no step does not', async () => {
  const checklist = ['round', 'wrap-poles', 'wrap-diagonals', 'unheard-of'].map((stepKey) => ({
    stepKey,
    done: true,
  }));
  await renderApp([{ ...ticked([], 'C8'), checklist }]);
  await openTab('Kiku', 'checklist');
  expect(count()).toHaveTextContent('3 of 19 steps done');
  expect(screen.getByTestId('checklist-step-wrap-diagonals')).toBeChecked();
  expect(notice()).toBeNull();
});

test('after C changes, ticks at the old size are named, and can be unticked, brought back or kept', async () => {
  const resized = setFields({ circumferenceMm: 410 })(ticked(['north', 'south']));
  const { stored } = await renderApp([setStep('round', true)(resized)]);
  await openTab('Kiku', 'checklist');
  expect(notice()).toHaveTextContent(/2 ticked steps used the old lengths.*now 410 mm/);
  expect(screen.getByTestId('checklist-step-south')).toHaveTextContent(
    /Ticked when the ball was 400 mm round/,
  );
  await press('Untick');
  expect(count()).toHaveTextContent('1 of 15 steps done');
  expect(notice()).toBeNull();
  await press('Undo');
  expect(notice()).toHaveTextContent(/2 ticked steps/);
  await press('Keep ticks');
  expect(notice()).toBeNull();
  expect((await stored())[0].checklist).toMatchObject(Array(3).fill({ done: true, circumferenceMm: 410 }));
});

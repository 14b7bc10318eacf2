import { screen } from '@testing-library/react-native';
import { createMemoryStore } from '../../testing/memoryStore';
import { enterReading, openTab, press, renderApp, tap, type } from '../../testing/renderApp';
import { sampleProject } from '../../testing/sampleProject';
import { setReading } from '../utils/project/edits';

jest.useFakeTimers();

const shown = (testId) => screen.getByTestId(testId);
const kiku = setReading('edge', 1, 60.3)(sampleProject('Kiku', 'C10', 330));

async function switchTo(unit) {
  await tap('menu-open');
  await tap('settings-open');
  await tap(`unit-${unit}`);
  await press('Back');
}

test.each([
  ['cm', '5.8 cm', '6.03', '+0.22'],
  ['in', '2 9/32 in', '2 3/8', '+3/32'],
])(
  'in %s the verdicts are the same, and neither the switch nor a Save changes what is stored',
  async (unit, edge, reading, deviation) => {
    const { stored } = await renderApp([kiku]);
    await switchTo(unit);
    await openTab('Kiku', 'measurements');
    expect(shown('bench-edge')).toHaveTextContent(edge);
    await tap('tab-audit');
    expect(shown('audit-input-edge-1')).toHaveDisplayValue(reading);
    expect(shown('audit-row-edge-1')).toHaveTextContent(`${deviation}Outlier`, { exact: false });
    await enterReading('edge-1', reading);
    await tap('project-edit');
    await tap('project-save');
    expect(await stored()).toEqual([kiku]);
  },
);

test('the unit is kept for the next launch, and inches can be entered with no slash', async () => {
  const store = createMemoryStore();
  await renderApp([], { store });
  await switchTo('in');
  screen.unmount();
  const { stored } = await renderApp([], { store });
  await tap('project-new');
  await type('field-name', 'Kiku');
  await type('field-circumference', '9');
  await press('7/16');
  await press('+1/32');
  expect(shown('field-circumference')).toHaveDisplayValue('9 15/32');
  await tap('project-save');
  expect((await stored())[0].circumferenceMm).toBe(240.5);
});

test('a circumference of 32 is offered as centimetres and as inches, and the form says how big the ball is', async () => {
  const { stored } = await renderApp();
  await tap('project-new');
  await type('field-name', 'Kiku');
  await type('field-circumference', '13.5 cm');
  expect(screen.getByText(/about 4.3 cm across/)).toBeVisible();
  await type('field-circumference', '32');
  await tap('project-save');
  expect(screen.getByRole('button', { name: '32 in' })).toBeVisible();
  await press('32 cm');
  await tap('project-save');
  expect((await stored())[0].circumferenceMm).toBe(320);
});

test('a reading in the wrong unit or without its point is mended by one tap', async () => {
  await renderApp([kiku]);
  await openTab('Kiku', 'audit');
  await enterReading('edge-2', '585');
  await press('Did you mean 58.5?');
  await enterReading('pole-0', '1655');
  await press('Did you mean 165.5?');
  await enterReading('edge-3', '5.8');
  await press('Did you mean 5.8 cm?');
  await enterReading('edge-4', '5.9');
  await press('Switch to cm');
  const boxes = ['pole-0', 'edge-2', 'edge-3', 'edge-4'].map(
    (row) => shown(`audit-input-${row}`).props.value,
  );
  expect(boxes).toEqual(['16.55', '5.85', '5.8', '5.9']);
  expect(screen.queryByText(/Did you mean|not saved/)).toBeNull();
});

import { screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';
import { createProject, enterReading, openTab, renderApp, tap } from '../../testing/renderApp';
import { sampleProject } from '../../testing/sampleProject';

jest.useFakeTimers();

const shown = (testId) => screen.getByTestId(testId);

test('checks 1 to 3: an empty app, an S8 and a C10', async () => {
  await renderApp();
  expect(screen.getByText('No projects yet')).toBeVisible();
  await createProject('S8', '400');
  await tap('tab-measurements');
  expect(['pole', 'obi', 'segment'].map((name) => shown(`bench-${name}`).props.children)).toEqual([
    '200 mm',
    '100 mm',
    '50 mm',
  ]);
  await tap('project-edit');
  await tap('division-C10');
  await tap('project-save');
  await tap('dialog-confirm');
  expect(shown('bench-edge')).toHaveTextContent('70.5 mm');
  expect(shown('bench-traditional')).toHaveTextContent(/^66.5 mm.*traditional reference.*3.8 mm short/);
});

test.each([
  ['S12', '280', '23.5 mm', 12],
  ['S16', '200', '12.5 mm', 16],
])(
  'an %s of %s mm has segments of %s, in Measurements and in the audit',
  async (code, size, segment, count) => {
    await renderApp();
    await createProject(code, size);
    await tap('tab-measurements');
    expect(shown('bench-segment')).toHaveTextContent(segment);
    await tap('tab-audit');
    expect(screen.getAllByTestId(/^audit-row-(segment|height)/)).toHaveLength(2 * count);
  },
);

test('checks 4 and 5: a C8 from Incomplete to Complete', async () => {
  const { device, stored } = await renderApp();
  await createProject('C8', '400');
  await tap('tab-audit');
  const count = (prefix) => screen.getAllByTestId(new RegExp(`^audit-${prefix}`)).length;
  expect(['row-pole', 'row-segment', 'row-edge', 'pair'].map(count)).toEqual([4, 4, 12, 3]);
  for (const { props } of screen.getAllByTestId(/^audit-input-(pole|segment|edge)/)) {
    await enterReading(
      props.testID.replace('audit-input-', ''),
      props.testID.includes('pole') ? '200' : '100',
    );
  }
  await tap('audit-pair-0');
  await tap('audit-pair-1');
  expect(shown('audit-status')).toHaveTextContent('Incomplete');
  await tap('audit-pair-2');
  await tap('dialog-confirm');
  expect(shown('audit-status')).toHaveTextContent('Complete');
  expect([device.ticks, (await stored())[0].stage]).toEqual([['complete'], 'Audited']);
  if (Platform.OS === 'ios')
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Audit Complete');
});

test('check 6: an edge 3 mm over fails at tolerance 2 and passes at 3', async () => {
  const { device } = await renderApp([sampleProject('Kiku', 'C10', 400)]);
  await openTab('Kiku', 'audit');
  expect(screen.queryByTestId('dialog-confirm')).toBeNull();
  await enterReading('edge-0', '73.5');
  expect(shown('audit-row-edge-0')).toHaveTextContent(/\+3\.0Outlier/);
  expect(shown('audit-status')).toHaveTextContent('Failing');
  await tap('project-edit');
  await tap('tolerance-3');
  await tap('project-save');
  await tap('dialog-cancel');
  expect(shown('audit-status')).toHaveTextContent('Complete');
  expect(device.ticks).toEqual(['outlier', 'complete']);
});

import { fireEvent, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { Circle, Path } from 'react-native-svg';
import { openTab, press, renderApp, settle, tap } from '../../../testing/renderApp';
import { sampleProject } from '../../../testing/sampleProject';

jest.useFakeTimers();

const shown = (testId) => screen.getByTestId(testId);

test('the globe turns under a drag, the screen stays awake, and the switch is kept with the project', async () => {
  const { device, stored } = await renderApp([sampleProject('Kiku')]);
  await openTab('Kiku', 'map');
  expect(device.awakeCount).toBe(1);
  fireEvent(shown('globe'), 'layout', { nativeEvent: { layout: { width: 600, height: 600 } } });
  await settle();
  const paths = () =>
    shown('globe')
      .findAllByType(Path)
      .map((path) => path.props.d);
  const before = paths();
  fireGestureHandler(
    getByGestureTestId('globe-pan'),
    [300, 300, 340, 380].map((x) => ({ x, y: 300, numberOfPointers: 1 })),
  );
  await settle(50);
  expect(paths()).not.toEqual(before);
  expect(paths().every((path) => path.startsWith('M'))).toBe(true);
  await tap('map-base');
  expect(shown('map-legend')).toHaveTextContent(/obi is temporary/);
  expect((await stored())[0].mapMode).toBe('base');
});

test('an obi pin that a C10 no longer has is no longer selected, and a center stays so', async () => {
  await renderApp([{ ...sampleProject('Kiku'), mapMode: 'base' }]);
  await openTab('Kiku', 'map');
  await press('E2, opposite E7');
  expect(shown('center-details')).toHaveTextContent(/E2 \(teal\).*Turn to E7/);
  await tap('map-final');
  expect(screen.queryByTestId('center-details')).toBeNull();
  await press('U3, opposite L8');
  await press('Next wrap');
  expect(shown('center-details')).toHaveTextContent(/^U3 \(orange\)/);
});

test('a stored wrap that the division lacks is ignored, and a C8’s middle names the ends of its edge', async () => {
  await renderApp([{ ...sampleProject('Kiku', 'C8', 400), mapWrap: 6 }]);
  await openTab('Kiku', 'map');
  expect(shown('map-final')).toBeChecked();
  await press('M5, opposite M7');
  expect(shown('center-details')).toHaveTextContent(/Opposite: M7, 200 mm away50 mm to E1, E2$/);
});

test('the Map offers a colorway once one is chosen, draws the obi in its own thread, and keeps the choice', async () => {
  const { stored } = await renderApp([sampleProject('Kiku', 'C8', 400)]);
  await openTab('Kiku', 'map');
  fireEvent(shown('globe'), 'layout', { nativeEvent: { layout: { width: 600, height: 600 } } });
  expect(screen.queryByTestId('map-colorway')).toBeNull();
  await tap('tab-palette');
  await press('Choose');
  await tap('tab-map');
  const inks = () =>
    [Circle, Path].flatMap((type) =>
      shown('globe')
        .findAllByType(type)
        .flatMap(({ props }) => [props.fill, props.stroke]),
    );
  expect(inks()).not.toContain('#C9A227');
  await tap('map-colorway');
  expect(inks()).toEqual(expect.arrayContaining(['#27406B', '#C9A227', '#B23A22']));
  expect((await stored())[0].mapColorway).toBe(true);
  await tap('map-colorway');
  expect(inks()).not.toContain('#C9A227');
});

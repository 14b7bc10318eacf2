import { parseLength } from './parseLength';
import { tapeStepOf } from './units';

test('readings from an inch tape are known by their marks', () => {
  const inInches = ['2 25/32', '2 3/4', '7 7/8'].map((text) => parseLength(text, 'in').valueMm);
  expect(
    [inInches, [...inInches, 70.5], [70.5, 127, 200], [70.3], []].map((lengths) => tapeStepOf(lengths)),
  ).toEqual([25.4 / 32, 25.4 / 32, 0.5, 0.5, 0.5].map((step) => expect.closeTo(step, 9)));
});

import { acceptsTap } from './doubleTap';

let clock = 0;
/** Whether each of these taps, as [control, ms after the last, x, scroll], acts. */
function acting(taps, isOneShot = false) {
  clock += 10000;
  return taps.map(([control, after, x = 100, scroll]) =>
    acceptsTap({ control, x, y: 100, time: (clock += after), scroll }, isOneShot),
  );
}

test('a control that has come under the finger does not take the second tap, but takes a later one', () => {
  expect(
    acting([
      ['delete', 0],
      ['confirm', 250, 110],
      ['confirm', 600],
    ]),
  ).toEqual([true, false, true]);
});

test('a quick tap elsewhere acts, and so does a second on the same control unless it is one-shot', () => {
  expect(
    acting([
      ['step 1', 0],
      ['step 2', 100, 148],
      ['step 2', 100, 148],
    ]),
  ).toEqual([true, true, true]);
  expect(
    acting(
      [
        ['duplicate', 0],
        ['duplicate', 100],
      ],
      true,
    ),
  ).toEqual([true, false]);
});

test('a control that the maker scrolled under the finger takes the tap, and one that the app scrolled there does not', () => {
  const shift = {};
  const first = ['step 1', 0, 100, { offset: 0, shift }];
  expect(acting([first, ['step 2', 200, 100, { offset: 60, shift }]])).toEqual([true, true]);
  expect(acting([first, ['step 2', 200, 100, { offset: 60, shift: {} }]])).toEqual([true, false]);
});

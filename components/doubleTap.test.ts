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
  const pane = {};
  const first = ['step 1', 0, 100, { pane, byHand: 0 }];
  expect(acting([first, ['step 2', 200, 100, { pane, byHand: 60 }]])).toEqual([true, true]);
  expect(acting([first, ['step 2', 200, 100, { pane, byHand: 0.5 }]])).toEqual([true, false]);
  expect(acting([first, ['dialog', 200, 100, { pane: {}, byHand: 60 }]])).toEqual([true, false]);
});

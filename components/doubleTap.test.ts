import { acceptsTap } from './doubleTap';

let clock = 0;
/** Whether each of these taps, as [control, ms after the last, x], acts. */
function acting(taps, isOneShot = false) {
  clock += 10000;
  return taps.map(([control, after, x = 100]) =>
    acceptsTap({ control, x, y: 100, time: (clock += after) }, isOneShot),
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

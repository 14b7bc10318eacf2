import { english } from '../../../testing/words';
import { DIVISION_CODES, divisionOf } from '../divisions/table';
import { describeStep, pinNotes } from './steps';

function said(code, key, circumferenceMm = 400) {
  const division = divisionOf(code);
  const step = division.steps.find((each) => each.key === key);
  const { title, text } = describeStep(step, division, circumferenceMm, english);
  const notes = pinNotes(step, division, circumferenceMm, english).map((note) => note.text);
  return [title, text, ...notes].join(' | ');
}

test.each([
  ['S4', 'obi-spacing', 400, /E3 first.*100 mm apart.*E2 at 100 mm \| E3 at 200 mm \| E4 at 300 mm$/],
  ['S12', 'obi-spacing', 280, /E7 first.*23.5 mm apart.*E3 at 46.5 mm.*E12 at 256.5 mm$/],
  ['S16', 'measure-again', 200, /12.5 mm/],
  ['S8', 'north', 400, /white pin/],
  ['S8', 'south', 400, /black pin 200 mm from N, at the strip’s C\/2 mark/],
  ['S8', 'obi', 400, /gauge.*8 pins 100 mm from N.*yellow one, E1.*counter-clockwise, seen from N.*7 blue$/],
  ['C10', 'obi', 400, /E1 yellow \| E2 teal \| E3 orange/],
  ['S8', 'supplies', 400, /2.00 m of marking thread, and 10 pins.*1 white \| 1 black \| 1 yellow \| 7 blue$/],
  ['C8', 'supplies', 400, /3.60 m of marking thread, and 18 pins.*12 grey$/],
  ['C8', 'pin-middles', 400, /12 grey pins, M1 to M12, each 50 mm/],
  // arccos(1/√3) is 54.74°, and a C10's 37.38°.
  ['C8', 'close-crossings', 400, /8 six-way.*61 mm/],
  ['C10', 'close-crossings', 400, /20 six-way.*41.5 mm/],
  ['C10', 'move-upper', 400, /70.5 mm from N.*E1 → U1, yellow \| E3 → U3, orange/],
  ['C10', 'wrap-U3', 400, /^Add 3 wraps through U3 and L8/],
  ['C10', 'wrap-U7', 400, /^Add 1 wrap through U7 and L2/],
])('%s, step %s, at %d mm', (code, key, circumferenceMm, expected) => {
  expect(said(code, key, circumferenceMm)).toMatch(expected);
});

test.each(DIVISION_CODES)(
  'a %s’s steps leave no blank, and explain “obi” and “tack” at first use',
  (code) => {
    const texts = divisionOf(code).steps.map(({ key }) => said(code, key));
    expect(texts.join()).not.toMatch(/\{\{|undefined|NaN|steps\./);
    expect(texts.find((text) => /obi/i.test(text))).toContain('obi (the equator)');
    expect(texts.find((text) => /tack/i.test(text))).toContain('To tack is');
  },
);

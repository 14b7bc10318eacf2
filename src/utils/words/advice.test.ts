import { adviceShown } from '../../../testing/adviceShown';
import { idealBall, measure, movePin, tangent } from '../../../testing/simulateBall';
import { englishIn } from '../../../testing/words';

const times = (count, value) => Array(count).fill(value);
const shown = (division, circumferenceMm, rows) =>
  adviceShown({ division, circumferenceMm, toleranceMm: 2, ...rows });
const nudged = (ball, pin, toward, sizeMm) =>
  movePin(ball, pin, tangent(ball.pins[pin], ball.pins[toward], sizeMm));
const UNCHECKED = 'The obi’s height is unchecked until the heights are measured.';

describe('the obi of a Simple ball', () => {
  const ideal = idealBall('S8', 230);
  const allHigh = times(8).reduce((ball, _, at) => nudged(ball, `E${at + 1}`, 'N', 6), ideal);
  const oneHigh = nudged(ideal, 'E3', 'N', 8);

  test.each([
    ['all of it', allHigh],
    ['E3', oneHigh],
    ['none of it', ideal],
  ])('is called unchecked while heights are missing, with %s too high', (_, ball) => {
    for (const height of [[], measure(ideal).height.slice(0, 2)]) {
      const { summary } = adviceShown({ ...measure(ball), girth: [], height });
      expect(summary).toContain(UNCHECKED);
      expect(summary).not.toMatch(/nothing to correct|within/i);
    }
  });

  test('is moved as a whole when it is 6 mm high', () => {
    const { cards } = adviceShown(measure(allHigh));
    expect(cards).toEqual([expect.stringMatching(/^The obi is about 6 mm too near N\./)]);
    expect(cards[0]).toContain(
      'Move each of E1, E2, E3, E4, E5, E6, E7, E8 along its line until it is 57.5 mm from N.',
    );
  });

  test('has E3 alone moved when that is 8 mm high', () => {
    expect(adviceShown(measure(oneHigh)).cards).toEqual([
      expect.stringMatching(
        /^Move E3 about 8 mm, toward S\.\nMove E3 along its line until it is 57.5 mm from N\./,
      ),
    ]);
  });

  test('is suspected as soon as the heights are read, and moved once the segments are', () => {
    expect(adviceShown({ ...measure(allHigh), segment: [] }).cards).toEqual([
      'It is too early to change anything here. Measure the segments first.\nIt may be that the obi is too high or too low.',
    ]);
  });
});

describe('the summary', () => {
  test.each(['S4', 'S16', 'C8', 'C10'])('says how good a sound %s is', (code) => {
    expect(adviceShown(measure(idealBall(code, 327)))).toMatchObject({
      summary: 'Every pin is within about 1 mm of its place. Nothing to correct.',
      tone: 'pass',
    });
  });

  test('leads with a pin that is beyond the tolerance though every row passes', () => {
    const { summary, tone, cards } = shown('S10', 400, {
      pole: times(4, 200),
      segment: [...times(5, 42), ...times(5, 38)],
    });
    expect(summary).toMatch(
      /^Every row that is read passes, but E6 is about [5-7](\.5)? mm from its place\./,
    );
    expect(tone).toBe('caution');
    expect(cards).toEqual([expect.stringMatching(/^The errors add up along the obi/)]);
  });

  test('words a smaller touch-up of a Complete audit as optional', () => {
    const { summary, cards } = adviceShown({
      ...measure(nudged(idealBall('C10', 327), 'U3', 'N', 2.8)),
      toleranceMm: 3,
    });
    expect(summary).toBe('Every pin is within about 3 mm of its place. A touch-up is optional.');
    expect(cards).toEqual([expect.stringMatching(/^Optional: move U3 about (2.5|3) mm/)]);
  });
});

describe('a move', () => {
  const c10 = idealBall('C10', 327);
  const sideways = measure(nudged(c10, 'U3', 'U5', 5));

  test('is given as tape lengths, in the maker’s unit', () => {
    expect(adviceShown(sideways).cards).toEqual([
      expect.stringMatching(/^Move U3 about 5 mm, .*\nMove U3 until it is 57.5 mm from both N and U[15]\./),
    ]);
    expect(adviceShown(sideways, englishIn('in')).cards[0]).toMatch(/until it is 2.9\/32.*from both N/);
  });

  test('names obi pins, and no center, in a C10’s base audit', () => {
    expect(shown('C10', 400, { pole: [195, 200, 205, 200], segment: times(10, 40) }).cards).toEqual([
      expect.stringMatching(/^The poles are not opposite\. Move S about 5 mm, toward E6\./),
    ]);
  });

  test('of S comes first, and says that the pins set from it have followed', () => {
    const tilted = {
      pole: [194, 200, 206, 200],
      height: [97, 98, 100, 102, 103, 102, 100, 98],
      segment: times(8, 50),
    };
    expect(shown('S8', 400, tilted).cards).toEqual([
      expect.stringMatching(
        /^The poles are not opposite.*measured from S have followed it, so move these in order: S \(black\), E/s,
      ),
    ]);
  });

  test('puts right an obi that stayed tilted when S was moved', () => {
    const tilted = {
      pole: times(4, 200),
      height: [97, 100, 103, 100],
      segment: times(4, 100),
      girth: times(3, 400),
    };
    expect(
      shown('S4', 400, tilted)
        .findings.map(({ pin }) => pin)
        .sort(),
    ).toEqual(['E1', 'E3']);
  });
});

describe('readings that are easy to take for something else', () => {
  test.each([
    [
      'long routes and true segments are a long ball',
      ['S4', 400, { pole: times(4, 203), segment: times(4, 100) }],
      /^The ball is not round.* 6 mm\.\n.*shortest is “Round the obi”\. Measure the girths to be sure/,
    ],
    [
      'routes that alternate are an oval ball',
      ['S8', 277, { pole: [141, 136, 141, 136], segment: times(8, 34.5) }],
      /^The ball is not round.* 10 mm\.\nThe longest is “Round the poles over E1” and the shortest is “Round the poles over E3”/,
    ],
    [
      'slightly short segments need girths and heights',
      ['S8', 277, { pole: times(4, 138.5), segment: times(8, 33.5) }],
      /Measure the girths and the heights first\.\n.*the ball is not round.*the obi is too high or too low/,
    ],
    [
      'segments of 90 for 100 are chords',
      ['S4', 400, { pole: times(4, 200), segment: times(4, 90) }],
      /read straight across, not along the ball\.\n.*again: the segments\./,
    ],
    [
      'a route of 20 for 200 is mistyped',
      ['C10', 400, { pole: [201, 20] }],
      /^Measure the route N–S over mid E3–E4 again\.\nIt reads 20 mm where 200 mm is expected.*decimal point/,
    ],
    [
      'two routes move nothing',
      ['C10', 400, { pole: [201.5, 192] }],
      /^It is too early to change anything here\. Measure N–S over E6 and N–S over mid E8–E9 first\./,
    ],
    [
      'three girths and two routes do not disagree, since S may be off',
      ['C10', 400, { girth: [401, 399, 400.5], pole: [197, 200] }],
      /^It is too early to change anything here\..*\nIt may be that .*S is out of place\./,
    ],
    [
      'one long segment waits for its neighbours',
      ['S8', 400, { pole: times(4, 200), segment: [54] }],
      /^It is too early to change anything here\. Measure E8–E1 and E2–E3 first\./,
    ],
    [
      'true girths and long routes disagree, and are not the tape’s zero',
      ['C10', 400, { girth: times(3, 400), pole: times(4, 203) }],
      /^The readings disagree with each other\./,
    ],
    [
      'opposite routes that are short and long are S',
      ['C8', 400, { pole: [195, 200, 205, 200], segment: times(4, 100) }],
      /^The poles are not opposite\. Move S about 5 mm, toward E3\.\n.*\nN is the reference.*check the obi/,
    ],
    [
      'the same excess on long and short rows is the tape’s zero',
      ['S8', 400, { pole: times(4, 203), segment: times(8, 53) }],
      /^Check where the tape’s zero is\.\n.*over, by about 3 mm/,
    ],
    [
      'the same share on long and short rows is the size',
      ['S8', 400, { pole: times(4, 206), segment: times(8, 51.5) }],
      /^These readings fit a 412 mm ball\./,
    ],
    [
      'girths that differ are quoted as read',
      ['C10', 400, { girth: [406, 400, 394] }],
      /^The ball is not round: its girths differ by about 12 mm\.\nThe longest is “Round the obi”/,
    ],
    [
      'one height that is a centimetre off may be the pin or the reading',
      ['S4', 400, { pole: times(4, 200), height: [90, 100, 100, 100], segment: times(4, 100) }],
      /^Measure the height N–E1 again\.\n.*If it reads the same, move E1 along its line until it is 100 mm from N\./,
    ],
    [
      'a C10’s base segment is read again between the lines',
      ['C10', 400, { ...measure(idealBall('C10', 400)), segment: [44, ...times(9, 40)] }],
      /^Measure the segment E1–E2 again\.\n.*between the lines, halfway from N to S/,
    ],
  ])('%s', (_, ball, card) => {
    expect(shown(...ball).cards).toEqual([expect.stringMatching(card)]);
  });

  test.each([
    ['a first edge in centimetres', ['C10', 330, { edge: [5.8] }], 1],
    ['every row in centimetres', ['S8', 400, { pole: times(4, 20), segment: times(8, 5) }], 3],
    ['every row in inches', ['S8', 400, { girth: times(3, 15.75), pole: times(4, 7.9) }], 3],
    ['one section in centimetres', ['S8', 400, { pole: times(4, 20), segment: times(8, 50) }], 3],
    ['millimetres where the unit is centimetres', ['S8', 400, { segment: [500, 505] }], 2],
  ])('%s is put down to the unit, not to the ball', (_, ball, count) => {
    expect(shown(...ball).cards).toEqual(times(count, expect.stringMatching(/nowhere near.*Check the unit/)));
  });

  test('a diameter that was given as the circumference is still put down to the size', () => {
    expect(shown('S8', 135, { girth: times(3, 424) }).cards).toEqual([
      expect.stringMatching(/^These readings fit a 424 mm ball/),
    ]);
  });

  test('several uneven segments get one plan, after which they are even', () => {
    const segment = [61.5, 61.5, 58, 61.5, 71, 56];
    const { findings, cards } = shown('S6', 370, { pole: [185.5, 186, 184.5, 184.5], segment });
    const moves = findings.flatMap((finding) => finding.moves ?? [finding]);
    expect(moves.map(({ pin }) => pin).sort()).toEqual(['E4', 'E5', 'E6']);
    expect(
      cards
        .join('\n')
        .match(/^Move E\d along the obi.*? from E\d/gm)
        .sort(),
    ).toEqual([
      'Move E4 along the obi until it is 61.5 mm from E3',
      'Move E5 along the obi until it is 123.5 mm from E1',
      'Move E6 along the obi until it is 61.5 mm from E1',
    ]);
  });
});

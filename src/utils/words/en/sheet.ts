/** The text of the printed sheet. */
export const sheet = {
  title: '{{name}}: {{code}} marking strip, {{circumferenceMm, fine}}',
  titleCorrected: '{{name}}: {{code}} marking strip, {{circumferenceMm, fine}}, corrected to {{percent}}',
  facts: '{{code}} {{division}}  ·  C = {{circumferenceMm, fine}}  ·  {{paper}}',
  paper: { a4: 'A4', letter: 'US Letter' },
  actualSize: 'Print at 100% (Actual size)',
  printing: '{{paper}} paper, Fit to page off. Measure the rulers before use.',
  stamp: 'CORRECTED to {{percent}} for one printer only',
  calibration:
    'Calibration: measure both between the end ticks. If either is off, use Check my print in the app.',
  strip: {
    whole: 'Marking strip  ·  {{circumferenceMm, fine}} from E1 round to E1',
    piece: 'Marking strip, piece {{number, plain}} of {{total, plain}}',
    firstPiece:
      'Marking strip, piece 1 of {{total, plain}}  ·  {{circumferenceMm, fine}} from E1 round to E1',
  },
  gauge: {
    whole: 'Pole gauge  ·  {{marks}}',
    piece: 'Pole gauge, piece {{number, plain}} of {{total, plain}}',
    firstPiece: 'Pole gauge, piece 1 of {{total, plain}}  ·  {{marks}}',
    marks: {
      obi: 'from either pole: obi {{obiMm, tape}}',
      middle: 'from any center: middle {{markMm, tape}}, obi {{obiMm, tape}}',
      center: 'from either pole: center {{markMm, tape}}, obi {{obiMm, tape}}',
    },
    mark: { pole: 'pole', middle: 'middle', center: 'center', obi: 'obi' },
  },
  ball: '{{code}} · {{circumferenceMm, fine}}',
  join: 'J{{number, plain}}',
  glue: 'glue',
  flags: {
    heading: 'Pin flags',
    note: 'Cut them apart. Fold each round its pin on the dotted line, and glue.',
  },
  lengths: {
    heading: 'Bench lengths',
    positions: 'Each obi pin from E1 ({{unit}}): {{positions}}.',
    position: '{{label}}\u00A0at\u00A0{{atMm, tapeFigure}}',
  },
  drawing: {
    base: 'Base setup',
    final: 'Final map',
    above: 'From above N',
    temporary: 'The dashed obi comes off again.',
    added: 'Heavy lines are the added wraps.',
  },
  legend: {
    target: 'Pin target',
    setup: 'Setup mark: C/4 obi, C/2 south pole',
    cut: 'Cut line',
    landing: 'Landing line',
    registration: 'Registration marks',
    caveat: 'Planning reference: measure the real ball.',
  },
  step: {
    number: '{{number, plain}}.',
    cut: 'Measure the rulers. Cut out each piece along its outline.',
    cutJoins: 'Measure the rulers. Cut out each piece, through the middle of any heavy cut line.',
    glue: 'Glue each cut end onto the tab with the same J number: edge on the dashed line, both black diamonds closed.',
    poles: 'Hold the first E1 target on N, and pin S at C/2.',
    obi: 'Swing the gauge from each pole to set the obi.',
    obiPins: 'Lay the strip round the obi and pin each target.',
    middle: 'Wrap the Simple 4. Swing the gauge from each center to pin the middle of each edge.',
    center:
      'Wrap the lines through the poles. Slide each obi pin to the gauge’s center mark: odd lines from N, even lines from S.',
  },
} as const;

export const advice = {
  heading: {
    toward: 'toward {{near}}',
    gap: 'toward the gap between {{first}} and {{second}}',
    gapNearer: 'toward the gap between {{first}} and {{second}}, nearer {{near}}',
  },
  step: {
    equal: 'Move {{pin}} until it is {{length, tape}} from both {{from}} and {{other}}.',
    unequal:
      'Move {{pin}} until it is {{length, tape}} from {{from}} and {{otherLength, tape}} from {{other}}.',
    line: 'Move {{pin}} along its line until it is {{length, tape}} from {{from}}.',
    lines: 'Move each of {{pins}} along its line until it is {{length, tape}} from {{from}}.',
    obi: 'Move {{pin}} along the obi until it is {{length, tape}} from {{from}}.',
    routes: 'Move {{pin}} until it is {{length, tape}} from {{from}} by all four routes.',
    amount: 'That is about {{length, tape}}, {{heading}}.',
  },
  pin: {
    headline: 'Move {{pin}} about {{length, tape}}, {{heading}}.',
    detail: '{{pins}} is out of place. Once it is moved, measure its rows again.',
  },
  south: {
    headline: 'The poles are not opposite. Move S about {{length, tape}}, {{heading}}.',
    stayed: 'N is the reference, so {{pins}} is the one to move. Then measure its rows again.',
    unchecked:
      'N is the reference, so {{pins}} is the one to move. Whatever was measured from S has followed it, so check the obi from both poles afterwards.',
    followed:
      'N is the reference, so {{pins}} is the one to move. The pins that were measured from S have followed it, but not far enough to need moving.',
    followedFar:
      'N is the reference. The pins that were measured from S have followed it, so move these in order: {{pins}}. Then measure their rows again.',
  },
  ring: {
    obiHigh: 'The obi is about {{length, tape}} too near N.',
    obiLow: 'The obi is about {{length, tape}} too far from N.',
    near: '{{count, plain}} centers are about {{length, tape}} too near their pole.',
    far: '{{count, plain}} centers are about {{length, tape}} too far from their pole.',
    detail: 'Move these in order: {{pins}}. Then measure their rows again.',
    traditional: 'Pinning at C/6 has this effect.',
  },
  drift: {
    headline: 'The errors add up along the obi: {{pin}} is about {{length, tape}} from its place.',
    detail: 'Move these in order: {{pins}}. Then measure their rows again.',
  },
  optional: {
    pin: 'Optional: move {{pin}} about {{length, tape}}, {{heading}}.',
    several: 'Optional: touch up {{count, plain}} pins, by at most {{length, tape}}.',
    detail_one: '{{pins}} is within the tolerance as it is.',
    detail_other: '{{pins}} are within the tolerance as they are.',
  },
  reading: {
    headline: {
      girth: 'Measure the girth “{{row}}” again.',
      pole: 'Measure the route {{row}} again.',
      height: 'Measure the height {{row}} again.',
      segment: 'Measure the segment {{row}} again.',
      edge: 'Measure the edge {{row}} again.',
    },
    scale: 'It reads {{value, fine}}, which is nowhere near the expected {{expected, fine}}.',
    stray:
      'It reads {{value, fine}} where {{expected, fine}} is expected, and no other reading bears that out.',
    borderline:
      'It reads {{value, fine}} where {{expected, fine}} is expected, but the other readings show nothing worth changing there.',
    earlier: 'It reads {{value, fine}} where {{expected, fine}} is expected.',
    ifSame: {
      girth: 'If it reads the same, the ball is not round: reshape it.',
      shape: 'If it reads the same, look for a bump or a flat place along the way.',
      height: 'If it reads the same, move {{pin}} along its line until it is {{expected, tape}} from N.',
      heights: 'If it reads the same, measure the heights: a pin that is off the obi lengthens its segments.',
      around: 'If it reads the same, measure the other rows of its two pins again too.',
      ease: 'If it reads the same, ease its two pins just enough for it to pass.',
      betweenLines:
        'The pins have left the obi, so read it between the lines, halfway from N to S. If it reads the same, ease those two lines into place.',
      typing: 'Check the unit and the decimal point as you type it.',
    },
  },
  circumference: {
    headline: 'These readings fit a {{implied, tape}} ball.',
    detail: 'The project says {{entered, fine}}. Measure around the ball again before you change it.',
  },
  roundness: {
    headline: 'The ball is not round: its girths differ by about {{spread, tape}}.',
    slantedHeadline:
      'The ball is not round: its longest and shortest ways round differ by about {{spread, tape}}.',
    which: 'The longest is “{{longest}}” and the shortest is “{{shortest}}”.',
    slanted: 'The bulge lies aslant, between the three girth rows.',
    reshape: 'Reshape the ball and measure again; moving pins will not help.',
    confirm: 'Measure the girths to be sure, then reshape the ball; moving pins will not help.',
  },
  chords: {
    headline: 'Some lengths seem to be read straight across, not along the ball.',
    detail:
      'Calipers give such short readings. Lay a tape on the ball and measure these again: {{sections}}.',
  },
  tapeZero: {
    headline: 'Check where the tape’s zero is.',
    over: 'Long and short readings alike are over, by about {{length, tape}} on average. Measure again from the true zero.',
    under:
      'Long and short readings alike are under, by about {{length, tape}} on average. Measure again from the true zero.',
  },
  section: {
    girth: 'the girths',
    pole: 'the routes',
    height: 'the heights',
    segment: 'the segments',
    edge: 'the edges',
  },
  ambiguous: {
    headline: 'It is too early to change anything here. Measure {{rows}} first.',
    detail: 'It may be that {{suspects}}.',
    or: ', or that ',
    and: '{{others}} and {{last}}',
    suspect: {
      pin_one: '{{pins}} is out of place',
      pin_other: '{{pins}} are out of place',
      reading: 'a reading is wrong',
      circumference: 'the ball is another size',
      roundness: 'the ball is not round',
      'tape-zero': 'the tape’s zero is off',
      chords: 'lengths were read straight across, not along the ball',
      ring: 'a ring of pins is at the wrong distance from its pole',
      'obi-height': 'the obi is too high or too low',
      drift: 'small errors add up along the obi',
    },
  },
  unexplained: {
    headline: 'The readings disagree with each other. Measure the flagged rows again first.',
    detail:
      'No placing of the pins would give them all. Keep the tape flat on the ball, and read from the middle of each pin. If they read the same, look for bumps on the ball.',
  },
  conclusion: {
    beyondThoughPassing:
      'Every row that is read passes, but {{pin}} is about {{length, tape}} from its place.',
    beyond: 'The worst pin, {{pin}}, is about {{length, tape}} from its place.',
    flagged: 'Not every row passes yet.',
    faultThoughPassing: 'Every row that is read passes, but together they point to a fault.',
    within: 'Every pin is within about {{length, tape}} of its place.',
    passing: 'Every row that is read passes.',
    nothing: 'Nothing to correct.',
    touchUp: 'A touch-up is optional.',
    nothingSoFar: 'Nothing to correct so far.',
    waiting: 'Advice appears here as soon as the readings point to a cause.',
    obiUnchecked: 'The obi’s height is unchecked until the heights are measured.',
  },
} as const;

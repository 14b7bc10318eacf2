export const steps = {
  count: '{{done, plain}} of {{total, plain}} steps done',
  numbered: '{{number, plain}}. {{title}}',
  show: 'Show step {{number, plain}} on the ball',
  showWrap: 'Show {{route}} on the ball',
  globe: 'The ball at step {{number, plain}}: {{title}}',
  finished: 'The ball is marked and ready to stitch',
  open: { strip: 'Open Strip', audit: 'Open Audit' },
  pin: {
    tally: '{{pins, plain}} {{color}}',
    colors: '{{label}} {{color}}',
    positions: '{{label}} at {{length, tape}}',
    slides: '{{from}} → {{label}}, {{color}}',
  },
  oldSize: {
    title_one: '{{count}} ticked step used the old lengths',
    title_other: '{{count}} ticked steps used the old lengths',
    message: 'The ball is now {{circumference, fine}} round. Check that work against the new lengths.',
    tickedAt: 'Ticked when the ball was {{circumference, fine}} round',
    keep: 'Keep ticks',
    untick: 'Untick',
    unticked_one: 'Unticked {{count}} step.',
    unticked_other: 'Unticked {{count}} steps.',
  },
  step: {
    supplies: {
      title: 'Have these at hand',
      text: 'The wrapped ball, a tape measure, scissors, a long needle, over {{thread, thread}} of marking thread, and {{pins, plain}} pins with coloured heads.',
    },
    round: {
      title: 'Check that the ball is round',
      text: 'Measure round it in three directions. Roll and press it until each reads {{length, tape}}.',
    },
    printStrip: {
      title: 'Print the strip and the gauge',
      text: 'Print at 100% and cut both out. The marking strip goes round the ball to space pins. The pole gauge sets their distance from a pole.',
    },
    north: {
      title: 'Pin the north pole, N',
      text: 'Push the {{color}} pin in anywhere. It never moves: everything is measured from it.',
    },
    south: {
      title: 'Pin the south pole, S',
      text: 'Set the {{color}} pin {{length, tape}} from N, at the strip’s C/2 mark. Check that distance from four directions.',
    },
    obi: {
      title: 'Pin the obi (the equator)',
      text: 'With the gauge’s obi mark, set {{pins, plain}} pins {{length, tape}} from N, and check each from S. Start with the {{color}} one, {{first}}. Hold N up and count to the right: counter-clockwise, seen from N.',
    },
    obiSpacing: {
      title: 'Space the obi pins',
      text: 'Lay the strip round the obi with its {{first}} target on the {{color}} pin. Move each pin to its own target, {{opposite}} first. They end up {{length, tape}} apart, and this far from {{first}}:',
    },
    auditBase: {
      title: 'Audit the pins',
      text: 'Measure round the ball, along the {{routes, plain}} routes from N to S, and across the {{segments, plain}} obi segments. Put right what the audit finds before any thread goes on.',
    },
    anchor: {
      title: 'Anchor the thread at N',
      text: 'Run the needle under the wrapping and bring it up beside the {{color}} pin. Pull until the tail just disappears. Start and end every thread this way.',
    },
    wrapLines: {
      title: 'Wrap {{count}} times through the poles',
      text: 'Each wrap goes right round, back to N. Always pass the pins on the same side.',
    },
    tackPoles: {
      title: 'Tack both poles',
      text: 'To tack is to take one tiny stitch over the threads where they cross, so that they cannot slide.',
    },
    wrapObi: {
      title: 'Wrap the obi',
      text: 'Anchor the thread at {{first}}, the {{color}} pin, and go once round, on the same side of every obi pin.',
    },
    measureAgain: {
      title: 'Measure the segments again',
      text: 'Thread can pull a pin aside. Each segment should still be {{length, tape}}.',
    },
    tackCrossings: {
      title: 'Tack the {{pins, plain}} crossings on the obi',
      text: 'Take one stitch over each, right at its pin.',
    },
    moveUpper: {
      title: 'Slide the odd pins toward N',
      text: 'Leave the obi as pins or loose thread. Move each odd pin along its line to {{length, tape}} from N, the gauge’s center mark. It keeps its number, and is now a center.',
    },
    moveLower: {
      title: 'Slide the even pins toward S',
      text: 'Turn the gauge to S. Move each even pin along its line to {{length, tape}} from S, the same center mark.',
    },
    removeObi: {
      title: 'Take out any obi thread',
      text: 'The obi is not part of the finished ball.',
    },
    auditCenters: {
      title: 'Audit the centers',
      text: 'Measure the {{edges, plain}} edges between neighbouring centers, each {{length, tape}}, and confirm the {{pairs, plain}} opposite pairs.',
    },
    pinMiddles: {
      title: 'Pin the middle of each edge',
      text: 'Set {{pins, plain}} {{color}} pins, {{first}} to {{last}}, each {{length, tape}} from both ends of its edge. Use the gauge’s middle mark, from any center.',
    },
    wrapPoles: {
      title: 'Add {{count}} wraps through the poles',
      text: 'Anchor the thread at N. These make the Simple 8 that books start from.',
    },
    wrapDiagonals: {
      title: 'Add the {{count}} diagonal wraps',
      text: 'Anchor the thread at the first pin of each, and go right round, back to that pin.',
    },
    wrapThrough: {
      title_one: 'Add {{count}} wrap through {{first}} and {{last}}',
      title_other: 'Add {{count}} wraps through {{first}} and {{last}}',
      text: 'Anchor the thread at {{first}} ({{color}}). Each wrap goes right round, back to it.',
    },
    countSpokes: {
      title: 'Count the spokes',
      text: 'Each of the {{pins, plain}} centers now has ten threads running out from it. If some have fewer, a wrap is missing.',
    },
    tackCenters: {
      title: 'Tack the {{pins, plain}} loose centers',
      text: 'Gather the threads at each pin and take one stitch over them all.',
    },
    closeCrossings: {
      title: 'Close up the {{crossings, plain}} six-way crossings',
      text: 'Nudge the three threads until they meet in one point, {{length, tape}} from each of the three centers round it. Tack them there.',
    },
    removePins: {
      title: 'Take the pins out',
      text: 'The tacks hold the lines now. Leave N in if your pattern starts from a pole.',
    },
  },
} as const;

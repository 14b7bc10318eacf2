export const measurements = {
  circumference: 'Circumference, C ({{unit}})',
  caveat:
    'Planning references for a {{circumferenceMm, fine}} ball, to {{stepMm, fine}}. Always measure the real one.',
  edge: 'Center to center',
  exactArc: 'Exact arc, {{share}}',
  traditional:
    '{{length, tape}} · traditional reference, C/6. It is {{shortfall, fine}} short: do not pin by it.',
  makersRule: '{{length, tape}} · makers’ rule, C/6 + C/100.',
  pole: 'Pole to pole',
  obi: 'Pole to obi',
  segment: 'Obi segment',
  positions: 'Each obi pin from E1, in {{unit}}',
  crossing: {
    way4: { label: 'Center to four-way crossing', note: 'The middle of an edge' },
    way6: { label: 'Center to six-way crossing', note: 'The middle of three centers' },
  },
  thread: 'Marking thread',
  threadNote: '{{wraps, plain}} wraps. Cut more for tacking.',
  threadNoteWithObi: '{{wraps, plain}} wraps. Cut more for tacking, and one wrap more for a temporary obi.',
} as const;

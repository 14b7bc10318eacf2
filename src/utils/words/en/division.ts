export const division = {
  name: { simple: 'Simple {{segments, plain}}', c8: 'Combination 8', c10: 'Combination 10' },
  color: {
    white: 'white',
    black: 'black',
    yellow: 'yellow',
    blue: 'blue',
    orange: 'orange',
    purple: 'purple',
    teal: 'teal',
    pink: 'pink',
    grey: 'grey',
  },
  pinWithColor: '{{label}} ({{color}})',
  midway: 'mid {{pins}}',
  routeOver: '{{pins}} over {{place}}',
  roundObi: 'Round the obi',
  roundPoles: 'Round the poles over {{place}}',
} as const;

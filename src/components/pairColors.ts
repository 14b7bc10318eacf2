/** One for each pair of opposite centers. None is the red or green of a verdict, and each carries white text. */
export const PAIR_COLORS = [
  { name: 'black', hex: '#22201C' },
  { name: 'blue', hex: '#1F5FB8' },
  { name: 'orange', hex: '#B85A00' },
  { name: 'purple', hex: '#7A4A9E' },
  { name: 'teal', hex: '#0B7680' },
  { name: 'pink', hex: '#C2337E' },
] as const;

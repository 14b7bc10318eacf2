export const STAGES = ['Wrapped', 'Measured', 'Marked', 'Audited', 'Ready'] as const;
export const MAP_MODES = ['base', 'final'] as const;
export const SLOT_KEYS = [
  'baseWrap',
  'markingThread',
  'obi',
  'accent1',
  'accent2',
  'accent3',
  'accent4',
] as const;

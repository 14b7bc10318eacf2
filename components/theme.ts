import { PixelRatio, Platform } from 'react-native';

export const colors = {
  paper: '#FAF6EE',
  panel: '#FFFDF9',
  white: '#FFFFFF',
  ink: '#22201C',
  muted: '#665F55',
  hairline: '#DDD5C5',
  outline: '#8C8475',
  indigo: '#27406B',
  indigoWash: '#E6EAF1',
  gold: '#A06F10',
  highlight: '#F2C14E',
  goldWash: '#FBEFD0',
  caution: '#7A5200',
  fail: '#B23A22',
  failWash: '#FAE9E3',
  pass: '#2F6B45',
  passBand: '#9CC7A6',
  passWash: '#E4F0E6',
  scrim: 'rgba(34, 32, 28, 0.5)',
} as const;

export const tones = {
  neutral: { color: colors.indigo, wash: colors.indigoWash },
  caution: { color: colors.caution, wash: colors.goldWash },
  fail: { color: colors.fail, wash: colors.failWash },
  pass: { color: colors.pass, wash: colors.passWash },
} as const;
export type Tone = keyof typeof tones;

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;
export const CORNER = 6;
/** A radius that makes the ends of any box half circles. */
export const ROUND = 999;
export const TOUCH_TARGET = 48;
export const READING_WIDTH = 720;

// A browser shows the fallback until the font has loaded.
const family = (name: string): string => (Platform.OS === 'web' ? `${name}, system-ui, sans-serif` : name);
export const fonts = { regular: family('PlexRegular'), strong: family('PlexSemiBold') } as const;

/** How far text that always stays on screen may grow. */
export const FIXED_TEXT_SCALE = 1.25;

/** A browser follows its text-size setting only for sizes in rem. Tablets scale plain numbers. */
export function textSize(size: number, isFixed = false): number {
  if (Platform.OS !== 'web') return size;
  const rem = `${size / 16}rem`;
  return (isFixed ? `min(${rem}, ${size * FIXED_TEXT_SCALE}px)` : rem) as unknown as number;
}

/** A width that grows with the text in it. */
export const textWidth = (width: number): number =>
  Platform.OS === 'web' ? textSize(width) : width * PixelRatio.getFontScale();

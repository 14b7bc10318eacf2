import { colors } from '../../components/theme';
import type { PinColor } from '../utils/divisions/definition';

/** Each head with the ink that its label is legible in. None is the red or green of a verdict. */
export const PIN_COLORS: Record<PinColor, { readonly head: string; readonly ink: string }> = {
  white: { head: colors.white, ink: colors.ink },
  black: { head: colors.ink, ink: colors.white },
  yellow: { head: '#F5D000', ink: colors.ink },
  blue: { head: '#1F5FB8', ink: colors.white },
  orange: { head: '#B85A00', ink: colors.white },
  purple: { head: '#7A4A9E', ink: colors.white },
  teal: { head: '#0B7680', ink: colors.white },
  pink: { head: '#C2337E', ink: colors.white },
  grey: { head: '#C9C4BA', ink: colors.ink },
};

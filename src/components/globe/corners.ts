import type { ViewStyle } from 'react-native';
import { space } from '../../../components/theme';

/** Where a control stands over the globe. A small ball leaves only the very corner free. */
export function corner(level: 'top' | 'bottom', side: 'left' | 'right', isCramped: boolean): ViewStyle {
  const inset = isCramped ? 2 : space.sm;
  return { position: 'absolute', [level]: inset, [side]: inset };
}

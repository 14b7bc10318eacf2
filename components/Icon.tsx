import Ionicons from '@expo/vector-icons/Ionicons';
import type { ComponentProps, ReactElement } from 'react';
import { colors, type Tone } from './theme';

export type IconName = ComponentProps<typeof Ionicons>['name'];

export const TONE_ICONS: Record<Tone, IconName> = {
  neutral: 'information-circle-outline',
  caution: 'warning-outline',
  fail: 'alert-circle',
  pass: 'checkmark-circle',
};

type Props = { name: IconName; color?: string; size?: number };

/** Decoration only: whatever holds an icon carries the words. */
export function Icon({ name, color = colors.indigo, size = 22 }: Props): ReactElement {
  return <Ionicons aria-hidden name={name} color={color} size={size} style={{ width: size }} />;
}

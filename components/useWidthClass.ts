import { useWindowDimensions } from 'react-native';

export type WidthClass = 'compact' | 'medium' | 'wide';

export function useWidthClass(): WidthClass {
  const { width } = useWindowDimensions();
  if (width >= 840) return 'wide';
  return width >= 600 ? 'medium' : 'compact';
}

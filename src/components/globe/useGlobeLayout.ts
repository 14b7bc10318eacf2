import { useWindowDimensions } from 'react-native';
import { useWidthClass } from '../../../components/useWidthClass';

export type GlobeLayout = {
  /** The globe's panel stands beside it, and not below. */
  readonly isBeside: boolean;
  /** A phone, either way up. */
  readonly isCramped: boolean;
};

const SHORT = 500;

export function useGlobeLayout(): GlobeLayout {
  const widthClass = useWidthClass();
  const { width, height } = useWindowDimensions();
  return {
    isBeside: widthClass === 'wide' || width > height,
    isCramped: widthClass === 'compact' || height < SHORT,
  };
}

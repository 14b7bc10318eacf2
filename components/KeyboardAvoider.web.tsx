import { useEffect } from 'react';
import { useWindowDimensions } from 'react-native';
import { Box } from './Box';
import type { KeyboardAvoider as NativeAvoider } from './KeyboardAvoider';

/** Safari lays the keyboard over the page. The window's size here is the visual viewport's, which leaves it out. */
export const KeyboardAvoider: typeof NativeAvoider = ({ style, ...rest }) => {
  const { height } = useWindowDimensions();
  // Safari also slides the page up to show the box, which the shorter page no longer needs.
  useEffect(() => void scrollTo(0, 0), [height]);
  return <Box style={[style, { maxHeight: height }]} {...rest} />;
};

import { Platform, type ViewStyle } from 'react-native';

const onWeb = (style: object): ViewStyle => (Platform.OS === 'web' ? style : {});

/**
 * For a one-line input of fixed width in a long list, and a view round it. Without them a browser lays out the
 * whole list for each digit. A flex item cannot be such a boundary, so the outer view is a block.
 */
export const LAYOUT_BOUNDARY = {
  outer: onWeb({ display: 'block' }),
  input: onWeb({ display: 'block', contain: 'size layout', height: 'calc(1.3em + 18px)' }),
};

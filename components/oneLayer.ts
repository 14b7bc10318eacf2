import { Platform } from 'react-native';

/**
 * Props for a view whose insides are laid out by flex alone; the page's CSS takes their `position` away. A browser
 * otherwise gives every view and text a layer of its own, and goes through them all for each keystroke.
 */
export const ONE_LAYER: object = Platform.OS === 'web' ? { dataSet: { oneLayer: true } } : {};

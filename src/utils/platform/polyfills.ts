import { TextDecoder } from '@exodus/bytes/encoding-lite.js';
import 'react-native-get-random-values';

// Expo's own decoder knows only UTF-8, and the font parser asks for others as it loads.
Object.defineProperty(globalThis, 'TextDecoder', { value: TextDecoder, configurable: true, writable: true });

import './src/utils/platform/polyfills';
import PlexRegular from '@expo-google-fonts/ibm-plex-sans/400Regular/IBMPlexSans_400Regular.ttf';
import PlexSemiBold from '@expo-google-fonts/ibm-plex-sans/600SemiBold/IBMPlexSans_600SemiBold.ttf';
import Ionicons from '@expo/vector-icons/Ionicons';
import { FontDisplay, useFonts } from 'expo-font';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { Root } from './src/components/Root';
import { startDevice } from './src/utils/platform/device';

const services = startDevice();

const FONTS = {
  PlexRegular: { uri: PlexRegular, display: FontDisplay.SWAP },
  PlexSemiBold: { uri: PlexSemiBold, display: FontDisplay.SWAP },
  ionicons: { uri: Ionicons.font.ionicons, display: FontDisplay.BLOCK },
};

export function App(): ReactElement | null {
  const [hasFonts, fontError] = useFonts(FONTS);
  // A browser swaps the fonts in as they arrive. A tablet has to have them before it lays out text.
  if (!hasFonts && !fontError && Platform.OS !== 'web') return null;
  return <Root services={services} />;
}

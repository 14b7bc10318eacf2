import japanese from '@expo-google-fonts/zen-kaku-gothic-new/400Regular/ZenKakuGothicNew_400Regular.ttf';
import latin from '@expo-google-fonts/ibm-plex-sans/400Regular/IBMPlexSans_400Regular.ttf';
import { Asset } from 'expo-asset';
import type { FontName } from '../services';

export const fontAsset = (font: FontName): Asset => Asset.fromModule({ latin, japanese }[font]);

import type { ExpoConfig } from 'expo/config';

const PAPER = '#FAF6EE';
const IDENTIFIER = 'example.temariplanning.app';

const config: ExpoConfig = {
  name: 'Temari Planning',
  slug: 'temari-planning',
  version: '2.0.0',
  orientation: 'default',
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: IDENTIFIER, supportsTablet: true },
  android: {
    package: IDENTIFIER,
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/foreground.png', backgroundColor: PAPER },
    blockedPermissions: ['READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE', 'SYSTEM_ALERT_WINDOW'].map(
      (name) => `android.permission.${name}`,
    ),
  },
  web: { output: 'single' },
  plugins: [
    ['expo-splash-screen', { image: './assets/foreground.png', imageWidth: 280, backgroundColor: PAPER }],
    // An app built with the iOS 27 SDK stops at launch without a scene manifest.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    // The system's own dialogs, such as Print, speak only the languages that an app declares.
    ['expo-localization', { supportedLocales: ['en', 'ja'] }],
    './plugins/withOfflineRelease.js',
    './plugins/withLargerStorage.js',
  ],
  experiments: {
    reactCompiler: true,
    baseUrl: (process.env.TEMARI_BASE_PATH ?? '').replace(/^\/*/, '/').replace(/\/+$/, ''),
  },
};

export default config;

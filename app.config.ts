import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'app.worthmile';

const INTER_FONTS = Object.entries({ 400: 'Regular', 500: 'Medium', 600: 'SemiBold', 700: 'Bold' }).map(
  ([weight, name]) => ({
    path: `node_modules/@expo-google-fonts/inter/${weight}${name}/Inter_${weight}${name}.ttf`,
    weight: Number(weight),
  }),
);

const config: ExpoConfig = {
  name: 'Worthmile',
  slug: 'worthmile',
  version: '1.0.0',
  platforms: ['android', 'ios'],
  icon: './assets/icon.png',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      backgroundImage: './assets/adaptive-icon-background.png',
      monochromeImage: './assets/monochrome-icon.png',
    },
    allowBackup: false,
    blockedPermissions: [
      // The overlay is an accessibility window, which needs no permission.
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  ios: { bundleIdentifier: APPLICATION_ID },
  plugins: [
    [
      'expo-font',
      {
        android: { fonts: [{ fontFamily: 'Inter', fontDefinitions: INTER_FONTS }] },
        ios: { fonts: INTER_FONTS.map((font) => font.path) },
      },
    ],
    ['expo-localization', { supportedLocales: ['en', 'es', 'tr'] }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 120,
        backgroundColor: '#F4F7FB',
        dark: { backgroundColor: '#081320' },
      },
    ],
  ],
};

export default config;

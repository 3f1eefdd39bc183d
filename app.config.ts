import type { ExpoConfig } from 'expo/config';
import { withEntitlementsPlist, withInfoPlist } from 'expo/config-plugins';
import { z } from 'zod';

const APPLICATION_ID = 'app.worthmile';

const INTER_FONTS = Object.entries({ 400: 'Regular', 500: 'Medium', 600: 'SemiBold', 700: 'Bold' }).map(
  ([weight, name]) => ({
    path: `node_modules/@expo-google-fonts/inter/${weight}${name}/Inter_${weight}${name}.ttf`,
    weight: Number(weight),
  }),
);

/** The reasons that iOS shows in its location prompts. Android's prompts have no app text. */
const LOCATION_PROMPTS = {
  en: {
    whenInUse: 'Worthmile uses your location to measure your drives for your mileage log.',
    always: 'Allow “Always” so Worthmile records every drive, even when the app is closed.',
  },
  es: {
    whenInUse: 'Worthmile usa tu ubicación para medir tus recorridos y llevar tu registro de millas.',
    always: 'Permite “Siempre” para que Worthmile registre cada recorrido, incluso con la app cerrada.',
  },
  tr: {
    whenInUse: 'Worthmile, mil kaydın için sürüşlerini ölçerken konumunu kullanır.',
    always: 'Worthmile’ın uygulama kapalıyken de her sürüşü kaydetmesi için “Her Zaman” izni ver.',
  },
};

const NOTIFICATION_ICON = './assets/notification-icon.png';

const httpsUrl = z.url({ protocol: /^https$/, error: 'Expected an HTTPS URL' });

const releaseEnvironmentSchema = z.object({
  EXPO_PUBLIC_GEOCODER_URL: httpsUrl,
  EXPO_PUBLIC_EARLY_ACCESS_URL: httpsUrl,
  EXPO_PUBLIC_PRODUCT_ID: z.string().trim().min(1),
  EXPO_PUBLIC_TERMS_URL: httpsUrl,
  EXPO_PUBLIC_PRIVACY_URL: httpsUrl,
});

if (process.env.APP_VARIANT === 'release') {
  const { error } = releaseEnvironmentSchema.safeParse(process.env);
  if (error)
    throw new Error(`APP_VARIANT=release needs these environment variables:\n${z.prettifyError(error)}`);
}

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
      // Notifications are local, so the push messaging that expo-notifications links is unused.
      'com.google.android.c2dm.permission.RECEIVE',
    ],
  },
  ios: { bundleIdentifier: APPLICATION_ID, config: { usesNonExemptEncryption: false } },
  locales: Object.fromEntries(
    Object.entries(LOCATION_PROMPTS).map(([language, { whenInUse, always }]) => [
      language,
      {
        ios: {
          NSLocationWhenInUseUsageDescription: whenInUse,
          NSLocationAlwaysAndWhenInUseUsageDescription: always,
        },
      },
    ]),
  ),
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
      'expo-location',
      {
        locationWhenInUsePermission: LOCATION_PROMPTS.en.whenInUse,
        locationAlwaysAndWhenInUsePermission: LOCATION_PROMPTS.en.always,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        androidForegroundServiceIcon: NOTIFICATION_ICON,
      },
    ],
    ['expo-notifications', { icon: NOTIFICATION_ICON, color: '#2563EB' }],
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

/** Expo's plugins always add push notifications and background fetch on iOS, and the app uses neither. */
function removeUnusedCapabilities(baseConfig: ExpoConfig): ExpoConfig {
  const configWithoutPush = withEntitlementsPlist(baseConfig, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });
  return withInfoPlist(configWithoutPush, (modConfig) => {
    modConfig.modResults.UIBackgroundModes = ['location'];
    return modConfig;
  });
}

export default removeUnusedCapabilities(config);

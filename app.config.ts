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

/**
 * The reasons that iOS shows in its permission prompts. Android's prompts have no app text.
 * `motion` is never shown, but expo-location links Core Motion and the App Store rejects an upload without it.
 */
const PURPOSE_STRINGS = {
  en: {
    whenInUse: 'Worthmile uses your location to measure your drives for your mileage log.',
    always: 'Allow “Always” so Worthmile records every drive, even when the app is closed.',
    motion: 'Worthmile measures drives by location only and does not read your motion or fitness activity.',
  },
  es: {
    whenInUse: 'Worthmile usa tu ubicación para medir tus recorridos y llevar tu registro de millas.',
    always: 'Permite “Siempre” para que Worthmile registre cada recorrido, incluso con la app cerrada.',
    motion: 'Worthmile mide tus recorridos solo con la ubicación y no lee tu actividad física.',
  },
  tr: {
    whenInUse: 'Worthmile, mil kaydın için sürüşlerini ölçerken konumunu kullanır.',
    always: 'Worthmile’ın uygulama kapalıyken de her sürüşü kaydetmesi için “Her Zaman” izni ver.',
    motion: 'Worthmile sürüşleri yalnızca konumla ölçer; hareket ve fitness verilerini okumaz.',
  },
};

/** Permissions that the project template or a library's manifest would add. */
const UNUSED_ANDROID_PERMISSIONS = [
  // The overlay is an accessibility window, which needs no permission.
  'android.permission.SYSTEM_ALERT_WINDOW',
  // Exports go through the share sheet, and imports through the file picker.
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  // expo-notifications links push messaging, the install referrer and ShortcutBadger's launcher badges.
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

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
    blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
  },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    // `pod install` adds the required-reason APIs that the libraries declare.
    privacyManifests: {
      NSPrivacyTracking: false,
      // Address lookup sends a drive's start and end coordinates.
      NSPrivacyCollectedDataTypes: [
        {
          NSPrivacyCollectedDataType: 'NSPrivacyCollectedDataTypePreciseLocation',
          NSPrivacyCollectedDataTypeLinked: false,
          NSPrivacyCollectedDataTypeTracking: false,
          NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
        },
      ],
    },
  },
  locales: Object.fromEntries(
    Object.entries(PURPOSE_STRINGS).map(([language, { whenInUse, always, motion }]) => [
      language,
      {
        ios: {
          NSLocationWhenInUseUsageDescription: whenInUse,
          NSLocationAlwaysAndWhenInUseUsageDescription: always,
          NSMotionUsageDescription: motion,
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
        locationWhenInUsePermission: PURPOSE_STRINGS.en.whenInUse,
        locationAlwaysAndWhenInUsePermission: PURPOSE_STRINGS.en.always,
        locationAlwaysPermission: false,
        motionUsagePermission: PURPOSE_STRINGS.en.motion,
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

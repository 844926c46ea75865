const { version } = require('./package.json');

const APP_ID = process.env.APP_ID ?? 'app.locationchecklistreminder';
const MAPS_KEY = process.env.GOOGLE_MAPS_ANDROID_KEY;
const BRAND_BLUE = '#185a9d';

const icon = (name) => `./src/assets/icons/${name}.png`;
const alertSounds = ['standard', 'urgent', 'alarm', 'siren', 'gentle'].map(
  (style) => `./src/assets/sounds/alert_${style}.wav`,
);
const ALWAYS_REASON =
  'To warn you when you leave a place with checklist items open, even with the app closed. Your location stays on this device.';

module.exports = {
  name: 'Checklist Reminder',
  slug: 'location-checklist-reminder',
  scheme: 'lcr',
  version,
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: icon('app'),
  splash: { image: icon('mark'), resizeMode: 'contain', backgroundColor: BRAND_BLUE },
  ios: { bundleIdentifier: APP_ID, supportsTablet: true },
  android: {
    package: APP_ID,
    allowBackup: false,
    adaptiveIcon: { foregroundImage: icon('mark'), backgroundColor: BRAND_BLUE },
    config: MAPS_KEY ? { googleMaps: { apiKey: MAPS_KEY } } : undefined,
    blockedPermissions: [
      'RECORD_AUDIO',
      'SYSTEM_ALERT_WINDOW',
      'READ_EXTERNAL_STORAGE',
      'WRITE_EXTERNAL_STORAGE',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_LOCATION',
    ].map((name) => `android.permission.${name}`),
  },
  web: { favicon: icon('app') },
  // `android.config` is hidden at run time, so the app learns of the key from here.
  extra: { hasAndroidMapsKey: Boolean(MAPS_KEY) },
  plugins: [
    './plugins/withLocalAlertsOnly',
    './plugins/withSteadyActivity',
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'To put a checklist’s pin where you are, and to notice you leaving while the app is open.',
        locationAlwaysAndWhenInUsePermission: ALWAYS_REASON,
        locationAlwaysPermission: ALWAYS_REASON,
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: false,
      },
    ],
    ['expo-notifications', { icon: icon('notification'), color: BRAND_BLUE, sounds: alertSounds }],
    [
      'expo-av',
      { microphonePermission: 'This app never records. Its sound library can, so iOS requires this text.' },
    ],
  ],
};

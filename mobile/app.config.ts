import type { ExpoConfig } from 'expo/config';
import spanish from './locales/es.json';

const GROUND = '#0A0A0F';
const ACCENT = '#FF6B35';
const MARK = './assets/images/mark.png';
const IDENTIFIER = process.env.APP_IDENTIFIER ?? 'app.cantera';
const mapsKey = process.env.GOOGLE_MAPS_API_KEY;

const config: ExpoConfig = {
  name: 'Cantera',
  slug: 'cantera',
  scheme: 'cantera',
  version: '0.2.0',
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: GROUND,
  primaryColor: ACCENT,
  icon: './assets/images/icon.png',
  locales: { es: './locales/es.json', en: './locales/en.json' },
  ios: { bundleIdentifier: IDENTIFIER, infoPlist: { CFBundleAllowMixedLocalizations: true, ...spanish.ios } },
  android: {
    package: IDENTIFIER,
    // Expo's template asks to draw over other apps.
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
    adaptiveIcon: { foregroundImage: './assets/images/adaptive-icon.png', backgroundColor: GROUND },
  },
  web: { output: 'single', favicon: './assets/images/favicon.png' },
  plugins: [
    ['expo-splash-screen', { image: MARK, imageWidth: 96, backgroundColor: GROUND }],
    ['expo-localization', { supportedLocales: ['es', 'en'] }],
    ['expo-image-picker', { cameraPermission: false, microphonePermission: false }],
    [
      'expo-location',
      {
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    ['react-native-maps', { iosGoogleMapsApiKey: mapsKey, androidGoogleMapsApiKey: mapsKey }],
    // Xcode 27 builds only apps that use the scene life cycle.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    'expo-background-task',
    'expo-font',
    // Android draws only the icon's outline, and the app icon's is a full square.
    ['expo-notifications', { icon: MARK, color: ACCENT }],
    ['expo-secure-store', { faceIDPermission: false }],
    'expo-video',
    'expo-web-browser',
    '@react-native-community/datetimepicker',
  ],
  extra: { hasMapsKey: Boolean(mapsKey) },
};

export default config;

import type { ExpoConfig } from 'expo/config';
import { withAndroidManifest, withGradleProperties, type ConfigPlugin } from 'expo/config-plugins';

const fonts = [
  { weight: 400, name: '400Regular' },
  { weight: 600, name: '600SemiBold' },
  { weight: 700, name: '700Bold' },
  { weight: 900, name: '900Black' },
].map(({ weight, name }) => ({
  weight,
  path: `../node_modules/@expo-google-fonts/nunito/${name}/Nunito_${name}.ttf`,
}));

/** Both systems tell an app whether it can call, text or mail only if it has declared that it asks. */
const contactSchemes = ['tel', 'sms', 'mailto'];

const config: ExpoConfig = {
  name: 'Church Directory',
  slug: 'church-directory',
  scheme: 'churchdirectory',
  version: '0.2.0',
  icon: './assets/icon.png',
  userInterfaceStyle: 'light',
  ios: {
    bundleIdentifier: 'org.churchdirectory.app',
    supportsTablet: true,
    infoPlist: { LSApplicationQueriesSchemes: contactSchemes },
  },
  android: {
    package: 'org.churchdirectory.app',
    // The local copy must stay out of cloud backups.
    allowBackup: false,
    // Expo's template and modules ask for these. The system's pickers need none of them.
    blockedPermissions: [
      'SYSTEM_ALERT_WINDOW',
      'READ_EXTERNAL_STORAGE',
      'WRITE_EXTERNAL_STORAGE',
    ].map((name) => `android.permission.${name}`),
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: '#006e94' },
  },
  web: { output: 'single' },
  plugins: [
    [
      'expo-font',
      {
        ios: { fonts: fonts.map(({ path }) => path) },
        android: { fonts: [{ fontFamily: 'Nunito', fontDefinitions: fonts }] },
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: 'Choose a profile or family photo.',
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
    ['expo-localization', { supportedLocales: ['en', 'es'] }],
    ['expo-secure-store', { configureAndroidBackup: false, faceIDPermission: false }],
    'expo-background-task',
    // Built with Xcode 27, an app without the scene life cycle crashes at launch.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    [
      'expo-splash-screen',
      { image: './assets/adaptive-icon.png', imageWidth: 200, backgroundColor: '#006e94' },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: '#006e94' }],
  ],
};

const gradleProperties = {
  // Android's default of 6 MB would not hold a large church twice, as a save briefly does.
  AsyncStorage_db_size_in_MB: '200',
  // Notifee ships its Android library inside its package, where Expo's build does not look.
  // The path starts at android/app.
  'android.extraMavenRepos': JSON.stringify([
    { url: '../../../node_modules/@notifee/react-native/android/libs' },
  ]),
};

const withBuildSettings: ConfigPlugin = (app) =>
  withGradleProperties(app, (gradle) => {
    gradle.modResults = gradle.modResults.filter(
      (item) => item.type !== 'property' || !(item.key in gradleProperties),
    );
    for (const [key, value] of Object.entries(gradleProperties))
      gradle.modResults.push({ type: 'property', key, value });
    return gradle;
  });

const withContactQueries: ConfigPlugin = (app) =>
  withAndroidManifest(app, (android) => {
    const intent = contactSchemes.map((scheme) => ({
      action: [{ $: { 'android:name': 'android.intent.action.VIEW' } }],
      data: [{ $: { 'android:scheme': scheme } }],
    }));
    const { manifest } = android.modResults;
    // Prebuild may run again on a manifest that already has them.
    if (!JSON.stringify(manifest.queries).includes(JSON.stringify(intent)))
      manifest.queries.push({ intent });
    return android;
  });

export default withContactQueries(withBuildSettings(config));

import { execFileSync } from 'node:child_process';
import { Platform } from 'react-native';

/** What `expo prebuild` would write, which takes neither SDK. */
function generatedFiles() {
  const command = [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'];
  const printed = execFileSync(process.execPath, command, {
    cwd: `${__dirname}/../..`,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
  return JSON.parse(printed)._internal.modResults[Platform.OS];
}

if (Platform.OS === 'ios') {
  test('the iOS project has the scene life cycle, the background task and our splash', () => {
    const { infoPlist, splashScreenStoryboard } = generatedFiles();
    expect(infoPlist).toMatchObject({
      UIApplicationSceneManifest: {
        UISceneConfigurations: {
          UIWindowSceneSessionRoleApplication: [
            { UISceneDelegateClassName: 'EXExpoAppSceneDelegate' },
          ],
        },
      },
      UIBackgroundModes: expect.arrayContaining(['processing']),
      BGTaskSchedulerPermittedIdentifiers: ['com.expo.modules.backgroundtask.processing'],
    });
    expect(JSON.stringify(splashScreenStoryboard)).toContain('SplashScreenLogo');
  });
} else {
  test('the Android project has our splash, and stays out of cloud backups', () => {
    const { colors, manifest } = generatedFiles();
    expect(colors.resources.color).toContainEqual({
      $: { name: 'splashscreen_background' },
      _: '#006e94',
    });
    expect(manifest.manifest.application[0].$['android:allowBackup']).toBe('false');
  });
}

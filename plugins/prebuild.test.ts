import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import packageLock from '../package-lock.json';

const projectDirectory = mkdtempSync(path.join(tmpdir(), 'gradebook-prebuild-'));

beforeAll(() => {
  for (const name of [
    'app.config.ts',
    'package.json',
    'tsconfig.json',
    'index.ts',
    'assets',
    'plugins',
  ]) {
    cpSync(name, path.join(projectDirectory, name), { recursive: true });
  }
  symlinkSync(path.resolve('node_modules'), path.join(projectDirectory, 'node_modules'));
  const template = path.resolve('node_modules/expo/template.tgz');
  const prebuildArguments = ['prebuild', '--no-install', '--template', template];
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...prebuildArguments], {
    cwd: projectDirectory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'pipe',
  });
}, 180_000);

afterAll(() => rmSync(projectDirectory, { recursive: true }));

function readGeneratedFile(relativePath: string) {
  return readFileSync(path.join(projectDirectory, relativePath), 'utf8').replace(/>\s+</g, '><');
}

describe('Android', () => {
  const readManifest = () => readGeneratedFile('android/app/src/main/AndroidManifest.xml');

  test.each([
    ['disables cloud backup', 'android:allowBackup="false"'],
    ['applies the extraction rules', 'android:dataExtractionRules="@xml/data_extraction_rules"'],
    ['allows only HTTPS', 'android:usesCleartextTraffic="false"'],
    ['disables update checks', 'expo.modules.updates.ENABLED" android:value="false"'],
    ["removes ML Kit's metrics transport", 'TransportBackendDiscovery" tools:node="remove"'],
  ])('the manifest %s', (_description, expectedText) => {
    expect(readManifest()).toContain(expectedText);
  });

  test.each(['cloud-backup', 'device-transfer'])(
    'the rules exclude app files from %s',
    (section) => {
      const rules = readGeneratedFile('android/app/src/main/res/xml/data_extraction_rules.xml');

      expect(rules).toContain(
        `<${section}><exclude domain="root" path="." /><exclude domain="file" path="." />`,
      );
    },
  );

  test('the app and its libraries request only the permissions in use', () => {
    const libraryManifests = Object.keys(packageLock.packages)
      .map((packagePath) => path.join(packagePath, 'android/src/main/AndroidManifest.xml'))
      .filter((file) => file.startsWith('node_modules') && existsSync(file));
    const manifests = [
      readManifest(),
      ...libraryManifests.map((file) => readFileSync(file, 'utf8')),
    ];
    const tags = manifests.flatMap((manifest) => manifest.match(/<uses-permission[^>]+>/g) ?? []);
    const getName = (tag) => /permission\.(\w+)/.exec(tag)[1];
    const removedNames = tags.filter((tag) => tag.includes('tools:node="remove"')).map(getName);

    const names = new Set(tags.map(getName).filter((name) => !removedNames.includes(name)));

    expect([...names].sort()).toEqual([
      'ACCESS_NETWORK_STATE',
      'CAMERA',
      // expo-screen-capture, which covers the app switcher, fails to start without this one.
      'DETECT_SCREEN_CAPTURE',
      'INTERNET',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
      'VIBRATE',
    ]);
  });
});

describe('iOS', () => {
  const readInfoPlist = () => readGeneratedFile('ios/Gradebook/Info.plist');

  test('the app delegate excludes Documents from backup at launch', () => {
    expect(readGeneratedFile('ios/Gradebook/AppDelegate.swift')).toMatch(
      /didFinishLaunchingWithOptions[^}]+documentDirectory[^}]+isExcludedFromBackup = true/,
    );
  });

  test('the app delegate disables the URL cache at launch', () => {
    expect(readGeneratedFile('ios/Gradebook/AppDelegate.swift')).toMatch(
      /didFinishLaunchingWithOptions[^}]+URLCache\(memoryCapacity: 0, diskCapacity: 0\)/,
    );
  });

  test('only the camera and Face ID have a usage description', () => {
    expect(
      readInfoPlist()
        .match(/NS\w+(?=UsageDescription)/g)
        .sort(),
    ).toEqual(['NSCamera', 'NSFaceID']);
  });

  test('transport security has no exception', () => {
    expect(readInfoPlist()).toContain(
      '<key>NSAppTransportSecurity</key><dict><key>NSAllowsArbitraryLoads</key><false/></dict>',
    );
  });

  test('an iPad rotates', () => {
    expect(readInfoPlist()).toMatch(/Orientations~ipad<\/key><array>(<string>\w+<\/string>){4}</);
  });

  test.each([
    ['no tracking', '<key>NSPrivacyTracking</key><false/>'],
    ['no collected data', '<key>NSPrivacyCollectedDataTypes</key><array/>'],
    ['its use of file timestamps', 'NSPrivacyAccessedAPICategoryFileTimestamp'],
  ])('the privacy manifest declares %s', (_description, expectedText) => {
    expect(readGeneratedFile('ios/Gradebook/PrivacyInfo.xcprivacy')).toContain(expectedText);
  });

  test('update checks are disabled', () => {
    expect(readGeneratedFile('ios/Gradebook/Supporting/Expo.plist')).toContain(
      '<key>EXUpdatesEnabled</key><false/>',
    );
  });

  test('text recognition uses Apple Vision instead of ML Kit', () => {
    expect(readGeneratedFile('ios/Podfile')).toContain("ENV['EXPO_MLKIT_OCR_DISABLE_MLKIT'] = '1'");
  });
});

test('no analytics, update or crash-reporting package is installed', () => {
  const reportingPattern =
    /expo-(updates|insights|observe|app-metrics|eas-client)|sentry|bugsnag|crashlytics|analytics|amplitude|posthog|datadog/;
  const productionPaths = Object.entries(packageLock.packages).flatMap(([packagePath, { dev }]) =>
    dev ? [] : packagePath,
  );

  expect(productionPaths.filter((packagePath) => reportingPattern.test(packagePath))).toEqual([]);
});

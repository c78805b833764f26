/** Generates the iOS and Android projects from `mobile/app.json`, which needs neither SDK. */
import { execFile } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { cp, mkdtemp, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

const MOBILE_DIRECTORY = path.join(import.meta.dirname, '../mobile');
const MODULES_DIRECTORY = path.join(import.meta.dirname, '../node_modules');
const INPUT_NAMES = ['app.json', 'package.json', 'assets', 'plugins'];
const MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';
const PLIST_PATH = 'ios/Lindero/Info.plist';

let projectDirectory;

beforeAll(async () => {
  projectDirectory = await mkdtemp(path.join(tmpdir(), 'lindero-prebuild-'));
  for (const name of INPUT_NAMES)
    await cp(path.join(MOBILE_DIRECTORY, name), path.join(projectDirectory, name), {
      recursive: true,
    });
  await symlink(MODULES_DIRECTORY, path.join(projectDirectory, 'node_modules'));
  await promisify(execFile)(
    process.execPath,
    ['node_modules/expo/bin/cli', 'prebuild', '--no-install'],
    {
      cwd: projectDirectory,
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  );
});

afterAll(() => rm(projectDirectory, { recursive: true }));

function readProjectFile(filePath) {
  return readFileSync(path.join(projectDirectory, filePath), 'utf8');
}

/** Gradle merges the manifest of each dependency into the app's, less what the app removes. */
function listMergedPermissions() {
  const libraryManifests = Object.keys(JSON.parse(readProjectFile('package.json')).dependencies)
    .map((name) => path.join(MODULES_DIRECTORY, name, 'android/src/main/AndroidManifest.xml'))
    .filter((manifestPath) => existsSync(manifestPath))
    .map((manifestPath) => readFileSync(manifestPath, 'utf8'));
  const xml = [readProjectFile(MANIFEST_PATH), ...libraryManifests].join('');
  const names = new Set(xml.match(/(?<="android\.permission\.)\w+/g));
  return [...names].filter((name) => !xml.includes(`${name}" tools:node="remove"`)).sort();
}

describe('the Android project', () => {
  test('declares only the permissions in use', () => {
    expect(listMergedPermissions()).toEqual([
      'ACCESS_NETWORK_STATE',
      'CAMERA',
      // expo-screen-capture registers a callback at launch, which throws without it.
      'DETECT_SCREEN_CAPTURE',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
      'VIBRATE',
      // Firebase Messaging holds one while it delivers a push.
      'WAKE_LOCK',
      // expo-image-picker needs it to open the camera before Android 10.
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test('opens lindero:// links', () => {
    expect(readProjectFile(MANIFEST_PATH)).toContain('<data android:scheme="lindero"/>');
  });

  test('turns cloud backup off', () => {
    expect(readProjectFile(MANIFEST_PATH)).toContain('android:allowBackup="false"');
  });

  test('restricts the transfer to a new phone, which ignores allowBackup', () => {
    expect(readProjectFile(MANIFEST_PATH)).toContain('android:dataExtractionRules');
  });
});

describe('the iOS project', () => {
  test('has a Spanish text for each permission of a release build', () => {
    const matches = readProjectFile(PLIST_PATH).matchAll(
      /NS(\w+)UsageDescription<\/key>\s*<string>([^<]+)/g,
    );

    expect(Object.fromEntries([...matches].map(([, name, text]) => [name, text]))).toEqual({
      Camera: expect.stringMatching(/^Lindero usa la cámara/),
      FaceID: expect.stringMatching(/^Lindero usa Face ID/),
      PhotoLibrary: expect.stringMatching(/^Lindero abre tus fotos/),
      // A build phase of expo-dev-launcher deletes this key from a release, if it has this text.
      LocalNetwork: expect.stringMatching(/^Expo Dev Launcher/),
    });
  });

  test('opens lindero:// links', () => {
    expect(readProjectFile(PLIST_PATH)).toMatch(
      /CFBundleURLSchemes<\/key>\s*<array>\s*<string>lindero</,
    );
  });

  test('excludes the document directory from backups', () => {
    expect(readProjectFile('ios/Lindero/AppDelegate.swift')).toContain(
      'isExcludedFromBackup = true',
    );
  });
});

import assert from 'node:assert/strict';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { AndroidConfig } from 'expo/config-plugins';

import { runExpo } from './expoCli';

const ALLOWED_PERMISSIONS = ['CAMERA', 'INTERNET', 'VIBRATE'];
const REMOVED_PERMISSIONS = [
  'BIND_GET_INSTALL_REFERRER_SERVICE',
  'READ_EXTERNAL_STORAGE',
  'RECEIVE',
  'RECORD_AUDIO',
  'SYSTEM_ALERT_WINDOW',
  'WRITE_EXTERNAL_STORAGE',
];

function generateNativeProjects(directory: string): void {
  for (const name of ['package.json', 'app.config.ts', 'assets', 'plugins']) {
    cpSync(name, path.join(directory, name), { recursive: true });
  }
  symlinkSync(path.resolve('node_modules'), path.join(directory, 'node_modules'), 'junction');
  runExpo(['prebuild', '--no-install'], directory);
}

async function checkAndroidManifest(directory: string): Promise<void> {
  const manifestPath = path.join(directory, 'android/app/src/main/AndroidManifest.xml');
  const androidManifest = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
  const listPermissions = (isRemoved: boolean): (string | undefined)[] =>
    (androidManifest.manifest['uses-permission'] ?? [])
      .filter(({ $ }) => ($['tools:node'] === 'remove') === isRemoved)
      .map(({ $ }) => $['android:name'].split('.').at(-1))
      .sort();
  assert.deepEqual(listPermissions(false), ALLOWED_PERMISSIONS);
  assert.deepEqual(listPermissions(true), REMOVED_PERMISSIONS);

  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(androidManifest);
  assert.equal(application.$['android:allowBackup'], 'false');
  assert.deepEqual(
    application.service?.map(({ $ }) => $),
    [
      {
        'android:name':
          'com.google.android.datatransport.runtime.backends.TransportBackendDiscovery',
        'tools:node': 'remove',
      },
    ],
  );
}

function checkIosProject(directory: string): void {
  const readProjectFile = (name: string): string =>
    readFileSync(path.join(directory, 'ios/Tideover', name), 'utf8');
  assert.doesNotMatch(readProjectFile('Tideover.entitlements'), /<key>/);
  assert.deepEqual(readProjectFile('Info.plist').match(/NS\w+UsageDescription/g), [
    'NSCameraUsageDescription',
  ]);
  assert.match(
    readProjectFile('Supporting/de.lproj/InfoPlist.strings'),
    /NSCameraUsageDescription.*Kamera/,
  );
}

async function checkNativeProjects(): Promise<void> {
  const directory = mkdtempSync(path.join(tmpdir(), 'tideover-'));
  try {
    generateNativeProjects(directory);
    await checkAndroidManifest(directory);
    checkIosProject(directory);
    console.log(
      'Native projects: permissions, allowBackup, services and entitlements are as expected',
    );
  } finally {
    rmSync(directory, { recursive: true });
  }
}

void checkNativeProjects();

/** Checks the iOS and Android projects that `expo prebuild` generates from app.config.ts. */
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, test } from 'node:test';

const ANDROID_MANIFEST = 'android/app/src/main/AndroidManifest.xml';
const INFO_PLIST = 'ios/Repbook/Info.plist';

const projectDirectory = mkdtempSync(path.join(tmpdir(), 'repbook-prebuild-'));

function readOutput(relativePath) {
  return readFileSync(path.join(projectDirectory, relativePath), 'utf8');
}

function findMatches(relativePath, pattern) {
  return [...readOutput(relativePath).matchAll(pattern)].map(([, name]) => name).sort();
}

before(() => {
  for (const name of ['app.config.ts', 'package.json', 'assets']) {
    cpSync(name, path.join(projectDirectory, name), { recursive: true });
  }
  symlinkSync(path.resolve('node_modules'), path.join(projectDirectory, 'node_modules'));
  execFileSync('npx', ['expo', 'prebuild', '--no-install'], {
    cwd: projectDirectory,
    stdio: 'pipe',
  });
});

after(() => rmSync(projectDirectory, { recursive: true }));

test('Android requests only the permissions that the app uses', () => {
  const requestedPattern = /"android\.permission\.(\w+)"(?![^>]*tools:node="remove")/g;

  assert.deepEqual(findMatches(ANDROID_MANIFEST, requestedPattern), [
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'CAMERA',
    'INTERNET',
    'USE_BIOMETRIC',
    'USE_FINGERPRINT',
    'VIBRATE',
  ]);
});

test('Android backup is off', () => {
  assert.match(readOutput(ANDROID_MANIFEST), /android:allowBackup="false"/);
});

test('an Android release allows no cleartext traffic', () => {
  assert.doesNotMatch(readOutput(ANDROID_MANIFEST), /usesCleartextTraffic="true"/);
});

test('Android builds SQLCipher', () => {
  assert.match(readOutput('android/gradle.properties'), /^expo\.sqlite\.useSQLCipher=true$/m);
});

test('iOS builds SQLCipher', () => {
  const properties = JSON.parse(readOutput('ios/Podfile.properties.json'));

  assert.equal(properties['expo.sqlite.useSQLCipher'], 'true');
});

test('iOS has a purpose string only for the permissions that the app uses', () => {
  assert.deepEqual(findMatches(INFO_PLIST, /<key>NS(\w+)UsageDescription</g), [
    'Camera',
    'FaceID',
    'LocationWhenInUse',
  ]);
});

test('iOS allows no arbitrary cleartext traffic', () => {
  assert.match(readOutput(INFO_PLIST), /NSAllowsArbitraryLoads<\/key>\s*<false\/>/);
});

test('the iOS privacy manifest declares location, user content, identifiers and usage data', () => {
  const manifest = readOutput('ios/Repbook/PrivacyInfo.xcprivacy');

  for (const type of ['PreciseLocation', 'PhotosorVideos', 'UserID', 'ProductInteraction']) {
    assert.match(manifest, new RegExp(`NSPrivacyCollectedDataType${type}`));
  }
});

/** Checks what `expo export` puts in the release bundles. */
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, describe, test } from 'node:test';

import testLogins from '../dev/test-logins.json';

const MAX_ANDROID_BUNDLE_BYTES = 6_250_000;
// The Hermes compiler has no Linux build for Arm.
const HAS_HERMES_COMPILER = !(process.platform === 'linux' && process.arch === 'arm64');

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'repbook-export-'));

function readOutput(relativePath) {
  return readFileSync(path.join(outputDirectory, relativePath));
}

function getBundlePath(platform) {
  return JSON.parse(readOutput('metadata.json')).fileMetadata[platform].bundle;
}

function listSources(platform) {
  return JSON.parse(readOutput(`${getBundlePath(platform)}.map`)).sources;
}

before(() => {
  const bytecodeFlags = HAS_HERMES_COMPILER ? [] : ['--no-bytecode'];
  execFileSync(
    'npx',
    ['expo', 'export', '--source-maps', '--output-dir', outputDirectory, ...bytecodeFlags],
    { env: { ...process.env, EXPO_PUBLIC_API_URL: 'https://repbook.example.com' } },
  );
});

after(() => rmSync(outputDirectory, { recursive: true }));

test('the Android bundle is within its size limit', { skip: !HAS_HERMES_COMPILER }, (context) => {
  const byteCount = readOutput(getBundlePath('android')).length;
  context.diagnostic(`${byteCount} bytes`);

  assert.ok(
    byteCount <= MAX_ANDROID_BUNDLE_BYTES,
    `The bundle has ${byteCount} bytes; the limit is ${MAX_ANDROID_BUNDLE_BYTES}.`,
  );
});

for (const platform of ['ios', 'android']) {
  describe(`${platform} bundle`, () => {
    test('contains the native adapters', () => {
      assert.ok(listSources(platform).includes('/src/device/native/dependencies.ts'));
    });

    test('contains no development file or library', () => {
      const pattern = /^\/(dev|tests|e2e)\/|\/node_modules\/(react-native-web|sql\.js|@noble)\//;

      assert.deepEqual(
        listSources(platform).filter((source) => pattern.test(source)),
        [],
      );
    });

    test('contains no test login', () => {
      const bundle = readOutput(getBundlePath(platform));
      const secrets = Object.values(testLogins.advisors)
        .flatMap(({ userId, password, totpSecret }) => [userId, password, totpSecret])
        .concat(testLogins.backOfficeApiKey);

      assert.deepEqual(
        secrets.filter((secret) => secret && bundle.includes(secret)),
        [],
      );
    });
  });
}

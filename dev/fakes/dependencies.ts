import type { AxiosAdapter } from 'axios';

import type { Dependencies } from '@/device/dependencies';

import { version } from '../../package.json';
import { createFakeArticleView, type FakeArticleView } from './article-view';
import { createFakeBiometrics, type FakeBiometrics } from './biometrics';
import { createFakeCamera, type FakeCamera } from './camera';
import { createFakeCrashReporter, type FakeCrashReporter } from './crash-reporter';
import { createFakeCryptography } from './cryptography';
import type { FakeDisk } from './disk';
import { createFakeFileStore } from './file-store';
import { createFakeGeolocation, type FakeGeolocation } from './geolocation';
import { createFakeHaptics, type FakeHaptics } from './haptics';
import { createFakeHttpAdapter } from './http-adapter';
import { createFakeImageEditor } from './image-editor';
import { createFakeKeyValueStore, createFakeSecureStore } from './key-value-store';
import { createFakeLifecycle, type FakeLifecycle } from './lifecycle';
import { createFakeLinking, type FakeLinking } from './linking';
import { createFakeNetwork, type FakeNetwork } from './network';
import { createFakeNotifications, type FakeNotifications } from './notifications';
import { createFakeScreenPrivacy, type FakeScreenPrivacy } from './screen-privacy';
import { createFakeSocketOpener, type FakeSocketOpener } from './socket';
import { createFakeSqlite, type FakeSqlite } from './sqlite';

/** The dependencies, with the controls that each fake adds for tests and the preview's console. */
export interface FakeDependencies extends Dependencies {
  disk: FakeDisk;
  ArticleView: FakeArticleView;
  biometrics: FakeBiometrics;
  camera: FakeCamera;
  crashReporter: FakeCrashReporter;
  geolocation: FakeGeolocation;
  haptics: FakeHaptics;
  lifecycle: FakeLifecycle;
  linking: FakeLinking;
  network: FakeNetwork;
  notifications: FakeNotifications;
  openSocket: FakeSocketOpener;
  screenPrivacy: FakeScreenPrivacy;
  sqlite: FakeSqlite;
}

interface FakeDeviceOptions {
  apiUrl: string;
  disk: FakeDisk;
  httpTransport: AxiosAdapter;
}

export function createFakeDependencies(options: FakeDeviceOptions): FakeDependencies {
  const { apiUrl, disk, httpTransport } = options;
  const network = createFakeNetwork();
  return {
    apiUrl,
    appVersion: version,
    disk,
    ArticleView: createFakeArticleView(),
    biometrics: createFakeBiometrics(disk),
    camera: createFakeCamera(disk),
    crashReporter: createFakeCrashReporter(),
    cryptography: createFakeCryptography(),
    fileStore: createFakeFileStore(disk),
    geolocation: createFakeGeolocation(),
    haptics: createFakeHaptics(),
    httpAdapter: createFakeHttpAdapter(httpTransport, network),
    imageEditor: createFakeImageEditor(),
    keyValueStore: createFakeKeyValueStore(disk),
    lifecycle: createFakeLifecycle(),
    linking: createFakeLinking(),
    network,
    notifications: createFakeNotifications(),
    openSocket: createFakeSocketOpener(),
    screenPrivacy: createFakeScreenPrivacy(),
    secureStore: createFakeSecureStore(disk),
    sqlite: createFakeSqlite(disk),
  };
}

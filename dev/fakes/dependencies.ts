import type { AxiosAdapter } from 'axios';

import type { Dependencies } from '@/device/dependencies';

import { version } from '../../package.json';
import { createFakeArticleView } from './article-view';
import { createFakeBiometrics } from './biometrics';
import { createFakeCamera } from './camera';
import { createFakeCrashReporter } from './crash-reporter';
import { createFakeCryptography } from './cryptography';
import type { FakeDisk } from './disk';
import { createFakeFileStore } from './file-store';
import { createFakeGeolocation } from './geolocation';
import { createFakeHaptics } from './haptics';
import { createFakeHttpAdapter } from './http-adapter';
import { createFakeImageEditor } from './image-editor';
import { createFakeKeyValueStore, createFakeSecureStore } from './key-value-store';
import { createFakeLifecycle } from './lifecycle';
import { createFakeLinking } from './linking';
import { createFakeNetwork } from './network';
import { createFakeNotifications } from './notifications';
import { createFakeScreenPrivacy } from './screen-privacy';
import { createFakeSocketOpener } from './socket';
import { createFakeSqlite } from './sqlite';

/** The dependencies, with the controls that each fake adds for tests and the preview's console. */
export interface FakeDependencies extends Dependencies {
  disk: FakeDisk;
  ArticleView: ReturnType<typeof createFakeArticleView>;
  biometrics: ReturnType<typeof createFakeBiometrics>;
  camera: ReturnType<typeof createFakeCamera>;
  crashReporter: ReturnType<typeof createFakeCrashReporter>;
  fileStore: ReturnType<typeof createFakeFileStore>;
  geolocation: ReturnType<typeof createFakeGeolocation>;
  haptics: ReturnType<typeof createFakeHaptics>;
  lifecycle: ReturnType<typeof createFakeLifecycle>;
  linking: ReturnType<typeof createFakeLinking>;
  network: ReturnType<typeof createFakeNetwork>;
  notifications: ReturnType<typeof createFakeNotifications>;
  openSocket: ReturnType<typeof createFakeSocketOpener>;
  screenPrivacy: ReturnType<typeof createFakeScreenPrivacy>;
  sqlite: ReturnType<typeof createFakeSqlite>;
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

import type { AxiosAdapter } from 'axios';
import { createContext, use } from 'react';

import type { ArticleView } from './article-view';
import type { Biometrics } from './biometrics';
import type { Camera } from './camera';
import type { CrashReporter } from './crash-reporter';
import type { Cryptography } from './cryptography';
import type { FileStore } from './file-store';
import type { Geolocation } from './geolocation';
import type { Haptics } from './haptics';
import type { ImageEditor } from './image-editor';
import type { KeyValueStore } from './key-value-store';
import type { Lifecycle } from './lifecycle';
import type { Linking } from './linking';
import type { Network } from './network';
import type { Notifications } from './notifications';
import type { ScreenPrivacy } from './screen-privacy';
import type { OpenSocket } from './socket';
import type { Sqlite } from './sqlite';

/** Everything outside the app's own code. An entry point passes it to `registerApplication`. */
export interface Dependencies {
  apiUrl: string;
  appVersion: string;
  ArticleView: ArticleView;
  biometrics: Biometrics;
  camera: Camera;
  crashReporter: CrashReporter;
  cryptography: Cryptography;
  fileStore: FileStore;
  geolocation: Geolocation;
  haptics: Haptics;
  httpAdapter: AxiosAdapter;
  imageEditor: ImageEditor;
  /** Unencrypted storage. */
  keyValueStore: KeyValueStore;
  lifecycle: Lifecycle;
  linking: Linking;
  network: Network;
  notifications: Notifications;
  openSocket: OpenSocket;
  screenPrivacy: ScreenPrivacy;
  /** The Keychain or Keystore, for items that need no biometric prompt. */
  secureStore: KeyValueStore;
  sqlite: Sqlite;
}

export const DependenciesContext = createContext<Dependencies | null>(null);

export function useDependencies(): Dependencies {
  const dependencies = use(DependenciesContext);
  if (!dependencies) throw new Error('useDependencies requires a DependenciesContext provider');
  return dependencies;
}

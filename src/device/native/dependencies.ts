import AsyncStorage from '@react-native-async-storage/async-storage';
import { getAdapter } from 'axios';

import type { Dependencies } from '../dependencies';
import { openSocketIo } from '../socket';
import { createNativeArticleView } from './article-view';
import { createNativeBiometrics } from './biometrics';
import { createNativeCamera } from './camera';
import { readConfiguration } from './configuration';
import { createNativeCrashReporter } from './crash-reporter';
import { createNativeCryptography } from './cryptography';
import { createNativeFileStore } from './file-store';
import { createNativeGeolocation } from './geolocation';
import { createNativeHaptics } from './haptics';
import { createNativeImageEditor } from './image-editor';
import { createNativeLifecycle } from './lifecycle';
import { createNativeLinking } from './linking';
import { createNativeNetwork } from './network';
import { createNativeNotifications } from './notifications';
import { createNativeScreenPrivacy } from './screen-privacy';
import { createNativeSecureStore } from './secure-store';
import { createNativeSqlite } from './sqlite';

export function createNativeDependencies(): Dependencies {
  return {
    ...readConfiguration(),
    ArticleView: createNativeArticleView(),
    biometrics: createNativeBiometrics(),
    camera: createNativeCamera(),
    crashReporter: createNativeCrashReporter(),
    cryptography: createNativeCryptography(),
    fileStore: createNativeFileStore(),
    geolocation: createNativeGeolocation(),
    haptics: createNativeHaptics(),
    // Expo's global fetch cannot upload React Native's `{ uri }` form parts.
    httpAdapter: getAdapter('xhr'),
    imageEditor: createNativeImageEditor(),
    keyValueStore: AsyncStorage,
    lifecycle: createNativeLifecycle(),
    linking: createNativeLinking(),
    network: createNativeNetwork(),
    notifications: createNativeNotifications(),
    openSocket: openSocketIo,
    screenPrivacy: createNativeScreenPrivacy(),
    secureStore: createNativeSecureStore(),
    sqlite: createNativeSqlite(),
  };
}

import Constants from 'expo-constants';

import type { Dependencies } from '../dependencies';

export function readConfiguration(): Pick<Dependencies, 'apiUrl' | 'appVersion'> {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL is not set');
  if (!__DEV__ && !apiUrl.startsWith('https://')) {
    throw new Error(`EXPO_PUBLIC_API_URL must use HTTPS in a release build, but is "${apiUrl}"`);
  }
  return { apiUrl, appVersion: Constants.expoConfig?.version ?? '' };
}

import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';

import type { Geolocation } from '../geolocation';

export function createNativeGeolocation(): Geolocation {
  return {
    getPermission: async () => (await getForegroundPermissionsAsync()).status,
    requestPermission: async () => (await requestForegroundPermissionsAsync()).status,
    async getCoordinates() {
      const { coords } = await getCurrentPositionAsync({
        accuracy: Accuracy.Balanced,
        // Android would otherwise interrupt capture to offer better accuracy.
        mayShowUserSettingsDialog: false,
      });
      return { latitude: coords.latitude, longitude: coords.longitude };
    },
  };
}

import type { Geolocation, LocationPermission } from '@/device/geolocation';

export interface FakeGeolocation extends Geolocation {
  permission: LocationPermission;
  /** What the advisor answers to the system prompt. */
  promptAnswer: LocationPermission;
  promptCount: number;
}

export function createFakeGeolocation(): FakeGeolocation {
  const geolocation: FakeGeolocation = {
    permission: 'undetermined',
    promptAnswer: 'granted',
    promptCount: 0,
    getPermission: async () => geolocation.permission,
    async requestPermission() {
      geolocation.promptCount += 1;
      geolocation.permission = geolocation.promptAnswer;
      return geolocation.permission;
    },
    async getCoordinates() {
      if (geolocation.permission !== 'granted') throw new Error('Location permission is required');
      return { latitude: 37.5072, longitude: -122.2605 };
    },
  };
  return geolocation;
}

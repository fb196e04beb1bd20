import type { Coordinates } from '@/domain/deposit-draft';

export type LocationPermission = 'granted' | 'denied' | 'undetermined';

export interface Geolocation {
  getPermission(): Promise<LocationPermission>;
  requestPermission(): Promise<LocationPermission>;
  /** Can take many seconds. Rejects when location services are off. */
  getCoordinates(): Promise<Coordinates>;
}

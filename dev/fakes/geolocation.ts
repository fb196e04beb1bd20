import type { Geolocation } from '@/device/geolocation';

export function createFakeGeolocation(): Geolocation {
  return null;
}

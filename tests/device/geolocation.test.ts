import { getCurrentPositionAsync } from 'expo-location';

import { createNativeGeolocation } from '@/device/native/geolocation';

jest.mock('expo-location', () => ({ Accuracy: {}, getCurrentPositionAsync: jest.fn() }));

test('geolocation reports latitude and longitude only', async () => {
  getCurrentPositionAsync.mockResolvedValue({ coords: { latitude: 1, longitude: 2, speed: 3 } });

  expect(await createNativeGeolocation().getCoordinates()).toEqual({ latitude: 1, longitude: 2 });
});

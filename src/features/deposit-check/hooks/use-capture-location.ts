import { useEffect, useEffectEvent, useState } from 'react';

import { useDependencies } from '@/device/dependencies';
import type { Geolocation } from '@/device/geolocation';
import type { Coordinates } from '@/domain/deposit-draft';

/** Prompts only if the advisor has never answered. Android would allow a second prompt. */
async function findCoordinates(geolocation: Geolocation): Promise<Coordinates | null> {
  let permission = await geolocation.getPermission();
  if (permission === 'undetermined') permission = await geolocation.requestPermission();
  return permission === 'granted' ? geolocation.getCoordinates() : null;
}

/**
 * Returns a function whose first call looks for the phone's position in the background.
 * `onLocated` is not called after a denial, a failure or unmounting.
 */
export function useCaptureLocation(onLocated: (coordinates: Coordinates) => void): () => void {
  const { geolocation } = useDependencies();
  const [isRequested, setIsRequested] = useState(false);
  const reportCoordinates = useEffectEvent(onLocated);

  useEffect(() => {
    if (!isRequested) return;
    let isMounted = true;
    void findCoordinates(geolocation)
      .catch(() => null)
      .then((coordinates) => {
        if (coordinates && isMounted) reportCoordinates(coordinates);
      });
    return () => {
      isMounted = false;
    };
  }, [geolocation, isRequested]);

  return () => setIsRequested(true);
}

import { useEffect, useState } from 'react';

import { useDependencies } from '@/device/dependencies';

/** Asks for the camera, and notices a change made in Settings. Null until the advisor answers. */
export function useCameraPermission(): boolean | null {
  const { camera, lifecycle } = useDependencies();
  const [isGranted, setIsGranted] = useState<boolean | null>(null);

  useEffect(() => {
    // Android runs one permission request at a time, and the one for location may be open.
    camera
      .hasPermission()
      .then((hasPermission) => hasPermission || camera.requestPermission())
      .then(setIsGranted, () => setIsGranted(false));
    return lifecycle.subscribe((isActive) => {
      if (isActive) void camera.hasPermission().then(setIsGranted);
    });
  }, [camera, lifecycle]);

  return isGranted;
}

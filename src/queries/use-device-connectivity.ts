import { useEffect } from 'react';

import { useDependencies } from '@/device/dependencies';
import { setDeviceConnected } from '@/store/connectivity';
import { useAppDispatch } from '@/store/hooks';

/** Mirrors the phone's network state into the store. */
export function useDeviceConnectivity(): void {
  const { network } = useDependencies();
  const dispatch = useAppDispatch();
  useEffect(() => {
    const report = (isConnected: boolean): void => void dispatch(setDeviceConnected(isConnected));
    void network.isConnected().then(report);
    return network.subscribe(report);
  }, [dispatch, network]);
}

import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Makes Android's back button call `onBack` instead of navigating. The last one enabled wins. */
export function useAndroidBack(onBack: () => void, { isEnabled = true } = {}): void {
  const handleBackPress = useEffectEvent(onBack);
  useEffect(() => {
    if (Platform.OS !== 'android' || !isEnabled) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBackPress();
      return true;
    });
    return () => subscription.remove();
  }, [isEnabled]);
}

import type { Haptics } from '@/device/haptics';

export interface FakeHaptics extends Haptics {
  playedEffects: string[];
}

export function createFakeHaptics(): FakeHaptics {
  const playedEffects: string[] = [];
  return {
    playedEffects,
    playSelection: () => void playedEffects.push('selection'),
    playSuccess: () => void playedEffects.push('success'),
    playError: () => void playedEffects.push('error'),
  };
}

import { useCallback, useRef, useState } from 'react';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useDependencies } from '@/device/dependencies';

import type { ScrubIndex } from './use-scrub-gesture';

/** A year has a point for nearly every pixel, and a haptic for each would be a constant buzz. */
const MIN_HAPTIC_INTERVAL_MS = 70;

/** Copies `scrubIndex` into the state of the calling component alone, and plays the haptic. */
export function useScrubbedIndex(scrubIndex: ScrubIndex): number | null {
  const { haptics } = useDependencies();
  const [scrubbedIndex, setScrubbedIndex] = useState<number | null>(null);
  const lastHapticTimeRef = useRef(0);

  const showIndex = useCallback(
    (index: number | null) => {
      setScrubbedIndex(index);
      if (index === null || Date.now() - lastHapticTimeRef.current < MIN_HAPTIC_INTERVAL_MS) return;
      lastHapticTimeRef.current = Date.now();
      haptics.playSelection();
    },
    [haptics],
  );

  useAnimatedReaction(
    () => scrubIndex.get(),
    (index, previousIndex) => {
      if (index !== previousIndex) scheduleOnRN(showIndex, index);
    },
  );
  return scrubbedIndex;
}

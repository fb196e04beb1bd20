import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 350;

/** Whether a row lacks the width for an icon as well as a name and an amount. */
export function useIsNarrowWindow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}

import { useWindowDimensions } from 'react-native';

/** Below this many unscaled points of width, a row's figures no longer fit beside its title. */
const MIN_TWO_COLUMN_WIDTH = 290;

/** Whether large text leaves too little width for two columns. */
export function useIsSingleColumn(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_TWO_COLUMN_WIDTH;
}

import { maskFigures } from '@/domain/numbers';
import { useAppSelector } from '@/store/hooks';

const MASK = '•••••';

export function useAreAmountsMasked(): boolean {
  return useAppSelector((state) => state.preferences.areAmountsMasked);
}

/**
 * Returns the function that every client amount and quantity passes through, accessibility
 * labels included. It replaces the text while amounts are hidden.
 */
export function useAmountMask(): (text: string) => string {
  const areAmountsMasked = useAreAmountsMasked();
  return (text) => (areAmountsMasked ? MASK : text);
}

/** Returns the function that masks the figures in free text while amounts are hidden. */
export function useFreeTextMask(): (text: string) => string {
  const maskAmount = useAmountMask();
  return (text) => maskFigures(text, maskAmount);
}

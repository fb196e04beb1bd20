import { useIsSingleColumn } from './use-is-single-column';

/** The `numberOfLines` that shows about as much large text as `lineCount` lines of regular text. */
export function useMaxLineCount(lineCount: number): number {
  return useIsSingleColumn() ? 2 * lineCount : lineCount;
}

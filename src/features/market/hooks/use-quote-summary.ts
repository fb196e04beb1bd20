import { summarizeQuote, type QuoteResult, type QuoteSummary } from '@/domain/quotes';
import { useLatestQuotes } from '@/queries/quotes';

/** Undefined until a request for `symbol` has settled. */
export function useQuoteSummary(symbol: string): QuoteResult<QuoteSummary> | undefined {
  return useLatestQuotes((quotes) => {
    const result = quotes[symbol];
    return typeof result === 'object' ? summarizeQuote(result) : result;
  });
}

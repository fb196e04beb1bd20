import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { normalizeSymbolInput } from '@/domain/watchlist';
import { QuoteScreen } from '@/features/market/quote-screen';

export default function QuoteRoute(): ReactElement {
  const { symbol } = useLocalSearchParams<{ symbol: string }>();
  return <QuoteScreen symbol={normalizeSymbolInput(symbol)} />;
}

import type { ReactElement } from 'react';

import { HeaderButton } from '@/components/ui/buttons';
import { isWatchableSymbol, validateNewSymbol } from '@/domain/watchlist';
import { useWatchlist } from '@/queries/watchlist';

import type { WatchlistEditor } from '../hooks/use-watchlist-editor';

interface WatchButtonProps {
  symbol: string;
  editor: WatchlistEditor;
}

/** The star. It renders nothing for a symbol that cannot be watched, such as a CUSIP. */
export function WatchButton({ symbol, editor }: WatchButtonProps): ReactElement | null {
  const watchlist = useWatchlist().data;
  if (!watchlist || !isWatchableSymbol(symbol)) return null;

  if (watchlist.includes(symbol)) {
    return (
      <HeaderButton
        icon="star"
        label="Remove from watchlist"
        isActive
        onPress={() => editor.removeSymbol(symbol, watchlist.indexOf(symbol))}
      />
    );
  }

  const addSymbol = (): void => {
    const validationMessage = validateNewSymbol(watchlist, symbol);
    if (validationMessage) editor.showError(validationMessage);
    else void editor.addSymbols([symbol]);
  };
  return <HeaderButton icon="star-outline" label="Add to watchlist" onPress={addSymbol} />;
}

import { useMemo, useState, type ReactElement } from 'react';

import type { Action } from '@/components/ui/banner';
import { Toast } from '@/components/ui/toast';
import { useDependencies } from '@/device/dependencies';
import { formatCount } from '@/domain/numbers';
import { insertSymbol, omitSymbol } from '@/domain/watchlist';
import { useUpdateWatchlist, type WatchlistUpdater } from '@/queries/watchlist';

export const SAVE_FAILURE_MESSAGE = 'Couldn’t save your watchlist on this phone. Try again.';

/** Its identity is stable, so that memoized rows can take it as a prop. */
export interface WatchlistEditor {
  /** Resolves with whether the symbols were saved. */
  addSymbols: (symbols: string[]) => Promise<boolean>;
  /** `index` is where an undo restores the symbol. */
  removeSymbol: (symbol: string, index: number) => void;
  moveSymbol: (symbol: string, toIndex: number) => void;
  showError: (message: string) => void;
}

interface ToastContent {
  message: string;
  action?: Action;
}

/** The watchlist's edits, and the toast that reports them. The caller renders the toast. */
export function useWatchlistEditor(): { editor: WatchlistEditor; toast: ReactElement | null } {
  const { haptics } = useDependencies();
  const { mutateAsync: updateWatchlist } = useUpdateWatchlist();
  const [toastContent, setToastContent] = useState<ToastContent | null>(null);

  const editor = useMemo((): WatchlistEditor => {
    function showError(message: string): void {
      haptics.playError();
      setToastContent({ message });
    }

    async function saveUpdate(
      update: WatchlistUpdater,
      successToast?: ToastContent,
    ): Promise<boolean> {
      setToastContent(null);
      try {
        await updateWatchlist(update);
      } catch {
        showError(SAVE_FAILURE_MESSAGE);
        return false;
      }
      haptics.playSelection();
      if (successToast) setToastContent(successToast);
      return true;
    }

    return {
      showError,
      addSymbols(symbols) {
        const subject = symbols.length === 1 ? symbols[0] : formatCount(symbols.length, 'symbol');
        return saveUpdate(
          (watchlist) => symbols.reduce((list, symbol) => insertSymbol(list, symbol), watchlist),
          { message: `${subject} added to your watchlist` },
        );
      },
      removeSymbol(symbol, index) {
        const undoRemoval = (): void =>
          void saveUpdate((watchlist) => insertSymbol(watchlist, symbol, index));
        void saveUpdate((watchlist) => omitSymbol(watchlist, symbol), {
          message: `${symbol} removed`,
          action: { label: 'Undo', onPress: undoRemoval },
        });
      },
      moveSymbol(symbol, toIndex) {
        void saveUpdate((watchlist) =>
          insertSymbol(omitSymbol(watchlist, symbol), symbol, toIndex),
        );
      },
    };
  }, [haptics, updateWatchlist]);

  const toast = toastContent && (
    <Toast key={toastContent.message} {...toastContent} onDismiss={() => setToastContent(null)} />
  );
  return { editor, toast };
}

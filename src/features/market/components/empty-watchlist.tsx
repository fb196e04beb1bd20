import type { ReactElement } from 'react';

import { LinkButton } from '@/components/ui/buttons';
import { EmptyState } from '@/components/ui/empty-state';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { suggestSymbols } from '@/domain/watchlist';
import { useHeldSymbols } from '@/queries/holdings';

import type { WatchlistEditor } from '../hooks/use-watchlist-editor';

const SUGGESTION_COUNT = 5;

interface EmptyWatchlistProps {
  editor: WatchlistEditor;
  onOpenSheet: () => void;
}

export function EmptyWatchlist({ editor, onOpenSheet }: EmptyWatchlistProps): ReactElement {
  const suggestedSymbols = suggestSymbols(useHeldSymbols().data?.values() ?? [], [])
    .slice(0, SUGGESTION_COUNT)
    .map(({ symbol }) => symbol);

  return (
    <ListGroup>
      <EmptyState
        icon="star-outline"
        title="Your watchlist is empty"
        message="Add a symbol to follow its price and see which clients hold it."
        action={{ label: 'Add a symbol', onPress: onOpenSheet }}
      />
      {suggestedSymbols.length > 0 && (
        <ListRow
          title="Most held by your clients"
          subtitle={suggestedSymbols.join(' · ')}
          trailing={
            <LinkButton label="Add all" onPress={() => void editor.addSymbols(suggestedSymbols)} />
          }
        />
      )}
    </ListGroup>
  );
}

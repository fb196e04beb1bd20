import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';

import type { Schemas } from '@/api/types';
import { HolderRow } from '@/components/holder-row';
import { LinkButton } from '@/components/ui/buttons';
import { Section } from '@/components/ui/headings';
import { ListGroup } from '@/components/ui/list-group';
import { ListSkeleton } from '@/components/ui/skeleton';
import { formatHolderCount } from '@/domain/securities';
import type { DataQuery } from '@/queries/data-query';

import { SectionError, SectionNotice } from './section-notice';

const ROW_COUNT = 3;

interface TopHoldersProps {
  symbol: string;
  query: DataQuery<Schemas['Holding'][]>;
}

export function TopHolders({ symbol, query }: TopHoldersProps): ReactElement {
  const router = useRouter();
  const holders = query.data;
  const openHolders = (): void =>
    router.push({ pathname: '/holders/[symbol]', params: { symbol } });

  function renderPlaceholder(): ReactElement {
    if (holders) {
      const message = `None of your clients holds ${symbol}.`;
      return <SectionNotice icon="account-search-outline" message={message} />;
    }
    if (!query.error) return <ListSkeleton rowCount={ROW_COUNT} hasIcons={false} />;
    return <SectionError message="Couldn’t load the holders." onRetry={query.refetch} />;
  }

  if (!holders?.length) return <Section title="Holders">{renderPlaceholder()}</Section>;
  return (
    <Section
      title={formatHolderCount(holders.length)}
      accessory={<LinkButton label="See all" onPress={openHolders} />}
    >
      <ListGroup>
        {holders.slice(0, ROW_COUNT).map((holder) => (
          <HolderRow key={holder.clientId} holder={holder} symbol={symbol} />
        ))}
      </ListGroup>
    </Section>
  );
}

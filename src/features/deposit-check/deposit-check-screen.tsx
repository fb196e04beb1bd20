import { useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { EmptyState } from '@/components/ui/empty-state';
import { QueryContent } from '@/components/ui/query-content';
import { ScreenLayout } from '@/components/ui/screen-layout';
import { copyDepositAmounts, createAllocation } from '@/domain/deposit-allocations';
import { getIneligibilityReason } from '@/domain/deposit-rules';
import { useClients } from '@/queries/clients';
import type { DataQuery } from '@/queries/data-query';
import { useDepositDrafts } from '@/queries/deposit-drafts';
import { useDeposit } from '@/queries/deposits';

import { AmountsSkeleton } from './components/amounts-skeleton';
import { DepositFlow } from './deposit-flow';

/** What the deposit starts from. With no parameter it starts empty. */
export type DepositCheckParameters = {
  draftId?: string;
  resubmitDepositId?: string;
  clientId?: string;
  accountId?: string;
};

export function DepositCheckScreen(parameters: DepositCheckParameters): ReactElement {
  const { draftId, resubmitDepositId, clientId, accountId } = parameters;
  if (draftId) return <ResumedFlow draftId={draftId} />;
  if (resubmitDepositId) return <ResubmissionFlow depositId={resubmitDepositId} />;
  if (clientId || accountId) return <PreselectedFlow clientId={clientId} accountId={accountId} />;
  return <DepositFlow />;
}

function ResumedFlow({ draftId }: { draftId: string }): ReactElement {
  return (
    <InitialData query={useDepositDrafts()}>
      {(drafts) => {
        const draft = drafts.find(({ id }) => id === draftId);
        return draft ? <DepositFlow initialFields={draft} /> : <MissingDraft />;
      }}
    </InitialData>
  );
}

function ResubmissionFlow({ depositId }: { depositId: string }): ReactElement {
  const clientsQuery = useClients();
  return (
    <InitialData query={useDeposit(depositId)}>
      {(deposit) => (
        <InitialData query={clientsQuery}>
          {(clients) => <DepositFlow initialFields={copyDepositAmounts(deposit, clients)} />}
        </InitialData>
      )}
    </InitialData>
  );
}

/** Selects the one eligible account that the parameters name, or else opens the picker on them. */
function PreselectedFlow({ clientId, accountId }: DepositCheckParameters): ReactElement {
  return (
    <InitialData query={useClients()}>
      {(clients) => {
        const client = clients.find(({ id, accountIds }) =>
          accountId ? accountIds.includes(accountId) : id === clientId,
        );
        if (!client) return <DepositFlow />;
        const allocations = client.accounts
          .filter((account) => !accountId || account.id === accountId)
          .filter((account) => getIneligibilityReason(account) === null)
          .map((account) => createAllocation(account, client.fullName));
        if (allocations.length === 1) return <DepositFlow initialFields={{ allocations }} />;
        return <DepositFlow initialAccountSearch={client.fullName} />;
      }}
    </InitialData>
  );
}

interface InitialDataProps<Data> {
  query: DataQuery<Data>;
  children: (data: Data) => ReactElement;
}

/** Renders from the query's first data only, so that a refetch cannot restart the flow. */
function InitialData<Data>({ query, children }: InitialDataProps<Data>): ReactElement {
  const [initialData, setInitialData] = useState(query.data);
  if (initialData !== undefined) return children(initialData);
  if (query.data !== undefined) setInitialData(query.data);
  return (
    <ScreenLayout title="Deposit check">
      <QueryContent query={query} skeleton={<AmountsSkeleton />}>
        {() => null}
      </QueryContent>
    </ScreenLayout>
  );
}

function MissingDraft(): ReactElement {
  const router = useRouter();
  return (
    <ScreenLayout title="Deposit check">
      <EmptyState
        icon="file-search-outline"
        tone="neutral"
        title="This draft is gone"
        message="It was submitted or discarded."
        action={{ label: 'Start a new deposit', onPress: () => router.replace('/deposit-check') }}
      />
    </ScreenLayout>
  );
}

import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/banner';
import { CHECK_SIDES, getClientNames, type DepositDraft } from '@/domain/deposit-draft';

import { describeWarning } from '../labels';

export function DraftWarnings({ draft }: { draft: DepositDraft }): ReactElement {
  const clientCount = getClientNames(draft).length;
  const photoWarnings = CHECK_SIDES.flatMap(
    (side) => draft.photos[side]?.warnings?.map((warning) => describeWarning(warning, side)) ?? [],
  );
  return (
    <>
      {photoWarnings.length > 0 && (
        <Banner
          tone="warning"
          title="The back office will take a closer look"
          message={photoWarnings.join(' ')}
        />
      )}
      {clientCount > 1 && (
        <Banner
          tone="warning"
          icon="account-multiple-outline"
          title={`This check is split across ${clientCount} clients`}
          message="Make sure that’s what the payer intended."
        />
      )}
    </>
  );
}

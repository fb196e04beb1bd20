import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';

import type { Schemas } from '@/api/types';
import { AmountText } from '@/components/ui/amount-text';
import { ListRow } from '@/components/ui/list-row';

import { useActivityFigures } from '../hooks/use-activity-figures';
import { ActivityKindTile } from './activity-kind-tile';

export function ActivityRow({ activity }: { activity: Schemas['Activity'] }): ReactElement {
  const router = useRouter();
  const { id: activityId, accountId, kind, symbol } = activity;
  const { description, amountProps } = useActivityFigures(activity);
  const isSymbolInDescription = activity.description.split(' ').some((word) => word === symbol);
  return (
    <ListRow
      leading={<ActivityKindTile kind={kind} />}
      title={kind}
      subtitle={
        isSymbolInDescription ? description : [symbol, description].filter(Boolean).join(' · ')
      }
      values={<AmountText {...amountProps} />}
      onPress={() =>
        router.push({
          pathname: '/accounts/[accountId]/activity/[activityId]',
          params: { accountId, activityId },
        })
      }
    />
  );
}

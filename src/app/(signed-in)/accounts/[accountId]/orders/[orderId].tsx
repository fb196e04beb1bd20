import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { OrderScreen } from '@/features/activity/order-screen';

export default function OrderRoute(): ReactElement {
  const params = useLocalSearchParams<{ accountId: string; orderId: string }>();
  return <OrderScreen {...params} />;
}

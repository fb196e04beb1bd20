import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { PositionScreen } from '@/features/accounts/position-screen';

export default function PositionRoute(): ReactElement {
  const params = useLocalSearchParams<{ accountId: string; symbol: string; positionId: string }>();
  return <PositionScreen {...params} />;
}

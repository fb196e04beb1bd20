import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { HoldersScreen } from '@/features/holders/holders-screen';

export default function HoldersRoute(): ReactElement {
  const { symbol } = useLocalSearchParams<{ symbol: string }>();
  return <HoldersScreen symbol={symbol} />;
}

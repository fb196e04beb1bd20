import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { DepositScreen } from '@/features/deposits/deposit-screen';

export default function DepositRoute(): ReactElement {
  const { depositId } = useLocalSearchParams<{ depositId: string }>();
  return <DepositScreen depositId={depositId} />;
}

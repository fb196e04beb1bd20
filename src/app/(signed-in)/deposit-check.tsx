import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import {
  DepositCheckScreen,
  type DepositCheckParameters,
} from '@/features/deposit-check/deposit-check-screen';

export default function DepositCheckRoute(): ReactElement {
  return <DepositCheckScreen {...useLocalSearchParams<DepositCheckParameters>()} />;
}

import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { AccountScreen } from '@/features/accounts/account-screen';

export default function AccountRoute(): ReactElement {
  const { accountId, tab } = useLocalSearchParams<{ accountId: string; tab?: string }>();
  return <AccountScreen accountId={accountId} requestedTab={tab} />;
}

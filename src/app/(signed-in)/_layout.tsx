import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { SheetHost } from '@/components/ui/sheet-host';
import { DepositUpdates } from '@/features/deposits/deposit-updates';
import { QueryProvider } from '@/queries/query-provider';
import { useAppSelector } from '@/store/hooks';

export const unstable_settings = { anchor: '(tabs)' };

export default function SignedInLayout(): ReactElement | null {
  // Client data unmounts with the lock, without waiting for the navigator to remove this route.
  const isActive = useAppSelector(({ session }) => session.status === 'active');
  if (!isActive) return null;
  return (
    <QueryProvider>
      {/* Sheets render here, so that they read queries and unmount when the session locks. */}
      <SheetHost>
        <Stack screenOptions={{ headerShown: false }} />
      </SheetHost>
      <DepositUpdates />
    </QueryProvider>
  );
}

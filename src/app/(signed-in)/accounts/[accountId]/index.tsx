import { Stack, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { AccountScreen } from '@/features/accounts/account-screen';
import { useActivityContent } from '@/features/activity/hooks/use-activity-content';

// From iOS 26 a swipe anywhere goes back, which would take the chart's drag. The edge still does.
const SCREEN_OPTIONS = { fullScreenGestureEnabled: false };

export default function AccountRoute(): ReactElement {
  const { accountId, tab, segment } = useLocalSearchParams<{
    accountId: string;
    tab?: string;
    segment?: string;
  }>();
  const activityContent = useActivityContent(accountId, segment);
  return (
    <>
      <Stack.Screen options={SCREEN_OPTIONS} />
      <AccountScreen accountId={accountId} requestedTab={tab} activityContent={activityContent} />
    </>
  );
}

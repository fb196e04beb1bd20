import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ActivityScreen } from '@/features/activity/activity-screen';

export default function ActivityRoute(): ReactElement {
  const params = useLocalSearchParams<{ accountId: string; activityId: string }>();
  return <ActivityScreen {...params} />;
}

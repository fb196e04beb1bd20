import type { ReactElement } from 'react';

import { ScreenLayout } from '@/components/ui/screen-layout';

export function AlertsScreen(): ReactElement {
  return (
    <ScreenLayout title="Alerts" isTab>
      {null}
    </ScreenLayout>
  );
}

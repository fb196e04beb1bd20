import type { ReactElement } from 'react';

import { ScreenLayout } from '@/components/ui/screen-layout';

export function SettingsScreen(): ReactElement {
  return (
    <ScreenLayout title="Settings" isTab>
      {null}
    </ScreenLayout>
  );
}

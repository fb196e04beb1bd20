import type { ReactElement } from 'react';

import { ScreenLayout } from '@/components/ui/screen-layout';

export function DepositsScreen(): ReactElement {
  return (
    <ScreenLayout title="Deposits" isTab>
      {null}
    </ScreenLayout>
  );
}

import type { ReactElement } from 'react';

import { ScreenLayout } from '@/components/ui/screen-layout';

export function MarketScreen(): ReactElement {
  return (
    <ScreenLayout title="Market" isTab>
      {null}
    </ScreenLayout>
  );
}

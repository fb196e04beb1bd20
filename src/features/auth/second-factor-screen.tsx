import type { ReactElement } from 'react';

import { ScreenLayout } from '@/components/ui/screen-layout';
import { ScreenScrollView } from '@/components/ui/screen-scroll-view';
import { TextField } from '@/components/ui/text-field';
import { useAppDispatch } from '@/store/hooks';
import { completeSignIn } from '@/store/session';

export function SecondFactorScreen(): ReactElement {
  const dispatch = useAppDispatch();
  return (
    <ScreenLayout title="Verify it’s you">
      <ScreenScrollView>
        <TextField
          label="6-digit code"
          onChangeText={(code) => code.length === 6 && dispatch(completeSignIn(code))}
        />
      </ScreenScrollView>
    </ScreenLayout>
  );
}

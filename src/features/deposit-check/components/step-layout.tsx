import { useIsFocused, useNavigation } from 'expo-router';
import { useEffect, type ComponentProps, type ReactElement } from 'react';

import { ScreenLayout } from '@/components/ui/screen-layout';
import { SecondaryText } from '@/components/ui/text';
import { useAndroidBack } from '@/components/ui/use-android-back';
import { useAnnouncement } from '@/components/ui/use-announcement';
import { useClients } from '@/queries/clients';

const STEP_COUNT = 3;

interface StepLayoutProps extends ComponentProps<typeof ScreenLayout> {
  stepNumber: number;
}

/** The steps share one route, so the system's back must lead to `onBack`, not out of the flow. */
function useSystemBack(onBack: (() => void) | undefined): void {
  const navigation = useNavigation();
  const isIntercepted = useIsFocused() && onBack !== undefined;

  useEffect(() => {
    if (!isIntercepted) return;
    navigation.setOptions({ gestureEnabled: false });
    return () => navigation.setOptions({ gestureEnabled: true });
  }, [isIntercepted, navigation]);

  useAndroidBack(() => onBack?.(), { isEnabled: isIntercepted });
}

export function StepLayout({ stepNumber, ...props }: StepLayoutProps): ReactElement {
  const { dataUpdatedAt } = useClients();
  const progress = `${stepNumber} of ${STEP_COUNT}`;
  useSystemBack(props.onBack);
  useAnnouncement(`${props.title}, step ${progress}`);
  return (
    <ScreenLayout
      headerAccessory={<SecondaryText>{progress}</SecondaryText>}
      dataUpdatedAt={dataUpdatedAt}
      {...props}
    />
  );
}

import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ClientScreen } from '@/features/clients/client-screen';

export default function ClientRoute(): ReactElement {
  const { clientId } = useLocalSearchParams<{ clientId: string }>();
  return <ClientScreen clientId={clientId} />;
}

import { useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { ActionButton } from '@/components/ui/buttons';
import { ScreenLayout } from '@/components/ui/screen-layout';
import { ScreenScrollView } from '@/components/ui/screen-scroll-view';
import { TextField } from '@/components/ui/text-field';
import { useAppDispatch } from '@/store/hooks';
import { startSignIn } from '@/store/session';

export function SignInScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const router = useRouter();
  const [userId, setUserId] = useState('');
  const [password, setPassword] = useState('');

  async function submitCredentials(): Promise<void> {
    await dispatch(startSignIn({ userId, password }));
    router.push('/second-factor');
  }

  return (
    <ScreenLayout>
      <ScreenScrollView>
        <TextField label="User ID" value={userId} onChangeText={setUserId} />
        <TextField label="Password" secureTextEntry value={password} onChangeText={setPassword} />
        <ActionButton label="Sign in" onPress={submitCredentials} />
      </ScreenScrollView>
    </ScreenLayout>
  );
}

import type { ReactElement } from 'react';

import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { completeSignIn } from '@/store/sign-in';

import { CodeForm } from './components/code-form';

export function SecondFactorScreen(): ReactElement | null {
  const dispatch = useAppDispatch();
  const challenge = useAppSelector(({ session }) => session.challenge);
  if (!challenge) return null;
  return <CodeForm challenge={challenge} onSubmit={(code) => dispatch(completeSignIn(code))} />;
}

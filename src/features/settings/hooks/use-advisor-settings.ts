import { useMutation } from '@tanstack/react-query';

import type { Schemas } from '@/api/types';
import { updateProfile } from '@/store/advisor-profile';
import { useAppDispatch } from '@/store/hooks';
import { useAdvisor } from '@/store/session';

type Settings = Pick<Schemas['Advisor'], keyof Schemas['AdvisorUpdate']>;

interface AdvisorSettings {
  /** Includes the change that is being saved, until it fails. */
  settings: Settings;
  saveSettings: (changes: Partial<Settings>) => void;
}

export function useAdvisorSettings(onError: (error: Error) => void): AdvisorSettings {
  const dispatch = useAppDispatch();
  const advisor = useAdvisor();
  const { mutate, isPending, variables } = useMutation({
    mutationFn: (changes: Partial<Settings>) => dispatch(updateProfile(changes)),
    // Mutations that share a scope run in order.
    scope: { id: 'advisor-settings' },
    onError,
  });
  return { settings: isPending ? { ...advisor, ...variables } : advisor, saveSettings: mutate };
}

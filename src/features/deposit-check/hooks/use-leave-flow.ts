import { useRouter } from 'expo-router';

export function useLeaveFlow(): () => void {
  const router = useRouter();
  return () => (router.canGoBack() ? router.back() : router.replace('/deposits'));
}

import { useQueryClient } from '@tanstack/react-query';
import { launchHook } from '@tests/support/queries';

test('data written after the provider unmounts does not stay in memory', async () => {
  const { result, unmount } = await launchHook(() => useQueryClient());
  const queryClient = result.current;
  await unmount();

  queryClient.setQueryData(['deposits'], { items: [] });

  expect(queryClient.getQueryCache().getAll()).toHaveLength(0);
});

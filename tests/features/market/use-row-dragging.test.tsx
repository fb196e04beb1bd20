import { createFakeHaptics } from '@dev/fakes/haptics';
import { act, renderHook } from '@testing-library/react-native';

import { DependenciesContext } from '@/device/dependencies';
import { useRowDragging } from '@/features/market/hooks/use-row-dragging';

const DROP = { from: 0, to: 1 };

jest.useFakeTimers();

async function renderDragging() {
  const dependencies: any = { haptics: createFakeHaptics() };
  const editor: any = { moveSymbol: jest.fn() };
  const { result } = await renderHook(() => useRowDragging(['AAPL', 'MSFT'], editor), {
    wrapper: ({ children }) => (
      <DependenciesContext value={dependencies}>{children}</DependenciesContext>
    ),
  });
  return { listProps: result.current.listProps, moveSymbol: editor.moveSymbol };
}

test('saves a drop for which the list skips onReorder', async () => {
  const { listProps, moveSymbol } = await renderDragging();

  listProps.onDragEnd(DROP);
  await act(() => jest.advanceTimersByTimeAsync(1000));

  expect(moveSymbol.mock.calls).toEqual([['AAPL', 1]]);
});

test('saves an ordinary drop once', async () => {
  const { listProps, moveSymbol } = await renderDragging();

  listProps.onDragEnd(DROP);
  await act(() => jest.advanceTimersByTimeAsync(200));
  listProps.onReorder(DROP);
  await act(() => jest.advanceTimersByTimeAsync(1000));

  expect(moveSymbol.mock.calls).toEqual([['AAPL', 1]]);
});

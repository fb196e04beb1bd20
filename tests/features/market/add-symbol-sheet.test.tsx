import { fireEvent, screen } from '@testing-library/react-native';
import { launchWithWatchlist } from '@tests/support/market';
import { pressButton } from '@tests/support/session';

const mockSetNativeText = jest.fn();

// The real `TextInput` overwrites the native text whenever it renders with a different `value`.
jest.mock('react-native/Libraries/Components/TextInput/TextInput', () =>
  jest.requireActual('react-native/Libraries/Components/TextInput/TextInput'),
);

jest.mock('react-native/Libraries/Utilities/codegenNativeCommands', () => ({
  __esModule: true,
  default: () => ({
    focus() {},
    blur() {},
    setTextAndSelection: (_view, _eventCount, text) => mockSetNativeText(text),
  }),
}));

test('a keystroke does not overwrite the native text, which would move the caret', async () => {
  await launchWithWatchlist([]);
  await pressButton('Add symbol');
  const input = await screen.findByLabelText('Symbol');

  await fireEvent(input, 'change', { nativeEvent: { text: 'A', eventCount: 1 } });

  expect(input).toHaveProp('text', 'A');
  expect(mockSetNativeText.mock.calls).toEqual([]);
});

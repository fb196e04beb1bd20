import { configure } from '@testing-library/react-native';
import { format } from 'node:util';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// Jest lays nothing out, so FlashList gets a tall viewport and rows of a fixed height.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 1600 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 1600 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 64 }),
}));

configure({ asyncUtilTimeout: 30_000 });

// A warning or error on the console fails the test that caused it.
const consoleMessages = [];

beforeEach(() => {
  for (const level of ['warn', 'error'] as const) {
    jest.spyOn(console, level).mockImplementation((...values) => {
      const message = format(...values);
      // Responses arrive over real HTTP, so they can land between two awaited queries.
      if (!message.includes('not wrapped in act')) consoleMessages.push(message);
    });
  }
});

afterEach(() => {
  expect(consoleMessages.splice(0)).toEqual([]);
});

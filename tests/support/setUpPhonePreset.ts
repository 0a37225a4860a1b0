import { setUpTests } from 'react-native-reanimated';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
// FlashList's own Jest setup refers to an export that it no longer has.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const viewport = { x: 0, y: 0, width: 390, height: 844 };
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => viewport,
    measureFirstChildLayout: () => viewport,
    measureItemLayout: () => ({ ...viewport, height: 68 }),
  };
});

setUpTests();

/** Warnings that libraries print under Jest whatever the app does. */
const EXPECTED_WARNING =
  /^(InteractionManager has been deprecated|Couldn't find the scrollable node)/;
const printWarning = console.warn;

console.warn = (...parameters) => {
  if (!EXPECTED_WARNING.test(String(parameters[0]))) printWarning(...parameters);
};

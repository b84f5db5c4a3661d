/* eslint-env jest */
import 'react-native-gesture-handler/jestSetup';

jest.mock(
    'react-native-safe-area-context',
    () => require('react-native-safe-area-context/jest/mock').default,
);

// FlashList renders nothing until it is measured, and Jest has no layout.
jest.mock('@shopify/flash-list', () => ({ FlashList: require('react-native').FlatList }));

// Wednesday, 10:00 in Madrid.
beforeEach(() => jest.setSystemTime(new Date('2027-02-03T09:00:00Z')));

// Stops the retries of the previous test's store.
afterEach(() => jest.clearAllTimers());

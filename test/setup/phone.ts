import { Dimensions } from 'react-native';

Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } });

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// The test renderer has no native views, and the bottom sheet warns without a node handle.
jest.spyOn(jest.requireActual('react-native'), 'findNodeHandle', 'get').mockReturnValue(() => 1);

jest.mock('expo-haptics');

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

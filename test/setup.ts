import AsyncStorage from '@react-native-async-storage/async-storage';
import { cleanup, configure } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { fetchFromMockApi, mockApi } from './mockApi';

// Native modules are replaced with the mocks that their packages publish.
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// jest-expo's stub returns undefined from randomUUID.
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));

globalThis.fetch = fetchFromMockApi;
jest.mock('expo/fetch', () => ({ fetch: globalThis.fetch }));

// Animated then finishes at once, instead of updating state from a timer between two test steps.
jest.spyOn(Platform, 'isDisableAnimations', 'get').mockReturnValue(true);

// The first render of a file loads React Native's modules, which takes seconds on a slow computer.
configure({ asyncUtilTimeout: 10_000 });

// Testing Library sets this flag only together with its automatic cleanup.
Reflect.set(globalThis, 'IS_REACT_ACT_ENVIRONMENT', true);

afterEach(async () => {
  // The automatic cleanup first yields to the event loop, where a list's timer updates state.
  await cleanup();
  jest.useRealTimers();
  mockApi.reset();
  await AsyncStorage.clear();
});

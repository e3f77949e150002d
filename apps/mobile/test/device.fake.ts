import { act } from '@testing-library/react-native';

export function createTestDevice({ isOnline = true, languageTags = ['en-US'] } = {}) {
  let reportConnectivity: (isOnline: boolean) => void;

  return {
    getLanguageTags: () => languageTags,
    subscribeToConnectivity(listener: typeof reportConnectivity) {
      reportConnectivity = listener;
      listener(isOnline);
      return () => undefined;
    },
    hideSplashScreen: jest.fn(),
    triggerHaptic: jest.fn(),
    copyText: jest.fn(),
    shareText: jest.fn(),
    openSystemSettings: jest.fn(),
    async setOnline(isNowOnline: boolean) {
      isOnline = isNowOnline;
      await act(() => reportConnectivity(isOnline));
    },
  };
}

import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { advanceTime } from './app';

/** Call before the app is launched. Returns a function that changes the app state. */
export function mockAppState() {
  const listeners = new Set();
  AppState.addEventListener.mockImplementation((_event, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return async status => {
    act(() => listeners.forEach(listener => listener(status)));
    await advanceTime();
  };
}

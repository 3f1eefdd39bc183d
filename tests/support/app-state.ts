import { AppState } from 'react-native';

const listeners = new Set<(state: string) => void>();

export function mockAppState() {
  listeners.clear();
  AppState.currentState = 'active';
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_eventName, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
}

export function emitAppState(state) {
  AppState.currentState = state;
  [...listeners].forEach((listener) => listener(state));
}

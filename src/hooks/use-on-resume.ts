import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

/** Calls `callback` on mount and each time the app returns to the foreground. */
export function useOnResume(callback: () => unknown): void {
  const runCallback = useEffectEvent(callback);
  useEffect(() => {
    runCallback();
    const subscription = AppState.addEventListener('change', (state) => state === 'active' && runCallback());
    return () => subscription.remove();
  }, []);
}

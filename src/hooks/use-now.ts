import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { getLocalDate, MS_PER_SECOND, type LocalDate } from '@/units/time';

const REFRESH_INTERVAL_MS = 15 * MS_PER_SECOND;

/** Re-reads `getValue` periodically and when the app resumes, since timers pause in the background. */
function useClockValue<Value>(getValue: () => Value): Value {
  const [value, setValue] = useState(getValue);

  useEffect(() => {
    const refresh = (): void => setValue(getValue());
    const timer = setInterval(refresh, REFRESH_INTERVAL_MS);
    const subscription = AppState.addEventListener('change', refresh);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [getValue]);

  return value;
}

const getNowMs = (): number => Date.now();
const getToday = (): LocalDate => getLocalDate(Date.now());

export function useNowMs(): number {
  return useClockValue(getNowMs);
}

/** Re-renders only when the date changes. */
export function useToday(): LocalDate {
  return useClockValue(getToday);
}

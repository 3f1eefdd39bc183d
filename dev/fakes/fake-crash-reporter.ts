import type { CrashReporter } from '@/services/crash-reporter';

export interface FakeCrashReporter extends CrashReporter {
  capturedErrors: unknown[];
}

export function createFakeCrashReporter(): FakeCrashReporter {
  const capturedErrors: unknown[] = [];
  let isEnabled = false;
  return {
    capturedErrors,
    capture(error) {
      if (isEnabled) capturedErrors.push(error);
    },
    setEnabled(value) {
      isEnabled = value;
    },
  };
}

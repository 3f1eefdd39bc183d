import { act } from '@testing-library/react-native';
import type { LocationFix } from '@/services/location';
import { runAndSettle } from './render-app';
import type { TestRuntime } from './start-runtime';
import { sendFixes } from './tracking-steps';

/** Delivers `fixes` to a rendered app, and lets its screens update. */
export async function sendFixesAndSettle(app: TestRuntime, fixes: LocationFix[]) {
  await act(() => sendFixes(app, fixes));
  await runAndSettle();
}

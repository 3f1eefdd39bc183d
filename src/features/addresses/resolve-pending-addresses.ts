import type { AppThunk } from '@/store/types';

export function resolvePendingAddresses(): AppThunk<Promise<void>> {
  return async () => {};
}

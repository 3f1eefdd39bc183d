import { useGetSetupProgressQuery } from '../dashboard-api';
import type { SetupProgress } from '../dashboard-repository';

/** Every GPS batch refetches the query. Selecting only `data` re-renders the caller only if it changed. */
export function useSetupProgress(): SetupProgress | undefined {
  return useGetSetupProgressQuery(undefined, { selectFromResult: ({ data }) => ({ data }) }).data;
}

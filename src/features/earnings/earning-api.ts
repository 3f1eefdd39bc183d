import { recordsApi, runQuery } from '@/store/records-api';
import type { Earning } from './earning';
import { listNearbyEarnings } from './earning-repository';

export const earningApi = recordsApi.injectEndpoints({
  endpoints: (build) => ({
    listNearbyEarnings: build.query<Earning[], { nearMs: number; includedId: string | null }>({
      queryFn: ({ nearMs, includedId }, api) =>
        runQuery(api, ({ database }) => listNearbyEarnings(database, nearMs, includedId)),
      providesTags: ['Earning'],
    }),
  }),
});

export const { useListNearbyEarningsQuery } = earningApi;

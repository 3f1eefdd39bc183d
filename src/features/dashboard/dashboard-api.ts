import type { Offer } from '@/features/offers/offer';
import { listRecentOffers } from '@/features/offers/offer-repository';
import { recordsApi, runQuery } from '@/store/records-api';
import { getSetupProgress, type SetupProgress } from './dashboard-repository';

const RECENT_OFFER_COUNT = 5;

export const dashboardApi = recordsApi.injectEndpoints({
  endpoints: (build) => ({
    listRecentOffers: build.query<Offer[], void>({
      queryFn: (_argument, api) =>
        runQuery(api, ({ database }) => listRecentOffers(database, RECENT_OFFER_COUNT)),
      providesTags: ['Offer'],
    }),
    getSetupProgress: build.query<SetupProgress, void>({
      queryFn: (_argument, api) => runQuery(api, ({ database }) => getSetupProgress(database)),
      providesTags: ['Drive', 'Vehicle'],
    }),
  }),
});

export const { useListRecentOffersQuery, useGetSetupProgressQuery } = dashboardApi;

import { RECORD_PAGE_OPTIONS, type RecordCursor } from '@/database/record-page';
import { recordsApi, runQuery } from '@/store/records-api';
import type { DateRange } from '@/units/period';
import type { Earning } from './earning';
import {
  deleteEarning,
  getEarning,
  getEarningPage,
  getLatestEarning,
  getLoggedTotal,
  getOfferEarning,
  listNearbyEarnings,
  restoreEarnings,
  saveEarning,
  type DeletedEarning,
  type EarningKey,
  type EarningPage,
  type LoggedTotal,
} from './earning-repository';

export const earningApi = recordsApi.injectEndpoints({
  endpoints: (build) => ({
    listEarnings: build.infiniteQuery<EarningPage, DateRange, RecordCursor | null>({
      infiniteQueryOptions: RECORD_PAGE_OPTIONS,
      queryFn: ({ queryArg, pageParam }, api) =>
        runQuery(api, ({ database }) => getEarningPage(database, queryArg, pageParam)),
      providesTags: ['Earning'],
    }),
    listNearbyEarnings: build.query<Earning[], { nearMs: number; includedId: string | null }>({
      queryFn: ({ nearMs, includedId }, api) =>
        runQuery(api, ({ database }) => listNearbyEarnings(database, nearMs, includedId)),
      providesTags: ['Earning'],
    }),
    getEarning: build.query<Earning | null, string>({
      queryFn: (id, api) => runQuery(api, ({ database }) => getEarning(database, id)),
      providesTags: ['Earning'],
    }),
    getOfferEarning: build.query<Earning | null, string>({
      queryFn: (offerId, api) => runQuery(api, ({ database }) => getOfferEarning(database, offerId)),
      providesTags: ['Earning'],
    }),
    getLatestEarning: build.query<Earning | null, void>({
      queryFn: (_argument, api) => runQuery(api, ({ database }) => getLatestEarning(database)),
      providesTags: ['Earning'],
    }),
    getLoggedTotal: build.query<LoggedTotal, EarningKey>({
      queryFn: (key, api) => runQuery(api, ({ database }) => getLoggedTotal(database, key)),
      providesTags: ['Earning'],
    }),
    saveEarning: build.mutation<void, Earning>({
      queryFn: (earning, api) => runQuery(api, ({ database }) => saveEarning(database, earning)),
      invalidatesTags: ['Earning'],
    }),
    deleteEarning: build.mutation<DeletedEarning, string>({
      queryFn: (id, api) => runQuery(api, ({ database }) => deleteEarning(database, id)),
      invalidatesTags: ['Earning', 'Drive'],
    }),
    restoreEarnings: build.mutation<void, DeletedEarning[]>({
      queryFn: (deletions, api) => runQuery(api, ({ database }) => restoreEarnings(database, deletions)),
      invalidatesTags: ['Earning', 'Drive'],
    }),
  }),
});

export const {
  useListEarningsInfiniteQuery,
  useListNearbyEarningsQuery,
  useGetEarningQuery,
  useGetOfferEarningQuery,
  useGetLatestEarningQuery,
  useGetLoggedTotalQuery,
  useSaveEarningMutation,
} = earningApi;

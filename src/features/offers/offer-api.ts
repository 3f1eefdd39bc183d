import { RECORD_PAGE_OPTIONS, type RecordCursor } from '@/database/record-page';
import type { GigPlatform } from '@/services/offer-reader';
import { recordsApi, runQuery } from '@/store/records-api';
import { createManualOffer } from './create-offer';
import type { Offer, OfferCriteria, OfferValues, Verdict } from './offer';
import {
  deleteOffer,
  getLastReadTimes,
  getOffer,
  getOfferPage,
  saveOffer,
  updateOffer,
  type OfferPage,
} from './offer-repository';
import { saveReceivedPayout, type ReceivedPayout } from './received-payout';

export const offerApi = recordsApi.enhanceEndpoints({ addTagTypes: ['LastReadTime'] }).injectEndpoints({
  endpoints: (build) => ({
    listOffers: build.infiniteQuery<OfferPage, Verdict | null, RecordCursor | null>({
      infiniteQueryOptions: RECORD_PAGE_OPTIONS,
      queryFn: ({ queryArg, pageParam }, api) =>
        runQuery(api, ({ database }) => getOfferPage(database, queryArg, pageParam)),
      providesTags: ['Offer'],
    }),
    getOffer: build.query<Offer | null, string>({
      queryFn: (id, api) => runQuery(api, ({ database }) => getOffer(database, id)),
      providesTags: ['Offer'],
    }),
    getLastReadTimes: build.query<Partial<Record<GigPlatform, number>>, void>({
      queryFn: (_argument, api) => runQuery(api, ({ database }) => getLastReadTimes(database)),
      providesTags: ['Offer', 'LastReadTime'],
    }),
    saveManualOffer: build.mutation<void, { values: OfferValues; criteria: OfferCriteria }>({
      queryFn: ({ values, criteria }, api) =>
        runQuery(api, ({ database, createId }) =>
          saveOffer(database, createManualOffer(createId(), values, criteria, Date.now())),
        ),
      invalidatesTags: ['Offer'],
    }),
    updateOffer: build.mutation<void, Pick<Offer, 'id' | 'decision'>>({
      queryFn: ({ id, ...changes }, api) =>
        runQuery(api, ({ database }) => updateOffer(database, id, changes)),
      invalidatesTags: ['Offer'],
    }),
    saveReceivedPayout: build.mutation<void, { offer: Offer; payout: ReceivedPayout }>({
      queryFn: ({ offer, payout }, api) =>
        runQuery(api, (services) =>
          services.database.withTransactionSync(() => saveReceivedPayout(services, offer, payout)),
        ),
      invalidatesTags: ['Earning', 'Offer'],
    }),
    deleteOffer: build.mutation<void, string>({
      queryFn: (id, api) => runQuery(api, ({ database }) => deleteOffer(database, id)),
      invalidatesTags: ['Offer', 'Earning'],
    }),
  }),
});

export const {
  useListOffersInfiniteQuery,
  useGetOfferQuery,
  useGetLastReadTimesQuery,
  useSaveManualOfferMutation,
  useUpdateOfferMutation,
  useSaveReceivedPayoutMutation,
  useDeleteOfferMutation,
} = offerApi;

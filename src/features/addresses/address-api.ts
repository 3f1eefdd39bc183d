import { recordsApi, runQuery } from '@/store/records-api';
import { hasPendingAddress } from './address-repository';

export const { useHasPendingAddressQuery } = recordsApi.injectEndpoints({
  endpoints: (build) => ({
    hasPendingAddress: build.query<boolean, void>({
      queryFn: (_argument, api) => runQuery(api, ({ database }) => hasPendingAddress(database)),
      providesTags: ['Drive'],
    }),
  }),
});

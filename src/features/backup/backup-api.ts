import { recordsApi, runQuery } from '@/store/records-api';
import type { DateRange } from '@/units/period';
import { getRecordDateRange } from './backup-repository';

export const backupApi = recordsApi.injectEndpoints({
  endpoints: (build) => ({
    getRecordDateRange: build.query<DateRange | null, void>({
      queryFn: (_argument, api) => runQuery(api, ({ database }) => getRecordDateRange(database)),
      providesTags: ['Drive', 'Earning', 'Expense', 'Offer'],
    }),
  }),
});

export const { useGetRecordDateRangeQuery } = backupApi;

import type { Drive } from '@/features/drives/drive';
import { recordsApi, runQuery } from '@/store/records-api';
import type { ReportFilter } from './report-filter';
import {
  getReportTotals,
  INCOMPLETE_PAGE_SIZE,
  listIncompleteDrives,
  type DriveCursor,
  type IncompleteDriveFilter,
  type ReportTotals,
} from './report-repository';

export const reportApi = recordsApi.injectEndpoints({
  endpoints: (build) => ({
    getReportTotals: build.query<ReportTotals, ReportFilter>({
      queryFn: (filter, api) => runQuery(api, ({ database }) => getReportTotals(database, filter)),
      providesTags: ['Drive'],
    }),
    listIncompleteDrives: build.infiniteQuery<Drive[], IncompleteDriveFilter, DriveCursor | null>({
      infiniteQueryOptions: {
        initialPageParam: null,
        getNextPageParam: (drives) => drives[INCOMPLETE_PAGE_SIZE - 1],
      },
      queryFn: ({ queryArg, pageParam }, api) =>
        runQuery(api, ({ database }) => listIncompleteDrives(database, queryArg, pageParam)),
      providesTags: ['Drive'],
    }),
  }),
});

export const { useGetReportTotalsQuery, useListIncompleteDrivesInfiniteQuery } = reportApi;

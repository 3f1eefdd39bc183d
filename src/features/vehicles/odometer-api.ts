import { recordsApi, runQuery } from '@/store/records-api';
import { writeUnlessLower, type LowerReading } from './lower-reading';
import { getOdometerBefore, type LogPosition } from './odometer-chain';
import { getLogPage, LOG_PAGE_SIZE, type LogCursor, type LogEntry, type LogFilter } from './odometer-log';
import {
  deleteOdometerReading,
  getOdometerReading,
  saveReadingChanges,
  type ReadingChanges,
} from './odometer-repository';
import type { OdometerReading } from './vehicle';

export const odometerApi = recordsApi.injectEndpoints({
  endpoints: (build) => ({
    listOdometerLog: build.infiniteQuery<LogEntry[], LogFilter, LogCursor | null>({
      infiniteQueryOptions: {
        initialPageParam: null,
        getNextPageParam: (entries) => entries[LOG_PAGE_SIZE - 1],
      },
      queryFn: ({ queryArg, pageParam }, api) =>
        runQuery(api, ({ database }) => getLogPage(database, queryArg, pageParam)),
      providesTags: ['Vehicle', 'Drive'],
    }),
    getOdometerBefore: build.query<number | null, LogPosition>({
      queryFn: (position, api) => runQuery(api, ({ database }) => getOdometerBefore(database, position)),
      providesTags: ['Vehicle', 'Drive'],
    }),
    getOdometerReading: build.query<OdometerReading | null, string>({
      queryFn: (id, api) => runQuery(api, ({ database }) => getOdometerReading(database, id)),
      providesTags: ['Vehicle'],
    }),
    /** Saves nothing if it returns a lower reading. */
    saveOdometerReading: build.mutation<
      LowerReading | null,
      { reading: OdometerReading; changes: ReadingChanges; isLowerConfirmed: boolean }
    >({
      queryFn: ({ reading, changes, isLowerConfirmed }, api) =>
        runQuery(api, ({ database }) =>
          writeUnlessLower(database, isLowerConfirmed, () => saveReadingChanges(database, reading, changes)),
        ),
      invalidatesTags: ['Vehicle', 'Drive'],
    }),
    deleteOdometerReading: build.mutation<void, string>({
      queryFn: (id, api) =>
        runQuery(api, ({ database }) =>
          database.withTransactionSync(() => deleteOdometerReading(database, id)),
        ),
      invalidatesTags: ['Vehicle', 'Drive'],
    }),
  }),
});

export const {
  useListOdometerLogInfiniteQuery,
  useGetOdometerBeforeQuery,
  useGetOdometerReadingQuery,
  useSaveOdometerReadingMutation,
  useDeleteOdometerReadingMutation,
} = odometerApi;

import { RECORD_PAGE_OPTIONS, type RecordCursor } from '@/database/record-page';
import { writeUnlessLower, type LowerReading } from '@/features/vehicles/lower-reading';
import { recordsApi, runQuery } from '@/store/records-api';
import type { Drive } from './drive';
import { getDrivePage, type DriveFilter, type DrivePage } from './drive-list';
import { deleteDrive, findOverlappingDrive, getDrive, type DriveSpan } from './drive-repository';
import { assertDriveIsFinished, linkEarning, saveDriveChanges, type DriveChanges } from './edit-drive';
import type { DriveSplit, RouteProgress } from './split-drive';
import { getRouteProgress, saveDriveSplit } from './split-repository';

export const driveApi = recordsApi.injectEndpoints({
  endpoints: (build) => ({
    listDrives: build.infiniteQuery<DrivePage, DriveFilter, RecordCursor | null>({
      infiniteQueryOptions: RECORD_PAGE_OPTIONS,
      queryFn: ({ queryArg, pageParam }, api) =>
        runQuery(api, ({ database }) => getDrivePage(database, queryArg, pageParam)),
      providesTags: ['Drive'],
    }),
    getDrive: build.query<Drive | null, string>({
      queryFn: (id, api) => runQuery(api, ({ database }) => getDrive(database, id)),
      // Deleting an earning clears the drive's link to it.
      providesTags: ['Drive', 'Earning'],
    }),
    findOverlappingDrive: build.query<Drive | null, DriveSpan>({
      queryFn: (span, api) => runQuery(api, ({ database }) => findOverlappingDrive(database, span)),
    }),
    getRouteProgress: build.query<RouteProgress | null, { driveId: string; timestampMs: number }>({
      queryFn: ({ driveId, timestampMs }, api) =>
        runQuery(api, ({ database }) => getRouteProgress(database, driveId, timestampMs)),
      providesTags: ['Drive'],
    }),
    /** Saves nothing if it returns a lower reading. */
    saveDriveChanges: build.mutation<
      LowerReading | null,
      { drive: Drive; changes: DriveChanges; isLowerConfirmed?: boolean }
    >({
      queryFn: ({ drive, changes, isLowerConfirmed = false }, api) =>
        runQuery(api, ({ database }) =>
          writeUnlessLower(database, isLowerConfirmed, () => saveDriveChanges(database, drive, changes)),
        ),
      invalidatesTags: ['Drive'],
    }),
    linkEarning: build.mutation<void, { driveId: string; earningId: string | null }>({
      queryFn: ({ driveId, earningId }, api) =>
        runQuery(api, ({ database }) =>
          database.withTransactionSync(() => linkEarning(database, driveId, earningId)),
        ),
      invalidatesTags: ['Drive'],
    }),
    splitDrive: build.mutation<void, { driveId: string; split: DriveSplit }>({
      queryFn: ({ driveId, split }, api) =>
        runQuery(api, ({ database }) =>
          database.withTransactionSync(() => saveDriveSplit(database, driveId, split)),
        ),
      invalidatesTags: ['Drive'],
    }),
    deleteDrive: build.mutation<void, string>({
      queryFn: (id, api) =>
        runQuery(api, ({ database }) => {
          assertDriveIsFinished(getDrive(database, id));
          database.withTransactionSync(() => deleteDrive(database, id));
        }),
      invalidatesTags: ['Drive'],
    }),
  }),
});

export const {
  useListDrivesInfiniteQuery,
  useGetDriveQuery,
  useLazyFindOverlappingDriveQuery,
  useGetRouteProgressQuery,
  useSaveDriveChangesMutation,
  useLinkEarningMutation,
  useSplitDriveMutation,
  useDeleteDriveMutation,
} = driveApi;

import { miniSerializeError, type SerializedError } from '@reduxjs/toolkit';
import { createApi, fakeBaseQuery, type BaseQueryApi } from '@reduxjs/toolkit/query/react';
import type { Services } from '@/services/services';

export const RECORD_TAGS = ['Offer', 'Drive', 'Vehicle', 'Earning', 'Expense'] as const;

/** The cache through which screens read and write SQLite records. Each feature injects its endpoints. */
export const recordsApi = createApi({
  reducerPath: 'records',
  baseQuery: fakeBaseQuery<SerializedError>(),
  tagTypes: RECORD_TAGS,
  endpoints: () => ({}),
});

/** Runs `operation` as the body of a `queryFn`. An exception is reported, and becomes the query's error. */
export function runQuery<Data>(
  api: BaseQueryApi,
  operation: (services: Services) => Data,
): { data: Data } | { error: SerializedError } {
  const services = api.extra as Services;
  try {
    // RTK Query rejects undefined data, which is what a write returns.
    return { data: (operation(services) ?? null) as Data };
  } catch (error) {
    services.crashReporter.capture(error);
    return { error: miniSerializeError(error) };
  }
}

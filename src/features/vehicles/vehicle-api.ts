import { recordsApi, runQuery } from '@/store/records-api';
import type { Vehicle } from './vehicle';
import { listVehicles } from './vehicle-repository';

export const vehicleApi = recordsApi.injectEndpoints({
  endpoints: (build) => ({
    listVehicles: build.query<Vehicle[], void>({
      queryFn: (_argument, api) => runQuery(api, ({ database }) => listVehicles(database)),
      providesTags: ['Vehicle'],
    }),
  }),
});

export const { useListVehiclesQuery } = vehicleApi;

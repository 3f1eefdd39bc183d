import { recordsApi, runQuery } from '@/store/records-api';
import { getCurrentOdometer, setInitialReading } from './odometer-repository';
import type { Vehicle, VehicleDetails } from './vehicle';
import {
  addVehicle,
  getDefaultVehicle,
  getVehicle,
  listVehicles,
  planVehicleRemoval,
  removeVehicle,
  setDefaultVehicle,
  updateVehicle,
  type VehicleChanges,
  type VehicleRemoval,
} from './vehicle-repository';

export interface NewVehicle extends VehicleDetails {
  odometerMiles: number | null;
  isDefault: boolean;
}

export const vehicleApi = recordsApi.injectEndpoints({
  endpoints: (build) => ({
    listVehicles: build.query<Vehicle[], void>({
      queryFn: (_argument, api) => runQuery(api, ({ database }) => listVehicles(database)),
      providesTags: ['Vehicle'],
    }),
    getVehicle: build.query<Vehicle | null, string>({
      queryFn: (id, api) => runQuery(api, ({ database }) => getVehicle(database, id)),
      providesTags: ['Vehicle'],
    }),
    getCurrentOdometer: build.query<number | null, string>({
      queryFn: (id, api) => runQuery(api, ({ database }) => getCurrentOdometer(database, id)),
      providesTags: ['Vehicle', 'Drive'],
    }),
    planVehicleRemoval: build.query<VehicleRemoval, Vehicle>({
      queryFn: (vehicle, api) => runQuery(api, ({ database }) => planVehicleRemoval(database, vehicle)),
      providesTags: ['Vehicle', 'Drive', 'Expense'],
    }),
    addVehicle: build.mutation<void, NewVehicle & { id: string }>({
      queryFn: ({ id, odometerMiles, isDefault, ...details }, api) =>
        runQuery(api, ({ database }) =>
          database.withTransactionSync(() => {
            addVehicle(database, id, details, Date.now());
            setInitialReading(database, id, odometerMiles, Date.now());
            if (isDefault) setDefaultVehicle(database, id);
          }),
        ),
      invalidatesTags: ['Vehicle'],
    }),
    /** Names the default vehicle and records its odometer. A second call corrects the first. */
    setUpFirstVehicle: build.mutation<void, { name: string; odometerMiles: number | null }>({
      queryFn: ({ name, odometerMiles }, api) =>
        runQuery(api, ({ database }) =>
          database.withTransactionSync(() => {
            const { id } = getDefaultVehicle(database);
            updateVehicle(database, id, { name });
            setInitialReading(database, id, odometerMiles, Date.now());
          }),
        ),
      invalidatesTags: ['Vehicle', 'Drive'],
    }),
    updateVehicle: build.mutation<void, VehicleChanges & { id: string }>({
      queryFn: ({ id, ...changes }, api) =>
        runQuery(api, ({ database }) => updateVehicle(database, id, changes)),
      invalidatesTags: ['Vehicle'],
    }),
    setDefaultVehicle: build.mutation<void, string>({
      queryFn: (id, api) =>
        runQuery(api, ({ database }) => database.withTransactionSync(() => setDefaultVehicle(database, id))),
      invalidatesTags: ['Vehicle'],
    }),
    removeVehicle: build.mutation<void, string>({
      queryFn: (id, api) =>
        runQuery(api, ({ database }) => database.withTransactionSync(() => removeVehicle(database, id))),
      invalidatesTags: ['Vehicle'],
    }),
  }),
});

export const {
  useListVehiclesQuery,
  useGetVehicleQuery,
  useGetCurrentOdometerQuery,
  usePlanVehicleRemovalQuery,
  useAddVehicleMutation,
  useSetUpFirstVehicleMutation,
  useUpdateVehicleMutation,
  useSetDefaultVehicleMutation,
  useRemoveVehicleMutation,
} = vehicleApi;

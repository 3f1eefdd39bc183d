import { combineSlices, configureStore, type Store, type UnknownAction } from '@reduxjs/toolkit';
import { FLUSH, PERSIST, persistReducer, persistStore, REGISTER, type Persistor } from 'redux-persist';
import { backupSlice } from '@/features/backup/backup-slice';
import { replaceSettings } from '@/features/backup/staged-settings';
import { dashboardSlice } from '@/features/dashboard/dashboard-slice';
import { deductionSlice } from '@/features/deduction/deduction-slice';
import { offerSettingsSlice } from '@/features/offers/offer-settings-slice';
import { onboardingSlice } from '@/features/onboarding/onboarding-slice';
import { entitlementSlice } from '@/features/subscription/entitlement-slice';
import { trackingSlice } from '@/features/tracking/tracking-slice';
import type { Services } from '@/services/services';
import { preferencesSlice } from '@/store/preferences-slice';
import { recordsApi } from '@/store/records-api';
import type { AppDispatch, RootState } from '@/store/types';
import { recordFailedWrite, storageStatusSlice } from './storage-status-slice';
import { STATE_VERSION, STORAGE_KEY, storedStateSchema, type StoredState } from './stored-state';

const slicesReducer = combineSlices(
  recordsApi,
  storageStatusSlice,
  preferencesSlice,
  offerSettingsSlice,
  deductionSlice,
  trackingSlice,
  entitlementSlice,
  backupSlice,
  dashboardSlice,
  onboardingSlice,
);

declare module '@/store/types' {
  interface RootState extends ReturnType<typeof slicesReducer> {}
}

function rootReducer(state: RootState | undefined, action: UnknownAction): RootState {
  const nextState = slicesReducer(state, action);
  if (!replaceSettings.match(action)) return nextState;
  const { resetsOtherSlices, slices } = action.payload;
  return {
    ...nextState,
    ...storedStateSchema.parse(resetsOtherSlices ? slices : { ...nextState, ...slices }),
  };
}

export type AppStore = Store<RootState> & { dispatch: AppDispatch };

export interface PersistedStore {
  store: AppStore;
  persistor: Persistor;
}

/** Resolves once the store holds `storedState`. */
export function createStore(services: Services, storedState: StoredState): Promise<PersistedStore> {
  const reducer = persistReducer<RootState>(
    {
      key: STORAGE_KEY,
      version: STATE_VERSION,
      storage: services.stateStorage,
      whitelist: Object.keys(storedStateSchema.shape),
      getStoredState: async () => ({
        ...storedState,
        _persist: { version: STATE_VERSION, rehydrated: false },
      }),
      timeout: 0,
      writeFailHandler: () => store.dispatch(recordFailedWrite()),
    },
    rootReducer,
  );
  const store: AppStore = configureStore({
    reducer,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        serializableCheck: { ignoredActions: [FLUSH, PERSIST, REGISTER], ignoreState: true },
        immutableCheck: false,
      }).concat(recordsApi.middleware),
  });
  return new Promise((resolve) => {
    const persistor = persistStore(store, null, () => resolve({ store, persistor }));
  });
}

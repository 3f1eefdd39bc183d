import type { Services } from '@/services/services';
import { createFakeDialogs, type FakeDialogs } from './fake-dialogs';
import { createFakeOfferReader, type FakeOfferReader } from './fake-offer-reader';
import { createMemoryStorage } from './memory-storage';
import { openSqlJsDatabase } from './sql-js-database';

export interface FakeServices extends Services {
  offerReader: FakeOfferReader | null;
  dialogs: FakeDialogs;
}

/** An Android phone after a fresh install, for the preview, the tests and the benchmark. */
export async function createFakeServices(overrides: Partial<FakeServices> = {}): Promise<FakeServices> {
  return {
    database: overrides.database ?? (await openSqlJsDatabase()),
    stateStorage: createMemoryStorage(),
    offerReader: createFakeOfferReader(),
    dialogs: createFakeDialogs(),
    haptics: { playLightImpact() {} },
    createId: () => crypto.randomUUID(),
    getLanguageCodes: () => ['en'],
    ...overrides,
  };
}

import type { Services } from '@/services/services';
import { createFakeBilling, type FakeBilling } from './fake-billing';
import { createFakeConnectivity, type FakeConnectivity } from './fake-connectivity';
import { createFakeCrashReporter, type FakeCrashReporter } from './fake-crash-reporter';
import { createFakeDialogs, type FakeDialogs } from './fake-dialogs';
import { createFakeEarlyAccessFlag, type FakeEarlyAccessFlag } from './fake-early-access-flag';
import { createFakeFiles, type FakeFiles } from './fake-files';
import { createFakeGeocoder, type FakeGeocoder } from './fake-geocoder';
import { createFakeLocation, type FakeLocationService } from './fake-location';
import { createFakeNotifications, type FakeNotifications } from './fake-notifications';
import { createFakeOfferReader, type FakeOfferReader } from './fake-offer-reader';
import { createFakePdf, type FakePdfPrinter } from './fake-pdf';
import { createFakeSharing, type FakeSharing } from './fake-sharing';
import { FakeDateTimeInput } from './FakeDateTimeInput';
import { createMemoryStorage } from './memory-storage';
import { openSqlJsDatabase } from './sql-js-database';

export interface FakeServices extends Services {
  offerReader: FakeOfferReader | null;
  location: FakeLocationService;
  notifications: FakeNotifications;
  geocoder: FakeGeocoder | null;
  connectivity: FakeConnectivity;
  billing: FakeBilling;
  earlyAccessFlag: FakeEarlyAccessFlag;
  pdf: FakePdfPrinter;
  files: FakeFiles;
  sharing: FakeSharing;
  dialogs: FakeDialogs;
  crashReporter: FakeCrashReporter;
}

/**
 * A phone after a fresh install, for the preview, the tests and the benchmark.
 * It is an iPhone if `offerReader` is null.
 */
export async function createFakeServices(overrides: Partial<FakeServices> = {}): Promise<FakeServices> {
  return {
    operatingSystem: overrides.offerReader === null ? 'ios' : 'android',
    database: overrides.database ?? (await openSqlJsDatabase()),
    stateStorage: createMemoryStorage(),
    offerReader: createFakeOfferReader(),
    location: createFakeLocation(),
    notifications: createFakeNotifications(),
    geocoder: createFakeGeocoder(),
    connectivity: createFakeConnectivity(),
    billing: createFakeBilling(),
    earlyAccessFlag: createFakeEarlyAccessFlag(),
    pdf: createFakePdf(),
    files: createFakeFiles(),
    sharing: createFakeSharing(),
    DateTimeInput: FakeDateTimeInput,
    dialogs: createFakeDialogs(),
    haptics: { playLightImpact() {} },
    screenReader: { announce() {} },
    crashReporter: createFakeCrashReporter(),
    setSystemTheme() {},
    createId: () => crypto.randomUUID(),
    getLanguageCodes: () => ['en'],
    ...overrides,
  };
}

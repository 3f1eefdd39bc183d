import dayjs from 'dayjs';
import { upsertRow } from '@/database/database';
import type { Drive } from '@/features/drives/drive';
import { renderReport } from '@/features/reports/document/render-report';
import { loadReport } from '@/features/reports/load-report';
import type { ReportFilter } from '@/features/reports/report-filter';
import type { Vehicle } from '@/features/vehicles/vehicle';
import { createFormatter } from '@/i18n/formatter';
import type { Language } from '@/i18n/languages';
import { storeDrive, storeReading } from './drive-records';
import type { TestRuntime } from './start-runtime';

/** Covers 2026 and 2027. */
export function buildFilter(overrides: Partial<ReportFilter> = {}): ReportFilter {
  return {
    firstDate: '2026-01-01',
    lastDate: '2027-12-31',
    vehicleId: null,
    includesPersonal: false,
    ...overrides,
  };
}

/** Stores 10-mile trips with both addresses, a second apart and by default on January 5, 2027. */
export function storeDrives(app: TestRuntime, drives: Partial<Drive>[]) {
  drives.forEach(({ localDate = '2027-01-05', ...overrides }, index) =>
    storeDrive(app, {
      id: `drive-${index}`,
      startAtMs: dayjs(localDate).hour(9).add(index, 'second').valueOf(),
      startAddress: '418 Tindle Rd',
      endAddress: '75 Colter Way',
      ...overrides,
    }),
  );
}

export function storeVehicleFields(
  { services }: TestRuntime,
  fields: Pick<Vehicle, 'id' | 'name'> & Partial<Vehicle>,
) {
  upsertRow(services.database, 'vehicles', {
    isDefault: false,
    isArchived: false,
    createdAtMs: 0,
    ...fields,
  });
}

/** The reading precedes that date's drives. */
export function storeMidnightReading(app: TestRuntime, localDate: string, miles: number, vehicleId?: string) {
  storeReading(app, miles, dayjs(localDate).valueOf(), vehicleId);
}

export function loadTestReport(app: TestRuntime, filter: Partial<ReportFilter> = {}) {
  return loadReport(app.services.database, {
    filter: buildFilter(filter),
    customRates: {},
    createdDate: '2027-01-10',
  });
}

export function renderTestReport(
  app: TestRuntime,
  filter: Partial<ReportFilter> = {},
  language: Language = 'en',
) {
  return renderReport(loadTestReport(app, filter), createFormatter(language, 'mi'));
}

/** The text of each table row in `html`, with its cells joined by " | " and its entities kept. */
export function listRowTexts(html: string): string[] {
  return [...html.matchAll(/<tr.*?<\/tr>/gs)].map(([row]) =>
    [...row.matchAll(/<t[dh][^>]*>([^<]*)/g)].map(([, text]) => text.replaceAll('\n', ' ')).join(' | '),
  );
}

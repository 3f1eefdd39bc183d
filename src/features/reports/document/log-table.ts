import { DRIVE_CATEGORIES, WORK_CATEGORIES, type Drive } from '@/features/drives/drive';
import { getDriveStops } from '@/features/drives/format-drive';
import { MISSING_VALUE } from '@/i18n/format-record';
import type { Formatter } from '@/i18n/formatter';
import { sumMiles } from '../daily-miles';
import { formatMiles, formatReading } from '../format-report';
import type { VehicleLog } from '../load-report';
import type { Table, TableColumn, TableRow } from './paginate-tables';

const COLUMNS: TableColumn[] = [
  { width: 96 },
  {},
  {},
  { width: 180 },
  { width: 88, isNumeric: true },
  { width: 88, isNumeric: true },
  { width: 88, isNumeric: true },
];

function createDriveRows(drives: Drive[], formatter: Formatter): TableRow[] {
  const { t, formatDate } = formatter;
  // Translating and formatting dates are the slowest steps, so each distinct value is done once.
  const purposes = new Map(
    DRIVE_CATEGORIES.map((category) => [category, t(`reports.pdf.purposes.${category}`)]),
  );
  const dates = new Map(
    [...new Set(drives.map(({ localDate }) => localDate))].map((date) => [date, formatDate(date)]),
  );
  return drives.map((drive) => ({
    cells: [
      dates.get(drive.localDate)!,
      ...getDriveStops(drive).map(({ address, coordinates }) => address ?? coordinates ?? MISSING_VALUE),
      [purposes.get(drive.category), drive.note].filter(Boolean).join('\n'),
      formatReading({ miles: drive.odoStart, isTyped: drive.isOdoStartTyped }, formatter),
      formatReading({ miles: drive.odoEnd, isTyped: drive.isOdoEndTyped }, formatter),
      formatMiles(drive.distanceMiles, formatter),
    ],
    variant: drive.category === 'personal' ? 'muted' : undefined,
  }));
}

/** Each vehicle has its own log, so that its odometer values read in sequence. */
export function createLogTable({ vehicle, drives, dailyMiles }: VehicleLog, formatter: Formatter): Table {
  const { t } = formatter;
  const createTotalRow = (label: string, miles: number): TableRow => ({
    cells: ['', '', '', label, '', '', formatMiles(miles, formatter)],
    variant: 'total',
  });
  const personalMiles = sumMiles(dailyMiles, ['personal']);
  return {
    title: t('reports.pdf.logTitle', { vehicle: vehicle.name }),
    columns: COLUMNS,
    header: (['date', 'startAddress', 'endAddress', 'purpose', 'odoStart', 'odoEnd', 'miles'] as const).map(
      (key) => t(`reports.pdf.${key}`),
    ),
    rows: [
      ...createDriveRows(drives, formatter),
      createTotalRow(t('reports.businessMiles'), sumMiles(dailyMiles, WORK_CATEGORIES)),
      ...(personalMiles > 0 ? [createTotalRow(t('reports.pdf.personalMiles'), personalMiles)] : []),
    ],
    startsPage: true,
  };
}

import { formatVehicleDescription, type Vehicle } from '@/features/vehicles/vehicle';
import { MISSING_VALUE } from '@/i18n/format-record';
import type { Formatter } from '@/i18n/formatter';
import type { DateRange } from '@/units/period';
import type { Report } from './load-report';
import type { ReportReading } from './report-repository';

const CALCULATED_MARK = '*';
const MAX_FILE_NAME_PART_LENGTH = 40;

/** Always miles. Two decimals let a reader check miles × rate to about a cent. */
export function formatMiles(miles: number, { formatNumber }: Formatter): string {
  return formatNumber(miles, [2, 2]);
}

export function formatDateRange({ firstDate, lastDate }: DateRange, { formatDate }: Formatter): string {
  return firstDate === lastDate
    ? formatDate(firstDate)
    : `${formatDate(firstDate)} – ${formatDate(lastDate)}`;
}

/** The mark precedes a calculated value, so that the digits of a right-aligned column line up. */
export function formatReading(
  { miles, isTyped }: Pick<ReportReading, 'isTyped'> & { miles: number | null },
  { formatNumber }: Formatter,
): string {
  return miles === null ? MISSING_VALUE : `${isTyped ? '' : CALCULATED_MARK}${formatNumber(miles, [1, 1])}`;
}

export function describeVehicle(vehicle: Vehicle): string {
  return [vehicle.name, formatVehicleDescription(vehicle)].filter(Boolean).join(' · ');
}

/** Keeps digits and Latin letters, accented ones included, which every file system and mail app accepts. */
function convertToFileNamePart(text: string): string {
  const words = text.slice(0, MAX_FILE_NAME_PART_LENGTH).match(/[\dA-Za-zÀ-ÖØ-öø-ɏ]+/g) ?? [];
  return words.join('-');
}

/** For example "Mileage-report_Prius_2026-01-01_2026-12-31.pdf". */
export function createReportFileName({ filter, logs }: Report, { t }: Formatter): string {
  const vehicleName = logs.length === 1 ? logs[0]!.vehicle.name : '';
  const names = [t('reports.title'), vehicleName].map(convertToFileNamePart).filter(Boolean);
  return `${[...names, filter.firstDate, filter.lastDate].join('_')}.pdf`;
}

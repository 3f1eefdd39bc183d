import { computeDeduction } from '@/features/deduction/compute-deduction';
import { isYearRateConfirmed } from '@/features/deduction/deduction-rates';
import { formatRate } from '@/features/deduction/format-rate';
import { WORK_CATEGORIES, type DriveCategory } from '@/features/drives/drive';
import type { DailyMiles } from '@/features/drives/drive-repository';
import { MISSING_VALUE } from '@/i18n/format-record';
import type { Formatter } from '@/i18n/formatter';
import { listRatePeriods, listWorkYears, sumMiles } from '../daily-miles';
import { describeVehicle, formatDateRange, formatMiles, formatReading } from '../format-report';
import type { Report, VehicleLog } from '../load-report';
import type { ReportReading } from '../report-repository';
import type { Table, TableColumn, TableRow } from './paginate-tables';

/** One text column, then figures at the same positions in every summary table. */
function createColumns(figureCount: number): TableColumn[] {
  return [{}, ...Array.from({ length: figureCount }, () => ({ width: 124, isNumeric: true }))];
}

function createCategoryTable({ filter, logs, dailyMiles }: Report, formatter: Formatter): Table {
  const { t } = formatter;
  const describeCategory = (category: DriveCategory): [string, DriveCategory[]] => [
    t(`driveCategories.${category}`),
    [category],
  ];
  const figures: [label: string, categories: readonly DriveCategory[]][] = [
    ...WORK_CATEGORIES.map(describeCategory),
    [t('reports.businessMiles'), WORK_CATEGORIES],
    ...(filter.includesPersonal ? [describeCategory('personal')] : []),
  ];
  const createCells = (label: string, entries: DailyMiles[]): string[] => [
    label,
    ...figures.map(([, categories]) => formatMiles(sumMiles(entries, categories), formatter)),
  ];
  const rows: TableRow[] = logs.map((log) => ({
    cells: createCells(describeVehicle(log.vehicle), log.dailyMiles),
  }));
  if (logs.length > 1)
    rows.push({ cells: createCells(t('reports.pdf.total'), dailyMiles), variant: 'total' });
  return {
    title: t('reports.pdf.milesByCategory'),
    columns: createColumns(figures.length),
    header: [t('reports.vehicle'), ...figures.map(([label]) => label)],
    rows,
  };
}

function createOdometerRow(
  { vehicle, firstReading, lastReading }: VehicleLog,
  formatter: Formatter,
): TableRow {
  const createCells = (reading: ReportReading | null): string[] =>
    reading
      ? [formatter.formatDate(reading.localDate), formatReading(reading, formatter)]
      : [MISSING_VALUE, MISSING_VALUE];
  const difference = firstReading && lastReading ? lastReading.miles - firstReading.miles : 0;
  return {
    cells: [
      vehicle.name,
      ...createCells(firstReading),
      ...createCells(lastReading),
      difference > 0 ? formatter.formatNumber(difference, [1, 1]) : MISSING_VALUE,
    ],
  };
}

function createOdometerTable({ logs }: Report, formatter: Formatter): Table {
  const { t } = formatter;
  return {
    title: t('reports.pdf.odometer'),
    columns: createColumns(5),
    header: [
      t('reports.vehicle'),
      t('reports.pdf.date'),
      t('reports.pdf.firstReading'),
      t('reports.pdf.date'),
      t('reports.pdf.lastReading'),
      t('reports.pdf.difference'),
    ],
    rows: logs.map((log) => createOdometerRow(log, formatter)),
  };
}

function createDeductionTable({ dailyMiles, customRates }: Report, formatter: Formatter): Table {
  const { t, formatMoney } = formatter;
  const { subtotals, workMiles, totalCents } = computeDeduction(dailyMiles, customRates);
  const periods = listRatePeriods(dailyMiles, customRates);
  const rows = subtotals.map(({ centsPerMile, miles, cents }) => ({
    cells: [
      periods
        .filter((period) => period.centsPerMile === centsPerMile)
        .map((period) => formatDateRange(period, formatter))
        .join('\n'),
      formatMiles(miles, formatter),
      formatRate(centsPerMile, formatter),
      formatMoney(cents),
    ],
  }));
  const totalCells = [t('reports.pdf.total'), formatMiles(workMiles, formatter), '', formatMoney(totalCents)];
  return {
    title: t('reports.pdf.deductionByRate'),
    columns: createColumns(3),
    header: [
      t('reports.pdf.driveDates'),
      t('reports.businessMiles'),
      t('reports.pdf.rate'),
      t('reports.deduction'),
    ],
    rows: [...rows, { cells: totalCells, variant: 'total' }],
  };
}

function createNotesTable({ filter, logs, dailyMiles, customRates }: Report, { t }: Formatter): Table {
  const hasMissingReading = logs.some(({ drives }) => drives.some(({ odoEnd }) => odoEnd === null));
  const notes = [
    t('reports.pdf.notes.calculated'),
    ...(hasMissingReading ? [t('reports.pdf.notes.missingReadings')] : []),
    t(filter.includesPersonal ? 'reports.pdf.notes.personalIncluded' : 'reports.pdf.notes.personalOmitted'),
    ...listWorkYears(dailyMiles)
      .filter((year) => !isYearRateConfirmed(year, customRates))
      .map((year) => t('reports.pdf.notes.defaultRate', { year })),
    t('reports.pdf.notes.rounding'),
    t('reports.pdf.notes.addresses'),
  ];
  return {
    title: t('reports.pdf.notes.title'),
    columns: [{}],
    rows: notes.map((note) => ({ cells: [note], variant: 'note' })),
  };
}

export function createSummaryTables(report: Report, formatter: Formatter): Table[] {
  return [createCategoryTable, createOdometerTable, createDeductionTable, createNotesTable].map(
    (createTable) => createTable(report, formatter),
  );
}

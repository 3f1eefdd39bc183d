import type { Database } from '@/database/database';
import type { RatesByYear } from '@/features/deduction/deduction-rates';
import type { Drive } from '@/features/drives/drive';
import type { Vehicle } from '@/features/vehicles/vehicle';
import { listVehicles } from '@/features/vehicles/vehicle-repository';
import type { LocalDate } from '@/units/time';
import type { ReportFilter } from './report-filter';
import {
  getBoundaryReading,
  getReportTotals,
  listReportDrives,
  type ReportReading,
  type VehicleDailyMiles,
} from './report-repository';

export interface VehicleLog {
  vehicle: Vehicle;
  drives: Drive[];
  dailyMiles: VehicleDailyMiles[];
  firstReading: ReportReading | null;
  lastReading: ReportReading | null;
}

/** Everything that the PDF prints. */
export interface Report {
  filter: ReportFilter;
  createdDate: LocalDate;
  customRates: RatesByYear;
  driveCount: number;
  dailyMiles: VehicleDailyMiles[];
  /** One for each vehicle with a selected drive. */
  logs: VehicleLog[];
}

export function loadReport(
  database: Database,
  settings: Pick<Report, 'filter' | 'createdDate' | 'customRates'>,
): Report {
  const { filter } = settings;
  const { dailyMiles, driveCount } = getReportTotals(database, filter);
  const drives = listReportDrives(database, filter);
  const logs = listVehicles(database)
    .filter(({ id }) => dailyMiles.some(({ vehicleId }) => vehicleId === id))
    .map((vehicle) => ({
      vehicle,
      drives: drives.filter(({ vehicleId }) => vehicleId === vehicle.id),
      dailyMiles: dailyMiles.filter(({ vehicleId }) => vehicleId === vehicle.id),
      firstReading: getBoundaryReading(database, vehicle.id, filter, 'first'),
      lastReading: getBoundaryReading(database, vehicle.id, filter, 'last'),
    }));
  return { ...settings, driveCount, dailyMiles, logs };
}

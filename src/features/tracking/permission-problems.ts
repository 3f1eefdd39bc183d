import { hasLocationAccess, type LocationStatus } from '@/services/location';
import type { Permissions } from './tracking-api';
import type { TrackingMode } from './tracking-slice';

export type PermissionProblem =
  'servicesOff' | 'locationDenied' | 'approximate' | 'whileUsing' | 'notificationsOff';

function listLocationProblems(location: LocationStatus): PermissionProblem[] {
  // iOS reports every app as denied while the device's location switch is off.
  if (!location.isServiceEnabled) return ['servicesOff'];
  if (!hasLocationAccess(location)) return ['locationDenied'];
  const problems: PermissionProblem[] = location.isPrecise ? [] : ['approximate'];
  return location.access === 'whileUsing' ? [...problems, 'whileUsing'] : problems;
}

/** The problems that matter in `mode`, most urgent first. */
export function listPermissionProblems(permissions: Permissions, mode: TrackingMode): PermissionProblem[] {
  if (mode === 'off') return [];
  const problems = listLocationProblems(permissions.location);
  return mode === 'work' && !permissions.notifications.isGranted
    ? [...problems, 'notificationsOff']
    : problems;
}

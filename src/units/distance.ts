export const DISTANCE_UNITS = ['mi', 'km'] as const;
export type DistanceUnit = (typeof DISTANCE_UNITS)[number];

/** Distances are stored in miles. Multiply by this to display one, and divide to display a rate per mile. */
export const UNITS_PER_MILE: Record<DistanceUnit, number> = { mi: 1, km: 1.609344 };

export const MAX_TRIP_MILES = 1000;

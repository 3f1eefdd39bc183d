const EARTH_RADIUS_MILES = 3958.7613;
const RADIANS_PER_DEGREE = Math.PI / 180;

export interface Coordinates {
  lat: number;
  lon: number;
}

/** The great-circle distance between two coordinates, unrounded. */
export function getHaversineMiles(from: Coordinates, to: Coordinates): number {
  const latTerm = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2) ** 2;
  const lonTerm = Math.sin(((to.lon - from.lon) * RADIANS_PER_DEGREE) / 2) ** 2;
  const cosines = Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  return 2 * EARTH_RADIUS_MILES * Math.asin(Math.sqrt(Math.min(1, latTerm + cosines * lonTerm)));
}

const DECIMAL_COUNT = 4;

/** Uses a decimal point in every language, so that a map app accepts the text. */
export function formatCoordinates(lat: number, lon: number): string {
  return `${lat.toFixed(DECIMAL_COUNT)}, ${lon.toFixed(DECIMAL_COUNT)}`;
}

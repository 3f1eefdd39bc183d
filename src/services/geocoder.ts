export interface Geocoder {
  /**
   * Resolves to a short address in `language`, or to null if the coordinates have none. Rejects with
   * `HttpStatusError` if the server refuses, and with another error if no valid response arrives.
   */
  reverse(lat: number, lon: number, language: string): Promise<string | null>;
}

import { z } from 'zod';
import { MS_PER_SECOND } from '@/units/time';
import { fetchJson } from '../fetch-json';
import type { Geocoder } from '../geocoder';

const TIMEOUT_MS = 10 * MS_PER_SECOND;
/** About one meter. */
const COORDINATE_FRACTION_DIGITS = 5;

const addressSchema = z.record(z.string(), z.string());
const responseSchema = z.union([
  z.object({ address: addressSchema }),
  // Nominatim reports that there is no result with status 200 and "Unable to geocode".
  z.object({ error: z.string() }),
]);

/** Number, street, town and state, as in "418 Tindle Road, Austin, TX". Null if all are missing. */
function formatAddress(address: z.infer<typeof addressSchema>): string | null {
  const street = address.road && [address.house_number, address.road].filter(Boolean).join(' ');
  const town =
    address.city ??
    address.town ??
    address.village ??
    address.hamlet ??
    address.municipality ??
    address.county;
  const state = address['ISO3166-2-lvl4']?.match(/^US-(\w+)$/)?.[1] ?? address.state;
  return [street, town, state].filter(Boolean).join(', ') || null;
}

/** A client of the Nominatim-compatible server at `baseUrl`. Null if the build has no URL. */
export function createDeviceGeocoder(
  baseUrl: string | undefined = process.env.EXPO_PUBLIC_GEOCODER_URL,
): Geocoder | null {
  if (!baseUrl) return null;
  return {
    async reverse(lat, lon, language) {
      const query = new URLSearchParams({
        lat: lat.toFixed(COORDINATE_FRACTION_DIGITS),
        lon: lon.toFixed(COORDINATE_FRACTION_DIGITS),
        format: 'jsonv2',
        'accept-language': language,
      });
      const url = `${baseUrl.replace(/\/$/, '')}/reverse?${query}`;
      const response = responseSchema.parse(await fetchJson(url, TIMEOUT_MS));
      return 'address' in response ? formatAddress(response.address) : null;
    },
  };
}

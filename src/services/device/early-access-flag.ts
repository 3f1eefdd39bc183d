import { z } from 'zod';
import { MS_PER_SECOND } from '@/units/time';
import type { EarlyAccessFlag } from '../early-access-flag';
import { fetchJson } from '../fetch-json';

const REQUEST_TIMEOUT_MS = 10 * MS_PER_SECOND;

const flagFileSchema = z.object({ earlyAccess: z.boolean() });

/** With no `url`, the flag is off and no request is made. */
export function createDeviceEarlyAccessFlag(
  url: string | undefined = process.env.EXPO_PUBLIC_EARLY_ACCESS_URL,
): EarlyAccessFlag {
  return {
    async fetchIsEnabled() {
      if (!url) return false;
      return flagFileSchema.parse(await fetchJson(url, REQUEST_TIMEOUT_MS)).earlyAccess;
    },
  };
}

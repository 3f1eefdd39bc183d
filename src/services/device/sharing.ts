import type { Sharing } from '../sharing';

export function createDeviceSharing(): Sharing {
  return {};
}

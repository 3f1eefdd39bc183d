import type { EarlyAccessFlag } from '../early-access-flag';

export function createDeviceEarlyAccessFlag(): EarlyAccessFlag {
  return {};
}

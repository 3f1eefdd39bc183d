import type { EarlyAccessFlag } from '@/services/early-access-flag';
import { createObservable, type Observable } from './observable';

export const FLAG_RESPONSES = ['off', 'on', 'timeout'] as const;
type FlagResponse = (typeof FLAG_RESPONSES)[number];

export interface FakeEarlyAccessFlag extends EarlyAccessFlag {
  response: Observable<FlagResponse>;
}

export function createFakeEarlyAccessFlag(): FakeEarlyAccessFlag {
  const response = createObservable<FlagResponse>('off');
  return {
    response,
    async fetchIsEnabled() {
      if (response.get() === 'timeout') throw new Error('The early-access request timed out');
      return response.get() === 'on';
    },
  };
}

import type { Sharing } from '@/services/sharing';

export interface FakeSharing extends Sharing {}

export function createFakeSharing(): FakeSharing {
  return {};
}

import type { StoreEntitlement } from '@/services/billing';
import { mergeEntitlement } from './merge-entitlement';

const NOW_MS = 1000;

function buildEntitlement(
  status: StoreEntitlement['status'],
  expiresAtMs: number | null = null,
): StoreEntitlement {
  return { status, expiresAtMs, productId: 'premium' };
}

test.each([
  ['none', 'none'],
  ['pending', 'none'],
  ['trial', 'expired'],
  ['active', 'expired'],
  ['suspended', 'expired'],
  ['expired', 'expired'],
] as const)('an empty response changes %s to %s', (cachedStatus, expected) => {
  const merged = mergeEntitlement(buildEntitlement(cachedStatus, 2000), buildEntitlement('none'), NOW_MS);

  expect(merged.status).toBe(expected);
});

test('an undated subscription stays a trial until the estimated end', () => {
  const merged = mergeEntitlement(buildEntitlement('trial', 2000), buildEntitlement('active'), NOW_MS);

  expect(merged).toEqual({ status: 'trial', expiresAtMs: 2000, productId: 'premium' });
});

test('an undated subscription is active from the estimated end', () => {
  const merged = mergeEntitlement(buildEntitlement('trial', NOW_MS), buildEntitlement('active'), NOW_MS);

  expect(merged).toEqual({ status: 'active', expiresAtMs: null, productId: 'premium' });
});

test('a dated response replaces a cached trial', () => {
  const merged = mergeEntitlement(buildEntitlement('trial', 2000), buildEntitlement('active', 9000), NOW_MS);

  expect(merged).toEqual({ status: 'active', expiresAtMs: 9000, productId: 'premium' });
});

import type { TFunction } from 'i18next';
import type { EntitlementStatus } from '@/features/subscription/entitlement-slice';
import { defineScene } from '../define-scene';
import type { Preview } from '../preview';

async function openPaywall(preview: Preview, t: TFunction, status: EntitlementStatus): Promise<void> {
  await preview.selectControl('Premium', status);
  await preview.press(t('settings.title'));
  await preview.press(t(`subscription.statuses.${status}`));
}

defineScene('premium offer', async ({ preview, t, capture }) => {
  await openPaywall(preview, t, 'none');
  await capture('premium-offer');
  await preview.selectControl('Next purchase', 'paymentDeclined');
  await preview.press(t('subscription.actions.startTrial'));
  await capture('premium-refused');
  await preview.press(t('subscription.actions.restore'));
  await capture('premium-nothing-to-restore');
  await preview.selectControl('Next purchase', 'pending');
  await preview.press(t('subscription.actions.startTrial'));
  await capture('premium-pending');
  await preview.selectControl('Premium', 'suspended');
  await capture('premium-suspended');
});

defineScene('premium store problems', async ({ preview, t, capture }) => {
  await preview.selectControl('Store', 'unreachable');
  await openPaywall(preview, t, 'none');
  await capture('premium-unreachable');
  await preview.selectControl('Store', 'slow');
  await preview.press(t('common.retry'));
  await capture('premium-loading');
});

defineScene('premium status', async ({ preview, t, capture }) => {
  await preview.selectControl('Trial offer', 'none');
  await openPaywall(preview, t, 'trial');
  await capture('premium-trial');
  for (const status of ['active', 'earlyAccess', 'expired']) {
    await preview.selectControl('Premium', status);
    await capture(`premium-${status.toLowerCase()}`);
  }
});

defineScene('premium on iOS', async ({ preview, t, capture }) => {
  await preview.selectControl('System', 'ios');
  await preview.page.waitForEvent('load');
  await openPaywall(preview, t, 'none');
  await capture('premium-ios');
});

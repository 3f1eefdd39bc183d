import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollScreen } from '@/components/ui/Screen';
import { useServices } from '@/services/services-context';
import { useAppSelector } from '@/store/hooks';
import { isPaymentUnresolved, selectStoreEntitlement } from '../entitlement-slice';
import { useBillingActions } from '../hooks/use-billing-actions';
import { BenefitList } from './BenefitList';
import { BillingActionButton } from './BillingActionButton';
import { BillingNotice } from './BillingNotice';
import { PlanOffer } from './PlanOffer';
import { PremiumHero } from './PremiumHero';
import { ManageButton, StoreLinks } from './StoreLinks';

/** The body of a screen for a driver without access. */
export function Paywall(): ReactNode {
  const { t } = useTranslation();
  const hasOverlay = useServices().offerReader !== null;
  const actions = useBillingActions();
  const { status } = useAppSelector(selectStoreEntitlement);
  // The store refuses a second purchase until the first is resolved.
  const isAwaitingPayment = isPaymentUnresolved(status);
  const isLapsed = status === 'expired' || status === 'suspended';
  const offerHeadline = t(hasOverlay ? 'subscription.headlines.overlay' : 'subscription.headlines.reports');

  return (
    <ScrollScreen>
      <PremiumHero
        headline={status === 'none' ? offerHeadline : t(`subscription.statuses.${status}`)}
        message={t(isLapsed ? 'subscription.recordsAreKept' : 'subscription.freeFeatures')}
      />
      <BenefitList />
      {isAwaitingPayment ? (
        <>
          <BillingNotice kind={status} />
          <ManageButton />
          {actions.notice && !isPaymentUnresolved(actions.notice) && <BillingNotice kind={actions.notice} />}
        </>
      ) : (
        <PlanOffer actions={actions} />
      )}
      <BillingActionButton actions={actions} action="restore" variant="text" />
      <StoreLinks
        names={isAwaitingPayment ? ['termsUrl', 'privacyUrl'] : ['managementUrl', 'termsUrl', 'privacyUrl']}
      />
    </ScrollScreen>
  );
}

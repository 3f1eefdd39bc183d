import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollScreen } from '@/components/ui/Screen';
import { useAppSelector } from '@/store/hooks';
import { selectEntitlementStatus } from '../entitlement-slice';
import { useBillingActions } from '../hooks/use-billing-actions';
import { useStatusText } from '../hooks/use-status-text';
import { BenefitList } from './BenefitList';
import { BillingActionButton } from './BillingActionButton';
import { BillingNotice } from './BillingNotice';
import { PremiumHero } from './PremiumHero';
import { ManageButton, StoreLinks } from './StoreLinks';

/** The body of a screen for a driver with access. */
export function SubscriptionStatus(): ReactNode {
  const { t } = useTranslation();
  const actions = useBillingActions();
  const { title, endDate } = useStatusText();
  const isEarlyAccess = useAppSelector(selectEntitlementStatus) === 'earlyAccess';
  const footer = (
    <>
      {actions.notice && <BillingNotice kind={actions.notice} />}
      {!isEarlyAccess && <ManageButton />}
      <BillingActionButton actions={actions} action="restore" variant="secondary" />
      <StoreLinks
        names={isEarlyAccess ? ['managementUrl', 'termsUrl', 'privacyUrl'] : ['termsUrl', 'privacyUrl']}
      />
    </>
  );
  return (
    <ScrollScreen footer={footer}>
      <PremiumHero
        headline={title}
        message={endDate ?? t(isEarlyAccess ? 'subscription.earlyAccessTerms' : 'subscription.thanks')}
      />
      <BenefitList />
    </ScrollScreen>
  );
}

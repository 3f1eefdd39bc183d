import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { useServices } from '@/services/services-context';
import { formatCharge } from '../format-plan';
import type { BillingActions } from '../hooks/use-billing-actions';
import { usePlan } from '../hooks/use-plan';
import { BillingActionButton } from './BillingActionButton';
import { BillingNotice } from './BillingNotice';
import { LoadingPlanCard, PlanCard } from './PlanCard';

/** The store's price, the purchase buttons and the renewal terms. Nothing is sold without a price. */
export function PlanOffer({ actions }: { actions: BillingActions }): ReactNode {
  const { t } = useTranslation();
  const { operatingSystem } = useServices();
  const { planState, reloadPlan } = usePlan();
  const actionNotice = actions.notice && <BillingNotice kind={actions.notice} />;

  if (planState.status === 'loading') {
    return (
      <>
        <LoadingPlanCard />
        {actionNotice}
      </>
    );
  }
  if (planState.status === 'failed') {
    const planNotice = planState.failure === 'cancelled' ? 'unknown' : planState.failure;
    return (
      <>
        <BillingNotice kind={planNotice} />
        <Button label={t('common.retry')} onPress={reloadPlan} />
        {actions.notice !== planNotice && actionNotice}
      </>
    );
  }

  const { plan } = planState;
  return (
    <>
      <PlanCard plan={plan} />
      {actionNotice}
      <BillingActionButton actions={actions} action={plan.trialPeriod ? 'startTrial' : 'subscribe'} />
      <AppText variant="caption" color="secondaryText" isCentered>
        {formatCharge(plan, t)} {t(`subscription.renewalTerms.${operatingSystem}`)}
      </AppText>
      {plan.trialPeriod && plan.canSkipTrial && (
        <BillingActionButton
          actions={actions}
          action="subscribe"
          variant="secondary"
          label={t('subscription.skipTrial')}
        />
      )}
    </>
  );
}

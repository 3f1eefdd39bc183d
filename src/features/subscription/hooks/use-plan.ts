import { useState } from 'react';
import { useOnResume } from '@/hooks/use-on-resume';
import { getBillingFailure, type BillingFailure, type Plan } from '@/services/billing';
import { useServices } from '@/services/services-context';

export type PlanState =
  { status: 'loading' } | { status: 'loaded'; plan: Plan } | { status: 'failed'; failure: BillingFailure };

/** Loads the plan on mount and on resume, since a driver leaves the app to fix a connection or an account. */
export function usePlan(): { planState: PlanState; reloadPlan: () => void } {
  const { billing } = useServices();
  const [planState, setPlanState] = useState<PlanState>({ status: 'loading' });

  async function loadPlan(): Promise<void> {
    try {
      setPlanState({ status: 'loaded', plan: await billing.getPlan() });
    } catch (error) {
      setPlanState({ status: 'failed', failure: getBillingFailure(error) });
    }
  }

  useOnResume(loadPlan);
  return {
    planState,
    reloadPlan() {
      setPlanState({ status: 'loading' });
      void loadPlan();
    },
  };
}

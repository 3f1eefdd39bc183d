import { useLayoutEffect, type ReactNode } from 'react';
import type { Runtime } from '@/app/runtime';
import { selectEntitlementStatus } from '@/features/subscription/entitlement-slice';
import { refreshEntitlement } from '@/features/subscription/refresh-entitlement';
import { STORE_STATUSES } from '@/services/billing';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { applyPremiumStatus } from '../fakes/apply-premium-status';
import type { FakeServices } from '../fakes/create-fake-services';
import { PURCHASE_OUTCOMES, STORE_CONNECTIONS, TRIAL_OFFERS } from '../fakes/fake-billing';
import { FLAG_RESPONSES } from '../fakes/fake-early-access-flag';
import { ControlGroup, SelectControl } from './controls';
import { persistObservable } from './persist-observable';
import { useObservable } from './use-observable';

interface SubscriptionControlsProps {
  runtime: Runtime;
  services: FakeServices;
}

export function SubscriptionControls({ runtime, services }: SubscriptionControlsProps): ReactNode {
  const dispatch = useAppDispatch();
  const { billing, earlyAccessFlag, offerReader } = services;

  // A layout effect runs before the app's first refresh reads the fakes.
  useLayoutEffect(() => {
    if (!offerReader) billing.trialOffer.set('mandatory');
    persistObservable('storeEntitlement', billing.entitlement);
    persistObservable('storeConnection', billing.connection);
    persistObservable('earlyAccessResponse', earlyAccessFlag.response);
  }, [billing, earlyAccessFlag, offerReader]);

  return (
    <ControlGroup title="Subscription">
      <SelectControl
        label="Premium"
        options={[...STORE_STATUSES, 'earlyAccess']}
        value={useAppSelector(selectEntitlementStatus)}
        onChange={(status) => applyPremiumStatus(services, dispatch, status)}
      />
      <SelectControl
        label="Store"
        options={STORE_CONNECTIONS}
        value={useObservable(billing.connection)}
        onChange={billing.connection.set}
      />
      <SelectControl
        label="Trial offer"
        options={TRIAL_OFFERS}
        value={useObservable(billing.trialOffer)}
        onChange={billing.trialOffer.set}
      />
      <SelectControl
        label="Next purchase"
        options={PURCHASE_OUTCOMES}
        value={useObservable(billing.purchaseOutcome)}
        onChange={billing.purchaseOutcome.set}
      />
      <SelectControl
        label="Early access"
        options={FLAG_RESPONSES}
        value={useObservable(earlyAccessFlag.response)}
        onChange={(response) => {
          earlyAccessFlag.response.set(response);
          void runtime.runTask(refreshEntitlement());
        }}
      />
    </ControlGroup>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import type { BillingAction, BillingActions } from '../hooks/use-billing-actions';

interface BillingActionButtonProps {
  actions: BillingActions;
  action: BillingAction;
  variant?: 'primary' | 'secondary' | 'text';
  /** Replaces the action's own name. */
  label?: string;
}

/** Busy while its own action runs, and disabled while another does. */
export function BillingActionButton({
  actions,
  action,
  variant,
  label,
}: BillingActionButtonProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Button
      label={label ?? t(`subscription.actions.${action}`)}
      variant={variant}
      isBusy={actions.runningAction === action}
      isDisabled={actions.runningAction !== null}
      onPress={() => actions.runAction(action)}
    />
  );
}

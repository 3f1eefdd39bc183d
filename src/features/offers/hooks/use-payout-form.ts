import { useEffect, useMemo } from 'react';
import type { Control } from 'react-hook-form';
import { useSnackbar } from '@/components/ui/Snackbar';
import { getTotalCents, type Earning } from '@/features/earnings/earning';
import { useDeleteEarning } from '@/features/earnings/hooks/use-delete-earning';
import { useDiscardGuard } from '@/forms/use-discard-guard';
import { useRevalidation } from '@/forms/use-revalidation';
import { useSchemaForm } from '@/forms/use-schema-form';
import { useFormatter } from '@/hooks/use-formatter';
import { useSave } from '@/hooks/use-save';
import type { Offer } from '../offer';
import { useSaveReceivedPayoutMutation } from '../offer-api';
import {
  createPayoutFormSchema,
  formatPayoutInput,
  type PayoutInput,
  type ReceivedPayout,
} from '../received-payout';

export type PayoutFormControl = Control<PayoutInput, unknown, ReceivedPayout | null>;

interface PayoutForm {
  control: PayoutFormControl;
  isDirty: boolean;
  submitForm: () => void;
}

/** Edits `earning`, which is the payout received for `offer`. */
export function usePayoutForm(offer: Offer, earning: Earning | null): PayoutForm {
  const formatter = useFormatter();
  const { t } = formatter;
  const save = useSave();
  const showSnackbar = useSnackbar();
  const deleteEarning = useDeleteEarning();
  const [saveReceivedPayout] = useSaveReceivedPayoutMutation();
  const storedInput = useMemo(
    () =>
      formatPayoutInput(
        earning && { totalCents: getTotalCents(earning), tipsCents: earning.tipsCents },
        formatter,
      ),
    [earning, formatter],
  );
  const form = useSchemaForm(createPayoutFormSchema(earning !== null, formatter), storedInput);
  const { control, formState, handleSubmit, reset } = form;
  useRevalidation(form, { sourceName: 'totalCents', targetName: 'tipsCents' });
  useDiscardGuard(formState.isDirty);

  // The earning also changes in its own form and through Undo.
  useEffect(() => reset(storedInput, { keepFieldsRef: true }), [reset, storedInput]);

  async function savePayout(payout: ReceivedPayout): Promise<void> {
    if (!(await save(() => saveReceivedPayout({ offer, payout }).unwrap()))) return;
    reset(formatPayoutInput(payout, formatter), { keepFieldsRef: true });
    showSnackbar({ message: t('common.saved') });
  }

  const submitForm = handleSubmit(async (payout) => {
    if (payout) await savePayout(payout);
    else if (earning) await deleteEarning(earning.id);
  });

  return { control, isDirty: formState.isDirty, submitForm };
}

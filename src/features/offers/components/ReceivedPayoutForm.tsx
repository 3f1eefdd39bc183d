import { useEffect, useMemo, type ReactNode } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { useSnackbar } from '@/components/ui/Snackbar';
import { Column, Columns } from '@/components/ui/Stack';
import { NumberField } from '@/components/ui/TextField';
import { getTotalCents, type Earning } from '@/features/earnings/earning';
import { useDeleteEarning } from '@/features/earnings/hooks/use-delete-earning';
import { useDiscardGuard } from '@/forms/use-discard-guard';
import { useRevalidation } from '@/forms/use-revalidation';
import { useSchemaForm } from '@/forms/use-schema-form';
import { useFormatter } from '@/hooks/use-formatter';
import { useSave } from '@/hooks/use-save';
import type { Offer } from '../offer';
import { useSaveReceivedPayoutMutation } from '../offer-api';
import { createPayoutFormSchema, formatPayoutInput, type ReceivedPayout } from '../received-payout';

interface ReceivedPayoutFormProps {
  offer: Offer;
  /** The offer's earning, which is its payout received. */
  earning: Earning | null;
}

export function ReceivedPayoutForm({ offer, earning }: ReceivedPayoutFormProps): ReactNode {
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

  return (
    <>
      <Column gap="sm">
        <Columns>
          <NumberField control={control} name="totalCents" prefix="$" label={t('offers.detail.received')} />
          <NumberField
            control={control}
            name="tipsCents"
            prefix="$"
            label={t('offers.detail.receivedTips')}
          />
        </Columns>
        <AppText variant="caption" color="secondaryText">
          {t('offers.detail.receivedHint')}
        </AppText>
      </Column>
      {formState.isDirty && <Button label={t('common.save')} onPress={submitForm} />}
    </>
  );
}

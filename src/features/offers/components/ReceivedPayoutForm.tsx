import type { ReactNode } from 'react';
import { z } from 'zod';
import { Button } from '@/components/ui/Button';
import { useSnackbar } from '@/components/ui/Snackbar';
import { NumberField } from '@/components/ui/TextField';
import { createMoneySchema } from '@/forms/field-schemas';
import { useDiscardGuard } from '@/forms/use-discard-guard';
import { useSchemaForm } from '@/forms/use-schema-form';
import { useFormatter } from '@/hooks/use-formatter';
import { useSave } from '@/hooks/use-save';
import type { Offer } from '../offer';
import { useUpdateOfferMutation } from '../offer-api';

export function ReceivedPayoutForm({ offer }: { offer: Offer }): ReactNode {
  const formatter = useFormatter();
  const { t, formatMoneyInput } = formatter;
  const save = useSave();
  const showSnackbar = useSnackbar();
  const [updateOffer] = useUpdateOfferMutation();
  const { control, formState, handleSubmit, reset } = useSchemaForm(
    z.object({ amount: createMoneySchema(formatter) }),
    {
      amount: formatMoneyInput(offer.actualPayoutCents),
    },
  );
  useDiscardGuard(formState.isDirty);

  const savePayout = handleSubmit(async ({ amount }) => {
    if (!(await save(() => updateOffer({ id: offer.id, actualPayoutCents: amount }).unwrap()))) return;
    reset({ amount: formatMoneyInput(amount) });
    showSnackbar({ message: t('common.saved') });
  });

  return (
    <>
      <NumberField
        control={control}
        name="amount"
        prefix="$"
        label={t('offers.detail.received')}
        hint={t('offers.detail.receivedHint')}
      />
      {formState.isDirty && <Button label={t('common.save')} onPress={savePayout} />}
    </>
  );
}

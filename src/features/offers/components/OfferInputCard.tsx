import type { ReactNode } from 'react';
import { useFormState, type Control } from 'react-hook-form';
import { Card } from '@/components/ui/Card';
import { FieldError } from '@/components/ui/Field';
import { Columns } from '@/components/ui/Stack';
import { NumberField } from '@/components/ui/TextField';
import { useFormatter } from '@/hooks/use-formatter';
import type { OfferValues } from '../offer';
import type { OfferInput } from '../offer-form-schemas';

interface OfferInputCardProps {
  control: Control<OfferInput, unknown, OfferValues>;
  focusField: (name: keyof OfferInput) => void;
}

export function OfferInputCard({ control, focusField }: OfferInputCardProps): ReactNode {
  const { t, distanceUnit, formatMoneyInput } = useFormatter();
  const { errors } = useFormState({ control });
  const fields = [
    {
      name: 'payoutCents',
      label: t('offers.check.payout'),
      prefix: '$',
      placeholder: formatMoneyInput(0),
      autoFocus: true,
      actionKey: { label: t('common.next'), onNext: () => focusField('miles') },
    },
    {
      name: 'miles',
      label: t(`units.${distanceUnit}.name`),
      actionKey: { label: t('common.next'), onNext: () => focusField('minutes') },
    },
    { name: 'minutes', label: t('offers.check.minutes'), actionKey: { label: t('common.done') } },
  ] as const;

  return (
    <Card>
      <Columns gap="sm" weights={[1.4, 1.15, 0.9]}>
        {fields.map((field) => (
          <NumberField key={field.name} control={control} placeholder="0" isErrorTextHidden {...field} />
        ))}
      </Columns>
      {fields.map(
        ({ name, label }) =>
          errors[name] && <FieldError key={name} message={`${label}: ${errors[name].message}`} />,
      )}
    </Card>
  );
}

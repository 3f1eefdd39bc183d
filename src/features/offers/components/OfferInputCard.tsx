import type { ReactNode } from 'react';
import { useFormState, type Control } from 'react-hook-form';
import { Card } from '@/components/ui/Card';
import { FieldError } from '@/components/ui/Field';
import { Columns } from '@/components/ui/Stack';
import { MoneyField, NumberField } from '@/components/ui/TextField';
import { useFormatter } from '@/hooks/use-formatter';
import type { OfferValues } from '../offer';
import type { OfferInput } from '../offer-form-schemas';

const FIELD_NAMES = ['payoutCents', 'miles', 'minutes'] as const;

interface OfferInputCardProps {
  control: Control<OfferInput, unknown, OfferValues>;
  focusField: (name: keyof OfferInput) => void;
}

export function OfferInputCard({ control, focusField }: OfferInputCardProps): ReactNode {
  const { t, distanceUnit } = useFormatter();
  const { errors } = useFormState({ control });
  const labels = {
    payoutCents: t('offers.check.payout'),
    miles: t(`units.${distanceUnit}.name`),
    minutes: t('offers.check.minutes'),
  };
  const fieldProps = { control, isErrorTextHidden: true };

  return (
    <Card>
      <Columns gap="sm" weights={[1.4, 1.15, 0.9]}>
        <MoneyField
          {...fieldProps}
          name="payoutCents"
          label={labels.payoutCents}
          autoFocus
          actionKey={{ label: t('common.next'), onNext: () => focusField('miles') }}
        />
        <NumberField
          {...fieldProps}
          name="miles"
          label={labels.miles}
          placeholder="0"
          actionKey={{ label: t('common.next'), onNext: () => focusField('minutes') }}
        />
        <NumberField
          {...fieldProps}
          name="minutes"
          label={labels.minutes}
          placeholder="0"
          actionKey={{ label: t('common.done') }}
        />
      </Columns>
      {FIELD_NAMES.map(
        (name) =>
          errors[name] && <FieldError key={name} message={`${labels[name]}: ${errors[name].message}`} />,
      )}
    </Card>
  );
}

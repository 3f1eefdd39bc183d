import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { DateTimeField } from '@/components/ui/DateTimeField';
import { SwitchRow } from '@/components/ui/ListRow';
import { MoneyField } from '@/components/ui/TextField';
import type { DeductionRate } from '../deduction-rates';
import type { RateInput } from '../rate-form-schema';

export function RateFields({
  control,
}: {
  control: Control<RateInput, unknown, DeductionRate[]>;
}): ReactNode {
  const { t } = useTranslation();
  const { field: hasChange } = useController({ control, name: 'hasChange' });
  const rateProps = { control, suffix: `/${t('units.mi.symbol')}` };
  return (
    <Card>
      <MoneyField
        {...rateProps}
        name="rate"
        size="title"
        label={t(hasChange.value ? 'deduction.form.firstRate' : 'deduction.form.rate')}
      />
      <SwitchRow title={t('deduction.form.hasChange')} isOn={hasChange.value} onChange={hasChange.onChange} />
      {hasChange.value && (
        <>
          <MoneyField
            {...rateProps}
            name="changedRate"
            size="title"
            label={t('deduction.form.changedRate')}
          />
          <DateTimeField
            control={control}
            name="changeAtMs"
            label={t('deduction.form.changeDate')}
            modes={['date']}
            allowsFuture
          />
        </>
      )}
    </Card>
  );
}

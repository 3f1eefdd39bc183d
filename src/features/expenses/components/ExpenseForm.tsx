import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { Button, DeleteButton } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { DateTimeField } from '@/components/ui/DateTimeField';
import { Icon } from '@/components/ui/Icon';
import { PickerField } from '@/components/ui/PickerField';
import { ScrollScreen } from '@/components/ui/Screen';
import { MoneyField, TextField } from '@/components/ui/TextField';
import { createVehicleOptions, type Vehicle } from '@/features/vehicles/vehicle';
import { useFormatter } from '@/hooks/use-formatter';
import type { LocalDate } from '@/units/time';
import { EXPENSE_CATEGORIES } from '../expense';
import type { ExpenseDraft } from '../expense-form-schema';
import { useExpenseForm } from '../hooks/use-expense-form';
import { CATEGORY_APPEARANCE } from './category-appearance';

interface ExpenseFormProps {
  draft: ExpenseDraft;
  vehicles: Vehicle[];
  visibleDate?: LocalDate;
  onDelete?: () => void;
}

export function ExpenseForm({ draft, vehicles, visibleDate, onDelete }: ExpenseFormProps): ReactNode {
  const { t } = useFormatter();
  const { control, submitForm } = useExpenseForm(draft, visibleDate);
  const categoryOptions = EXPENSE_CATEGORIES.map((value) => ({
    value,
    label: t(`expenses.categories.${value}`),
  }));
  const vehicleOptions = [
    ...createVehicleOptions(vehicles.filter(({ id, isArchived }) => !isArchived || id === draft.vehicleId)),
    { value: null, label: t('expenses.form.noVehicle') },
  ];

  return (
    <ScrollScreen pinnedAction={<Button label={t('common.save')} onPress={submitForm} />}>
      <Card>
        <MoneyField
          control={control}
          name="amountCents"
          label={t('expenses.form.amount')}
          size="title"
          autoFocus={draft.amountCents === null}
        />
      </Card>
      <Card>
        <Controller
          control={control}
          name="category"
          render={({ field: { value, onChange } }) => (
            <PickerField
              label={t('expenses.form.category')}
              icon={<Icon name={CATEGORY_APPEARANCE[value].icon} color={CATEGORY_APPEARANCE[value].color} />}
              options={categoryOptions}
              value={value}
              onChange={onChange}
            />
          )}
        />
        <DateTimeField control={control} name="spentAtMs" label={t('expenses.form.spentAt')} />
        <Controller
          control={control}
          name="vehicleId"
          render={({ field: { value, onChange } }) => (
            <PickerField
              label={t('expenses.form.vehicle')}
              options={vehicleOptions}
              value={value}
              onChange={onChange}
            />
          )}
        />
        <TextField control={control} name="note" label={t('common.note')} />
      </Card>
      {onDelete && <DeleteButton label={t('expenses.form.delete')} onPress={onDelete} />}
    </ScrollScreen>
  );
}

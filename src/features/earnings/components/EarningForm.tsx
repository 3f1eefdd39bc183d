import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { AppText } from '@/components/ui/AppText';
import { Button, DeleteButton } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { DateTimeField } from '@/components/ui/DateTimeField';
import { Field } from '@/components/ui/Field';
import { ScrollScreen } from '@/components/ui/Screen';
import { Columns, SpacedRow } from '@/components/ui/Stack';
import { MoneyField, TextField } from '@/components/ui/TextField';
import { useFormatter } from '@/hooks/use-formatter';
import { MISSING_VALUE } from '@/i18n/format-record';
import type { LocalDate } from '@/units/time';
import { EARNING_PLATFORMS } from '../earning';
import type { EarningDraft } from '../earning-form-schema';
import { useEarningForm } from '../hooks/use-earning-form';
import { LoggedTotalNotice } from './LoggedTotalNotice';

function TotalRow({ totalCents }: { totalCents: number | null }): ReactNode {
  const { t, formatMoney } = useFormatter();
  const label = t('earnings.form.total');
  const total = totalCents === null ? MISSING_VALUE : formatMoney(totalCents);
  return (
    <SpacedRow accessible role="group" aria-label={`${label}: ${total}`}>
      <AppText variant="label" color="secondaryText">
        {label}
      </AppText>
      <AppText variant="title" isTabular>
        {total}
      </AppText>
    </SpacedRow>
  );
}

function OfferDate({ draft }: { draft: EarningDraft }): ReactNode {
  const { t, formatDate, formatTime } = useFormatter();
  return (
    <Field label={t('earnings.form.earnedAt')} hint={t('earnings.form.offerHint')}>
      <AppText variant="label">{`${formatDate(draft.localDate)} · ${formatTime(draft.earnedAtMs)}`}</AppText>
    </Field>
  );
}

interface EarningFormProps {
  draft: EarningDraft;
  visibleDate?: LocalDate;
  onDelete?: () => void;
}

export function EarningForm({ draft, visibleDate, onDelete }: EarningFormProps): ReactNode {
  const { t } = useFormatter();
  const { control, totalCents, earningKey, submitForm } = useEarningForm(draft, visibleDate);
  const platformLabel = t('earnings.form.platform');
  const platformOptions = EARNING_PLATFORMS.map((value) => ({ value, label: t(`platforms.${value}`) }));

  return (
    <ScrollScreen pinnedAction={<Button label={t('common.save')} onPress={submitForm} />}>
      <Card>
        <Columns>
          <MoneyField
            control={control}
            name="amountCents"
            label={t('earnings.form.amount')}
            autoFocus={draft.amountCents === null}
          />
          <MoneyField control={control} name="tipsCents" label={t('earnings.form.tips')} />
        </Columns>
        <TotalRow totalCents={totalCents} />
      </Card>
      <Card>
        <Controller
          control={control}
          name="platform"
          render={({ field: { value, onChange } }) => (
            <Field label={platformLabel}>
              <ChipGroup label={platformLabel} options={platformOptions} value={value} onChange={onChange} />
            </Field>
          )}
        />
        <LoggedTotalNotice earningKey={earningKey} />
        {draft.offerId ? (
          <OfferDate draft={draft} />
        ) : (
          <DateTimeField control={control} name="earnedAtMs" label={t('earnings.form.earnedAt')} />
        )}
        <TextField control={control} name="note" label={t('common.note')} />
      </Card>
      {onDelete && <DeleteButton label={t('earnings.form.delete')} onPress={onDelete} />}
    </ScrollScreen>
  );
}

import type { ReactNode } from 'react';
import { PickerField } from '@/components/ui/PickerField';
import { QueryStatus } from '@/components/ui/StatusMessage';
import { useFormatter } from '@/hooks/use-formatter';
import { useToday } from '@/hooks/use-now';
import { getTotalCents, type Earning } from '../earning';
import { useListNearbyEarningsQuery } from '../earning-api';

interface EarningPickerProps {
  /** The time around which earnings are listed. */
  nearMs: number;
  /** The linked earning's id. It is listed whatever its date. */
  value: string | null;
  onChange: (earningId: string | null) => void;
}

export function EarningPicker({ nearMs, value, onChange }: EarningPickerProps): ReactNode {
  const { t, formatDay, formatMoney, formatTime } = useFormatter();
  const today = useToday();
  const query = useListNearbyEarningsQuery({ nearMs, includedId: value });
  if (!query.data || query.isError) return <QueryStatus query={query} />;

  function formatOption(earning: Earning): string {
    return [
      formatMoney(getTotalCents(earning)),
      t(`platforms.${earning.platform}`),
      `${formatDay(earning.localDate, today)}, ${formatTime(earning.earnedAtMs)}`,
    ].join(' · ');
  }

  return (
    <PickerField<string | null>
      label={t('earnings.picker.label')}
      hint={t(query.data.length > 0 ? 'earnings.picker.hint' : 'earnings.picker.emptyHint')}
      options={[
        { value: null, label: t('earnings.picker.none') },
        ...query.data.map((earning) => ({ value: earning.id, label: formatOption(earning) })),
      ]}
      value={value}
      onChange={onChange}
    />
  );
}

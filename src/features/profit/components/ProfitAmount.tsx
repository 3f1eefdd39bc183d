import type { ReactNode } from 'react';
import { AppText } from '@/components/ui/AppText';
import { useFormatter } from '@/hooks/use-formatter';

export function ProfitAmount({ cents }: { cents: number }): ReactNode {
  const { t, formatMoney } = useFormatter();
  const amount = formatMoney(cents);
  return (
    <AppText
      variant="display"
      color={cents < 0 ? 'danger' : 'text'}
      aria-label={`${t('tabs.profit')}: ${amount}`}
      numberOfLines={1}
      adjustsFontSizeToFit
    >
      {amount}
    </AppText>
  );
}

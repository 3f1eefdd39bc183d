import type { ReactNode } from 'react';
import { Notice } from '@/components/ui/Notice';
import { useFormatter } from '@/hooks/use-formatter';
import { useToday } from '@/hooks/use-now';
import { useGetLoggedTotalQuery } from '../earning-api';
import type { EarningKey } from '../earning-repository';

/** Shows what else is logged for a platform and day, so that a daily total is not added on top of its trips. */
export function LoggedTotalNotice({ earningKey }: { earningKey: EarningKey }): ReactNode {
  const { t, formatDay, formatMoney } = useFormatter();
  const today = useToday();
  const { data: logged, isError } = useGetLoggedTotalQuery(earningKey);
  if (isError || !logged?.earningCount) return null;

  return (
    <Notice
      icon="layers-outline"
      tone="warning"
      title={t('earnings.form.logged', {
        amount: formatMoney(logged.totalCents),
        count: logged.earningCount,
      })}
      message={t('earnings.form.loggedHint', {
        platform: t(`platforms.${earningKey.platform}`),
        day: formatDay(earningKey.localDate, today),
      })}
    />
  );
}

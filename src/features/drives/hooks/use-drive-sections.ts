import { useMemo } from 'react';
import { groupItems, type ListSection } from '@/components/ui/GroupedList';
import { computeDeduction } from '@/features/deduction/compute-deduction';
import type { RatesByYear } from '@/features/deduction/deduction-rates';
import { selectCustomRates } from '@/features/deduction/deduction-slice';
import { useFormatter } from '@/hooks/use-formatter';
import { useToday } from '@/hooks/use-now';
import type { Formatter } from '@/i18n/formatter';
import { useAppSelector } from '@/store/hooks';
import type { Drive } from '../drive';
import type { DrivePage } from '../drive-list';
import type { DailyMiles } from '../drive-repository';

function formatDaySummary(entries: DailyMiles[], customRates: RatesByYear, formatter: Formatter): string {
  const { t, formatDistance, formatMoney } = formatter;
  const [firstEntry] = entries;
  if (entries.length === 1 && firstEntry?.category === 'personal') {
    return t('drives.personalTotal', { distance: formatDistance(firstEntry.miles) });
  }
  const { workMiles, totalCents } = computeDeduction(entries, customRates);
  return t('drives.workTotal', { distance: formatDistance(workMiles), deduction: formatMoney(totalCents) });
}

/** Groups the loaded pages by day, each with its heading and totals. */
export function useDriveSections(pages: DrivePage[]): ListSection<Drive>[] {
  const formatter = useFormatter();
  const today = useToday();
  const customRates = useAppSelector(selectCustomRates);

  return useMemo(() => {
    // A day that spans two pages is complete in both.
    const days = pages.flatMap((page) => groupItems(page.dailyMiles, (entry) => entry.localDate));
    const entriesByDate = new Map(days.map((day) => [day.key, day.data]));
    const drives = pages.flatMap((page) => page.records);
    return groupItems(drives, (drive) => drive.localDate).map((section) => ({
      ...section,
      title: formatter.formatDay(section.key, today),
      summary: formatDaySummary(entriesByDate.get(section.key) ?? [], customRates, formatter),
    }));
  }, [pages, formatter, today, customRates]);
}

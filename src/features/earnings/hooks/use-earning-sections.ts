import { groupItems, type ListSection } from '@/components/ui/GroupedList';
import { useFormatter } from '@/hooks/use-formatter';
import { useToday } from '@/hooks/use-now';
import type { Earning } from '../earning';
import type { EarningPage } from '../earning-repository';

/** Groups the loaded pages by day, each with the whole day's total. */
export function useEarningSections(pages: EarningPage[]): ListSection<Earning>[] {
  const { formatDay, formatMoney } = useFormatter();
  const today = useToday();
  const earnings = pages.flatMap((page) => page.records);
  const centsByDate = new Map(pages[0]?.totals?.days.map((day) => [day.localDate, day.totalCents]));

  return groupItems(earnings, (earning) => earning.localDate).map((section) => ({
    ...section,
    title: formatDay(section.key, today),
    summary: formatMoney(centsByDate.get(section.key) ?? 0),
  }));
}

import { useMemo } from 'react';
import { groupItems, type ListSection } from '@/components/ui/GroupedList';
import { useFormatter } from '@/hooks/use-formatter';
import { useToday } from '@/hooks/use-now';
import type { Offer } from '../offer';
import type { OfferPage } from '../offer-repository';

/** Groups the loaded pages by day, each with its heading and totals. */
export function useOfferSections(pages: OfferPage[]): ListSection<Offer>[] {
  const { t, formatDay } = useFormatter();
  const today = useToday();

  return useMemo(() => {
    const offers = pages.flatMap((page) => page.records);
    const totalsByDate = new Map(pages.flatMap((page) => page.days).map((day) => [day.localDate, day]));
    return groupItems(offers, (offer) => offer.localDate).map((section) => {
      const { offerCount = 0, acceptCount = 0 } = totalsByDate.get(section.key) ?? {};
      return {
        ...section,
        title: formatDay(section.key, today),
        summary: `${t('offers.offerCount', { count: offerCount })} · ${t('offers.acceptCount', { count: acceptCount })}`,
      };
    });
  }, [pages, t, formatDay, today]);
}

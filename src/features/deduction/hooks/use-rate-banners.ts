import { useNavigation } from '@react-navigation/native';
import type { BannerContent } from '@/components/ui/Banner';
import { useFormatter } from '@/hooks/use-formatter';
import { useAppSelector } from '@/store/hooks';
import { DEFAULT_CENTS_PER_MILE, isYearRateConfirmed } from '../deduction-rates';
import { selectCustomRates } from '../deduction-slice';
import { formatRate } from '../format-rate';

/** One banner for each of `years` whose default rate the driver has not confirmed. */
export function useRateBanners(years: string[]): BannerContent[] {
  const formatter = useFormatter();
  const { t } = formatter;
  const navigation = useNavigation();
  const customRates = useAppSelector(selectCustomRates);

  return [...new Set(years)]
    .filter((year) => !isYearRateConfirmed(year, customRates))
    .map((year) => ({
      key: `rate-${year}`,
      icon: 'pricetag-outline',
      tone: 'warning',
      message: t('deduction.banner.message', { year, rate: formatRate(DEFAULT_CENTS_PER_MILE, formatter) }),
      actionLabel: t('deduction.banner.action', { year }),
      onAction: () => navigation.navigate('YearRates', { year }),
    }));
}

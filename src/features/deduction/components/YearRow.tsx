import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { LinkRow } from '@/components/ui/ListRow';
import { useFormatter } from '@/hooks/use-formatter';
import { getRateSource, getYearRates, type RatesByYear } from '../deduction-rates';
import { formatRate, formatRatePeriod } from '../format-rate';
import { RATE_SOURCE_APPEARANCE } from './rate-source-appearance';

export function YearRow({ year, customRates }: { year: string; customRates: RatesByYear }): ReactNode {
  const formatter = useFormatter();
  const navigation = useNavigation();
  const source = getRateSource(year, customRates);
  const rates = getYearRates(year, customRates);
  const periodLines = rates.map((rate, index) => ({
    text: formatRatePeriod(rate, rates[index + 1], formatter),
    value: formatRate(rate.centsPerMile, formatter),
  }));
  const hasChange = rates.length > 1;
  return (
    <LinkRow
      {...RATE_SOURCE_APPEARANCE[source]}
      title={{ text: year, value: hasChange ? undefined : periodLines[0]?.value }}
      details={[formatter.t(`deduction.sources.${source}.title`), ...(hasChange ? periodLines : [])]}
      onPress={() => navigation.navigate('YearRates', { year })}
    />
  );
}

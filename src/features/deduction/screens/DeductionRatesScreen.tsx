import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { ScrollScreen } from '@/components/ui/Screen';
import { Footnote, SectionHeader } from '@/components/ui/SectionHeader';
import { useToday } from '@/hooks/use-now';
import { useAppSelector } from '@/store/hooks';
import { CurrentRateCard } from '../components/CurrentRateCard';
import { YearRow } from '../components/YearRow';
import { getTaxYear, listTaxYears } from '../deduction-rates';
import { selectCustomRates } from '../deduction-slice';
import { useRateBanners } from '../hooks/use-rate-banners';

export function DeductionRatesScreen(): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const customRates = useAppSelector(selectCustomRates);
  const banners = useRateBanners([getTaxYear(today)]);
  const [extraYearCount, setExtraYearCount] = useState(0);

  return (
    <ScrollScreen>
      <CurrentRateCard today={today} customRates={customRates} />
      {banners.map((banner) => (
        <Banner key={banner.key} content={banner} />
      ))}
      <SectionHeader title={t('deduction.taxYears')} />
      <ListCard>
        {listTaxYears(getTaxYear(today), customRates, extraYearCount).map((year) => (
          <YearRow key={year} year={year} customRates={customRates} />
        ))}
      </ListCard>

      <Button
        variant="text"
        label={t('deduction.showEarlierYear')}
        onPress={() => setExtraYearCount(extraYearCount + 1)}
      />
      <Footnote>{t('deduction.rule')}</Footnote>
      <Footnote>{t('deduction.coveredCosts')}</Footnote>
    </ScrollScreen>
  );
}

import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/Button';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { getVisiblePages, GroupedList } from '@/components/ui/GroupedList';
import { TabScreen } from '@/components/ui/Screen';
import { StatusMessage } from '@/components/ui/StatusMessage';
import { useTabQueryOptions } from '@/hooks/use-tab-query-options';
import { useServices } from '@/services/services-context';
import { OfferRow } from '../components/OfferRow';
import { OffersSummaryCard } from '../components/OffersSummaryCard';
import { useOfferSections } from '../hooks/use-offer-sections';
import { COMPLETE_VERDICTS, type Verdict } from '../offer';
import { useListOffersInfiniteQuery } from '../offer-api';

export function OffersScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { offerReader } = useServices();
  const [verdict, setVerdict] = useState<Verdict | null>(null);
  const query = useListOffersInfiniteQuery(verdict, useTabQueryOptions());
  const sections = useOfferSections(getVisiblePages(query));
  const filterOptions = [
    { value: null, label: t('common.all') },
    ...COMPLETE_VERDICTS.map((value) => ({ value, label: t(`offers.verdicts.${value}`) })),
  ];

  return (
    <TabScreen
      title={t('tabs.offers')}
      actions={
        <IconButton
          icon="options-outline"
          label={t('offers.settings.title')}
          onPress={() => navigation.navigate('OfferSettings')}
        />
      }
    >
      <GroupedList
        query={query}
        sections={sections}
        renderRow={(offer) => <OfferRow offer={offer} />}
        header={
          <>
            <OffersSummaryCard hasOffers={verdict !== null || !query.isSuccess || sections.length > 0} />
            {(verdict !== null || sections.length > 0) && (
              <ChipGroup<Verdict | null>
                label={t('offers.filterLabel')}
                options={filterOptions}
                value={verdict}
                onChange={setVerdict}
              />
            )}
          </>
        }
        emptyState={
          verdict ? (
            <StatusMessage
              icon="filter-outline"
              title={t('offers.empty.filteredTitle')}
              message={t('offers.empty.filteredMessage')}
            />
          ) : (
            <StatusMessage
              icon="flash-outline"
              title={t('offers.empty.title')}
              message={t(offerReader ? 'offers.empty.message' : 'offers.empty.manualMessage')}
            />
          )
        }
      />
    </TabScreen>
  );
}

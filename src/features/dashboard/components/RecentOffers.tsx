import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '@/components/ui/Card';
import { LinkRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { QueryStatus } from '@/components/ui/StatusMessage';
import { OfferRow } from '@/features/offers/components/OfferRow';
import { useFocusedQueryOptions } from '@/hooks/use-focused-query-options';
import { useListRecentOffersQuery } from '../dashboard-api';

export function RecentOffers(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useListRecentOffersQuery(undefined, useFocusedQueryOptions());
  const offers = query.data;
  if (!offers) return <QueryStatus query={query} />;

  const allOffersLink = {
    label: t('dashboard.allOffers'),
    onPress: () => navigation.navigate('Tabs', { screen: 'Offers' }),
  };
  return (
    <>
      <SectionHeader
        title={t('dashboard.recentOffers')}
        link={offers.length > 0 ? allOffersLink : undefined}
      />
      <ListCard>
        {offers.map((offer) => (
          <OfferRow key={offer.id} offer={offer} isCompact />
        ))}
        {offers.length === 0 && (
          <LinkRow
            icon="calculator-outline"
            title={t('offers.empty.title')}
            details={[t('dashboard.checkOffer')]}
            onPress={() => navigation.navigate('CheckOffer')}
          />
        )}
      </ListCard>
    </>
  );
}

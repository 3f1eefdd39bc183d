import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ListCard } from '@/components/ui/Card';
import { LinkRow } from '@/components/ui/ListRow';
import { useFormatter } from '@/hooks/use-formatter';
import { getTotalCents, type Earning } from '../earning';

/** Opens the earning that an offer's payout created. */
export function EarningLink({ earning }: { earning: Earning }): ReactNode {
  const navigation = useNavigation();
  const { t, formatMoney } = useFormatter();
  return (
    <ListCard>
      <LinkRow
        icon="cash-outline"
        tone="success"
        title={t('earnings.countedInEarnings')}
        details={[`${formatMoney(getTotalCents(earning))} · ${t(`platforms.${earning.platform}`)}`]}
        onPress={() =>
          navigation.navigate('EarningForm', { earningId: earning.id, visibleDate: earning.localDate })
        }
      />
    </ListCard>
  );
}

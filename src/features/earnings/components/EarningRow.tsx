import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { ListRow } from '@/components/ui/ListRow';
import { SwipeToDelete } from '@/components/ui/SwipeToDelete';
import { useFormatter } from '@/hooks/use-formatter';
import { formatNoteExcerpt } from '@/i18n/format-record';
import { getTotalCents, type Earning } from '../earning';
import { useDeleteEarning } from '../hooks/use-delete-earning';
import { PLATFORM_APPEARANCE } from './platform-appearance';

export const EarningRow = memo(function EarningRow({ earning }: { earning: Earning }): ReactNode {
  const navigation = useNavigation();
  const { t, formatMoney, formatTime } = useFormatter();
  const deleteEarning = useDeleteEarning();
  const { id, platform, localDate, earnedAtMs, tipsCents, offerId, note } = earning;
  const time = formatTime(earnedAtMs);

  return (
    <SwipeToDelete onDelete={() => deleteEarning(id)}>
      <ListRow
        icon={PLATFORM_APPEARANCE[platform].icon}
        chartColor={PLATFORM_APPEARANCE[platform].color}
        title={{ text: t(`platforms.${platform}`), value: formatMoney(getTotalCents(earning)) }}
        details={[
          {
            text: offerId ? `${time} · ${t('earnings.fromOffer')}` : time,
            value: tipsCents > 0 ? t('earnings.tips', { amount: formatMoney(tipsCents) }) : undefined,
          },
          ...(note ? [formatNoteExcerpt(note)] : []),
        ]}
        onPress={() => navigation.navigate('EarningForm', { earningId: id, visibleDate: localDate })}
      />
    </SwipeToDelete>
  );
});

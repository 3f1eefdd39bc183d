import type { ReactNode } from 'react';
import { ListCard } from '@/components/ui/Card';
import { SwitchRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useFormatter } from '@/hooks/use-formatter';
import { useNowMs } from '@/hooks/use-now';
import { GIG_PLATFORMS } from '@/services/offer-reader';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { useGetLastReadTimesQuery } from '../offer-api';
import { selectEnabledPlatforms, setPlatformEnabled } from '../offer-settings-slice';

export function PlatformSwitches(): ReactNode {
  const { t, formatRecentTime } = useFormatter();
  const dispatch = useAppDispatch();
  const enabledPlatforms = useAppSelector(selectEnabledPlatforms);
  const { data: lastReadTimes } = useGetLastReadTimesQuery();
  const nowMs = useNowMs();

  return (
    <>
      <SectionHeader title={t('reader.platformsTitle')} />
      <ListCard>
        {GIG_PLATFORMS.map((platform) => {
          const lastReadMs = lastReadTimes?.[platform];
          return (
            <SwitchRow
              key={platform}
              title={t(`platforms.${platform}`)}
              details={[
                lastReadMs
                  ? t('reader.lastRead', { time: formatRecentTime(lastReadMs, nowMs) })
                  : t('reader.neverRead'),
              ]}
              isOn={enabledPlatforms.includes(platform)}
              onChange={(isEnabled) => dispatch(setPlatformEnabled({ platform, isEnabled }))}
            />
          );
        })}
      </ListCard>
    </>
  );
}

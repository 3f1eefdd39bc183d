import type { ReactNode } from 'react';
import type { IconName } from '@/components/ui/Icon';
import { LinkRow, ListRow } from '@/components/ui/ListRow';
import { useFormatter } from '@/hooks/use-formatter';
import { useNowMs } from '@/hooks/use-now';
import type { Tone } from '@/theme/colors';
import { useGetLastReadTimesQuery } from '../offer-api';
import type { ReaderState } from '../reader-state';

const STATE_APPEARANCE: Record<ReaderState, { icon: IconName; tone: Tone }> = {
  unsupported: { icon: 'flash-outline', tone: 'accent' },
  off: { icon: 'scan-outline', tone: 'neutral' },
  disconnected: { icon: 'warning-outline', tone: 'warning' },
  paused: { icon: 'pause-outline', tone: 'warning' },
  locked: { icon: 'lock-closed-outline', tone: 'warning' },
  on: { icon: 'scan-outline', tone: 'success' },
};

export function ReaderStatusRow({ state, onPress }: { state: ReaderState; onPress?: () => void }): ReactNode {
  const { t, formatRecentTime } = useFormatter();
  const nowMs = useNowMs();
  const readTimes = Object.values(useGetLastReadTimesQuery().data ?? {});
  const detail =
    state === 'on' && readTimes.length > 0
      ? t('reader.lastRead', { time: formatRecentTime(Math.max(...readTimes), nowMs) })
      : t(`reader.states.${state}.detail`);
  const row = { ...STATE_APPEARANCE[state], title: t(`reader.states.${state}.title`), details: [detail] };

  return onPress ? <LinkRow {...row} onPress={onPress} /> : <ListRow {...row} />;
}

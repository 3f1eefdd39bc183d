import type { ReactNode } from 'react';
import { Card } from '@/components/ui/Card';
import { useHasActiveDrive, useTrackingStatus } from '../hooks/use-tracking-status';
import { ActiveDriveRow } from './ActiveDriveRow';
import { CategoryControl } from './CategoryControl';
import { STATUS_APPEARANCE } from './status-appearance';

/** The drive that is being recorded. Renders nothing if there is none. */
export function RecordingCard(): ReactNode {
  const status = useTrackingStatus();
  return (
    useHasActiveDrive() && (
      <Card tone={STATUS_APPEARANCE[status].tone}>
        <ActiveDriveRow />
        <CategoryControl />
      </Card>
    )
  );
}

import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { PickerField } from '@/components/ui/PickerField';
import { SpacedRow } from '@/components/ui/Stack';
import { useFormatter } from '@/hooks/use-formatter';
import { DRIVE_CATEGORIES, type Drive } from '../drive';
import type { SplitFormControl } from '../hooks/use-split-form';
import { RouteTimeline } from './RouteTimeline';

interface SplitPartCardProps {
  control: SplitFormControl;
  order: 'first' | 'second';
  part: Drive;
}

export function SplitPartCard({ control, order, part }: SplitPartCardProps): ReactNode {
  const { t, formatDistance } = useFormatter();
  const { field } = useController({ control, name: `${order}Category` });
  const title = t(`drives.split.${order}`);
  const distance = formatDistance(part.distanceMiles);
  return (
    <Card>
      <SpacedRow accessible role="group" aria-label={`${title}: ${distance}`}>
        <AppText variant="heading">{title}</AppText>
        <AppText variant="metric" isTabular>
          {distance}
        </AppText>
      </SpacedRow>
      {/* The odometer values are calculated on saving. */}
      <RouteTimeline drive={{ ...part, odoStart: null, odoEnd: null }} />
      <PickerField
        label={t(`drives.split.${order}Purpose`)}
        options={DRIVE_CATEGORIES.map((value) => ({ value, label: t(`drives.purposes.${value}`) }))}
        value={field.value}
        onChange={field.onChange}
      />
    </Card>
  );
}

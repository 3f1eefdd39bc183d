import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { WORK_CATEGORIES } from '@/features/drives/drive';
import { useAppSelector } from '@/store/hooks';
import { useTrackingDispatch } from '../hooks/use-tracking-dispatch';
import { setWorkCategory } from '../tracking-commands';
import { selectTrackingSettings } from '../tracking-slice';

/** Picks the category of the next work miles. Renders nothing outside Work mode. */
export function CategoryControl(): ReactNode {
  const { t } = useTranslation();
  const dispatchCommand = useTrackingDispatch();
  const { mode, workCategory } = useAppSelector(selectTrackingSettings);
  if (mode !== 'work') return null;
  return (
    <SegmentedControl
      label={t('tracking.categoryLabel')}
      options={WORK_CATEGORIES.map((value) => ({ value, label: t(`driveCategories.${value}`) }))}
      value={workCategory}
      onChange={(category) => void dispatchCommand(setWorkCategory(category))}
    />
  );
}

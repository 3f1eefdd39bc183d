import { useTranslation } from 'react-i18next';
import type { ChoiceProps } from '@/components/ui/choice';
import { WORK_CATEGORIES, type WorkCategory } from '@/features/drives/drive';
import { useAppSelector } from '@/store/hooks';
import { setWorkCategory } from '../tracking-commands';
import { selectTrackingSettings } from '../tracking-slice';
import { useTrackingDispatch } from './use-tracking-dispatch';

/** The props of a control that picks the work category, or null outside Work mode. */
export function useCategoryChoice(): ChoiceProps<WorkCategory> | null {
  const { t } = useTranslation();
  const dispatchCommand = useTrackingDispatch();
  const { mode, workCategory } = useAppSelector(selectTrackingSettings);
  if (mode !== 'work') return null;
  return {
    label: t('tracking.categoryLabel'),
    options: WORK_CATEGORIES.map((value) => ({ value, label: t(`driveCategories.${value}`) })),
    value: workCategory,
    onChange: (category) => void dispatchCommand(setWorkCategory(category)),
  };
}

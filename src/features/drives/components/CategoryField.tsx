import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Field } from '@/components/ui/Field';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { getDriveMode, WORK_CATEGORIES, type DriveCategory, type DriveMode } from '../drive';

const DRIVE_MODES = ['work', 'personal'] as const;

interface CategoryFieldProps {
  value: DriveCategory;
  onChange: (category: DriveCategory) => void;
}

/** Both controls set the category, so the mode cannot contradict it. */
export function CategoryField({ value, onChange }: CategoryFieldProps): ReactNode {
  const { t } = useTranslation();
  const [lastWorkCategory, setLastWorkCategory] = useState<DriveCategory>('otherBusiness');
  const mode = getDriveMode(value);

  function selectMode(selectedMode: DriveMode): void {
    if (selectedMode === mode) return;
    if (mode === 'work') setLastWorkCategory(value);
    onChange(selectedMode === 'work' ? lastWorkCategory : 'personal');
  }

  return (
    <Field label={t('drives.purpose')} hint={mode === 'personal' ? t('drives.personalHint') : undefined}>
      <SegmentedControl
        label={t('drives.mode')}
        options={DRIVE_MODES.map((option) => ({ value: option, label: t(`modes.${option}`) }))}
        value={mode}
        onChange={selectMode}
      />
      {mode === 'work' && (
        <SegmentedControl<DriveCategory>
          label={t('drives.category')}
          options={WORK_CATEGORIES.map((option) => ({
            value: option,
            label: t(`driveCategories.${option}`),
          }))}
          value={value}
          onChange={(category) => category !== value && onChange(category)}
        />
      )}
    </Field>
  );
}

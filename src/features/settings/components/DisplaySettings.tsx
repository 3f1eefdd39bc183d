import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { SegmentedField } from '@/components/ui/SegmentedField';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectPreferences, THEME_PREFERENCES, updatePreferences } from '@/store/preferences-slice';
import { DISTANCE_UNITS } from '@/units/distance';
import { LanguageField } from './LanguageField';

export function DisplaySettings(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const preferences = useAppSelector(selectPreferences);
  return (
    <Card>
      <LanguageField />
      <SegmentedField
        label={t('settings.distanceUnit')}
        hint={preferences.distanceUnit === 'km' ? t('settings.kilometersHint') : undefined}
        options={DISTANCE_UNITS.map((value) => ({ value, label: t(`units.${value}.name`) }))}
        value={preferences.distanceUnit}
        onChange={(distanceUnit) => dispatch(updatePreferences({ distanceUnit }))}
      />
      <SegmentedField
        label={t('settings.theme')}
        options={THEME_PREFERENCES.map((value) => ({ value, label: t(`settings.themes.${value}`) }))}
        value={preferences.theme}
        onChange={(theme) => dispatch(updatePreferences({ theme }))}
      />
    </Card>
  );
}

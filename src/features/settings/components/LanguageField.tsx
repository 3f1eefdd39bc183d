import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SegmentedField } from '@/components/ui/SegmentedField';
import { LANGUAGE_NAMES, LANGUAGES } from '@/i18n/languages';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectLanguage, updatePreferences } from '@/store/preferences-slice';

export function LanguageField(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <SegmentedField
      label={t('settings.language')}
      options={LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }))}
      value={useAppSelector(selectLanguage)}
      onChange={(language) => dispatch(updatePreferences({ language }))}
    />
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '@/components/ui/Card';
import { Explainer, type ExplainerPoint } from '@/components/ui/Explainer';
import { SwitchRow } from '@/components/ui/ListRow';
import { ScrollScreen } from '@/components/ui/Screen';
import { Footnote } from '@/components/ui/SectionHeader';
import { useServices } from '@/services/services-context';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectIsCrashReportingEnabled, updatePreferences } from '@/store/preferences-slice';

export function PrivacyScreen(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { geocoder } = useServices();
  const addressPoint: ExplainerPoint = {
    icon: 'location-outline',
    title: t('settings.privacy.addressTitle'),
    detail: t('settings.privacy.addressDetail'),
  };

  return (
    <ScrollScreen>
      <Explainer
        headline={t('settings.privacy.headline')}
        message={t('settings.privacy.message')}
        points={[
          ...(geocoder ? [addressPoint] : []),
          {
            icon: 'card-outline',
            title: t('settings.privacy.billingTitle'),
            detail: t('settings.privacy.billingDetail'),
          },
          {
            icon: 'sparkles-outline',
            title: t('settings.privacy.flagTitle'),
            detail: t('settings.privacy.flagDetail'),
          },
          {
            icon: 'share-outline',
            title: t('settings.privacy.filesTitle'),
            detail: t('settings.privacy.filesDetail'),
          },
        ]}
      />
      <Footnote>{t('settings.privacy.ipAddressNote')}</Footnote>
      <ListCard>
        <SwitchRow
          title={t('settings.privacy.crashTitle')}
          details={[t('settings.privacy.crashDetail')]}
          isOn={useAppSelector(selectIsCrashReportingEnabled)}
          onChange={(isCrashReportingEnabled) => dispatch(updatePreferences({ isCrashReportingEnabled }))}
        />
      </ListCard>
    </ScrollScreen>
  );
}

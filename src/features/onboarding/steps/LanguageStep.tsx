import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import { Card } from '@/components/ui/Card';
import { LanguageField } from '@/features/settings/components/LanguageField';
import { useAppDispatch } from '@/store/hooks';
import { StepLayout, type StepProps } from '../components/StepLayout';
import { finishOnboarding } from '../finish-onboarding';

export function LanguageStep({ onDone }: StepProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <StepLayout
      illustration={
        <Image source={require('../../../../assets/splash-icon.png')} aria-hidden style={styles.logo} />
      }
      headline={t('onboarding.welcome.headline')}
      message={t('onboarding.welcome.message')}
      points={[
        {
          icon: 'flash-outline',
          title: t('onboarding.welcome.offersTitle'),
          detail: t('onboarding.welcome.offersDetail'),
        },
        {
          icon: 'navigate-outline',
          title: t('onboarding.welcome.milesTitle'),
          detail: t('onboarding.welcome.milesDetail'),
        },
        {
          icon: 'stats-chart-outline',
          title: t('onboarding.welcome.profitTitle'),
          detail: t('onboarding.welcome.profitDetail'),
        },
      ]}
      actionLabel={t('onboarding.welcome.start')}
      onAction={onDone}
      skipLabel={t('onboarding.welcome.skipAll')}
      onSkip={() => dispatch(finishOnboarding())}
    >
      <Card>
        <LanguageField />
      </Card>
    </StepLayout>
  );
}

const styles = StyleSheet.create({
  logo: { width: 88, height: 88 },
});

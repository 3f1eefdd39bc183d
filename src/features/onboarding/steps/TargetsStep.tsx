import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CriteriaFields } from '@/features/offers/components/CriteriaFields';
import { VerdictLegend } from '@/features/offers/components/VerdictLegend';
import { useCriteriaForm } from '@/features/offers/hooks/use-criteria-form';
import { useDiscardGuard } from '@/forms/use-discard-guard';
import { StepLayout, type StepProps } from '../components/StepLayout';

export function TargetsStep({ onDone }: StepProps): ReactNode {
  const { t } = useTranslation();
  const { control, isDirty, saveCriteria } = useCriteriaForm();
  useDiscardGuard(isDirty);
  return (
    <StepLayout
      illustration={<VerdictLegend />}
      headline={t('onboarding.targets.headline')}
      message={t('onboarding.targets.message')}
      actionLabel={t('onboarding.targets.finish')}
      onAction={() => saveCriteria(onDone)}
      onSkip={onDone}
    >
      <CriteriaFields control={control} />
    </StepLayout>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { ScrollScreen } from '@/components/ui/Screen';
import { Footnote, SectionHeader } from '@/components/ui/SectionHeader';
import { useDiscardGuard } from '@/forms/use-discard-guard';
import { useServices } from '@/services/services-context';
import { CriteriaFields } from '../components/CriteriaFields';
import { PlatformSwitches } from '../components/PlatformSwitches';
import { useCriteriaForm } from '../hooks/use-criteria-form';

export function OfferSettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const { offerReader } = useServices();
  const { control, isDirty, saveCriteria } = useCriteriaForm();
  const leaveScreen = useDiscardGuard(isDirty);

  return (
    <ScrollScreen>
      <SectionHeader title={t('offers.settings.targets')} />
      <Footnote>{t('offers.settings.rule')}</Footnote>
      <CriteriaFields control={control} />
      <Button label={t('offers.settings.save')} onPress={() => saveCriteria(leaveScreen)} />
      {offerReader && <PlatformSwitches />}
    </ScrollScreen>
  );
}

import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { LinkRow } from '@/components/ui/ListRow';
import { ScrollScreen } from '@/components/ui/Screen';
import { Footnote } from '@/components/ui/SectionHeader';
import { useDiscardGuard } from '@/forms/use-discard-guard';
import { useServices } from '@/services/services-context';
import { CriteriaFields } from '../components/CriteriaFields';
import { VerdictLegend } from '../components/VerdictLegend';
import { useCriteriaForm } from '../hooks/use-criteria-form';

export function OfferSettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { offerReader } = useServices();
  const { control, isDirty, saveCriteria } = useCriteriaForm();
  const leaveScreen = useDiscardGuard(isDirty);

  return (
    <ScrollScreen
      pinnedAction={<Button label={t('common.save')} onPress={() => saveCriteria(leaveScreen)} />}
    >
      <VerdictLegend />
      <CriteriaFields control={control} />
      <Footnote>{t('offers.settings.pastOffers')}</Footnote>
      {offerReader && (
        <ListCard>
          <LinkRow
            icon="scan-outline"
            title={t('reader.platformsTitle')}
            onPress={() => navigation.navigate('OfferReader')}
          />
        </ListCard>
      )}
    </ScrollScreen>
  );
}

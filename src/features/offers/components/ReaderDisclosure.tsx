import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Explainer } from '@/components/ui/Explainer';
import { ScrollScreen } from '@/components/ui/Screen';
import { Footnote } from '@/components/ui/SectionHeader';
import { useFormatter } from '@/hooks/use-formatter';
import { useServices } from '@/services/services-context';
import { useAppDispatch } from '@/store/hooks';
import { spacing } from '@/theme/metrics';
import { formatExampleOverlay } from '../format-overlay-content';
import { DEFAULT_CRITERIA, grantReaderConsent } from '../offer-settings-slice';
import { OverlayCard } from './OverlayCard';

/** The prominent disclosure that Google Play requires. Only its Agree button grants consent. */
export function ReaderDisclosure({ onClose }: { onClose: () => void }): ReactNode {
  const formatter = useFormatter();
  const { t } = formatter;
  const dispatch = useAppDispatch();
  const { offerReader } = useServices();

  function grantConsent(): void {
    dispatch(grantReaderConsent());
    offerReader?.openAccessibilitySettings();
    onClose();
  }

  return (
    <ScrollScreen
      footer={
        <>
          <Button label={t('reader.consent.agree')} onPress={grantConsent} />
          <Button label={t('common.notNow')} variant="text" onPress={onClose} />
        </>
      }
    >
      <Card variant="summary" style={styles.illustration}>
        <OverlayCard content={formatExampleOverlay('example', DEFAULT_CRITERIA, formatter)} />
      </Card>
      <Explainer
        headline={t('reader.consent.headline')}
        message={t('reader.consent.message')}
        points={[
          {
            icon: 'scan-outline',
            title: t('reader.consent.dataTitle'),
            detail: t('reader.consent.dataDetail'),
          },
          {
            icon: 'hand-left-outline',
            title: t('reader.consent.controlTitle'),
            detail: t('reader.consent.controlDetail'),
          },
          {
            icon: 'lock-closed-outline',
            title: t('reader.consent.privacyTitle'),
            detail: t('reader.consent.privacyDetail'),
          },
        ]}
      />
      <Footnote>{t('reader.limits')}</Footnote>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  illustration: { paddingHorizontal: spacing.md, paddingVertical: spacing.lg },
});

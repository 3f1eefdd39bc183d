import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { NumberedSteps } from '@/components/ui/NumberedSteps';
import { Column } from '@/components/ui/Stack';
import { useFormatter } from '@/hooks/use-formatter';
import type { OfferReader } from '@/services/offer-reader';
import { useServices } from '@/services/services-context';
import { useAppSelector } from '@/store/hooks';
import { formatExampleOverlay } from '../format-overlay-content';
import { selectCriteria, selectHasReaderConsent } from '../offer-settings-slice';
import type { ReaderState } from '../reader-state';

interface ReaderActionsProps {
  offerReader: OfferReader;
  state: ReaderState;
}

/** What the driver can do next in `state`. */
export function ReaderActions({ offerReader, state }: ReaderActionsProps): ReactNode {
  const formatter = useFormatter();
  const { t } = formatter;
  const navigation = useNavigation();
  const { createId } = useServices();
  const criteria = useAppSelector(selectCriteria);
  const hasConsent = useAppSelector(selectHasReaderConsent);
  const settingsButton = (
    <Button label={t('reader.openSettings')} onPress={() => offerReader.openAccessibilitySettings()} />
  );

  if (state === 'off') {
    return (
      <Column gap="lg">
        <NumberedSteps
          steps={[t('reader.steps.consent'), t('reader.steps.find'), t('reader.steps.enable')].slice(
            hasConsent ? 1 : 0,
          )}
        />
        {hasConsent ? (
          settingsButton
        ) : (
          <Button label={t('reader.setUp')} onPress={() => navigation.navigate('ReaderConsent')} />
        )}
        {hasConsent && (
          <AppText variant="caption" color="secondaryText">
            {t('reader.restrictedSettings')}
          </AppText>
        )}
      </Column>
    );
  }
  if (state === 'disconnected') {
    return (
      <Column gap="lg">
        <NumberedSteps steps={[t('reader.steps.find'), t('reader.steps.restart')]} />
        {settingsButton}
      </Column>
    );
  }
  return (
    <Column>
      {state === 'locked' && (
        <Button label={t('reader.seePremium')} onPress={() => navigation.navigate('Paywall')} />
      )}
      <Button
        variant={state === 'locked' ? 'secondary' : 'primary'}
        icon="eye-outline"
        label={t('reader.showTestOverlay')}
        onPress={() => offerReader.showTestOverlay(formatExampleOverlay(createId(), criteria, formatter))}
      />
      <AppText variant="caption" color="secondaryText">
        {t('reader.overlayHint')}
      </AppText>
    </Column>
  );
}

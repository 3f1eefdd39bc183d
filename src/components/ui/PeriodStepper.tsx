import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '@/theme/metrics';
import { AppText } from './AppText';
import { IconButton } from './Button';
import { Row } from './Stack';

interface PeriodStepperProps {
  title: string;
  hasNext: boolean;
  onStep: (step: -1 | 1) => void;
}

/** The first row of a summary card: the period's name between previous and next buttons. */
export function PeriodStepper({ title, hasNext, onStep }: PeriodStepperProps): ReactNode {
  const { t } = useTranslation();
  // Spanish month and weekday names are lowercase.
  const capitalizedTitle = title.charAt(0).toUpperCase() + title.slice(1);
  return (
    <Row gap="xs" style={styles.row}>
      <IconButton
        icon="chevron-back"
        variant="text"
        label={t('common.previous')}
        onPress={() => onStep(-1)}
      />
      <AppText role="heading" variant="heading" isCentered style={styles.title}>
        {capitalizedTitle}
      </AppText>
      <IconButton
        icon="chevron-forward"
        variant="text"
        label={t('common.next')}
        isDisabled={!hasNext}
        onPress={() => onStep(1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { margin: -spacing.md },
  title: { flex: 1 },
});

import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Explainer, type ExplainerPoint } from '@/components/ui/Explainer';
import { IconTile, type IconName } from '@/components/ui/Icon';
import { ScrollScreen } from '@/components/ui/Screen';
import { spacing } from '@/theme/metrics';

export interface StepProps {
  /** Moves to the next step, or ends onboarding after the last. */
  onDone: () => void;
}

interface StepLayoutProps {
  illustration: IconName | ReactElement;
  headline: string;
  message: string;
  points?: ExplainerPoint[];
  children?: ReactNode;
  actionLabel: string;
  onAction: () => void;
  skipLabel?: string;
  onSkip: () => void;
}

export function StepLayout({
  illustration,
  headline,
  message,
  points = [],
  children,
  actionLabel,
  onAction,
  skipLabel,
  onSkip,
}: StepLayoutProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ScrollScreen
      footer={
        <>
          <Button label={actionLabel} onPress={onAction} />
          <Button label={skipLabel ?? t('common.notNow')} variant="text" onPress={onSkip} />
        </>
      }
    >
      <View style={styles.illustration}>
        {typeof illustration === 'string' ? <IconTile name={illustration} size={64} /> : illustration}
      </View>
      <Explainer headline={headline} message={message} points={points} />
      {children}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  illustration: { paddingHorizontal: spacing.xs },
});

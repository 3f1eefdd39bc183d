import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Explainer, type ExplainerPoint } from '@/components/ui/Explainer';
import { ScrollScreen } from '@/components/ui/Screen';

export interface StepProps {
  /** Moves to the next step, or ends onboarding after the last. */
  onDone: () => void;
}

interface StepLayoutProps {
  illustration?: ReactNode;
  headline: string;
  message: string;
  points?: ExplainerPoint[];
  children?: ReactNode;
  actionLabel: string;
  /** Disables both buttons while the action runs. */
  isBusy?: boolean;
  onAction: () => void;
  skipLabel?: string;
  /** Without it, the step has only its main action. */
  onSkip?: () => void;
}

export function StepLayout({
  illustration,
  headline,
  message,
  points = [],
  children,
  actionLabel,
  isBusy,
  onAction,
  skipLabel,
  onSkip,
}: StepLayoutProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ScrollScreen
      footer={
        <>
          <Button label={actionLabel} isBusy={isBusy} onPress={onAction} />
          {onSkip && (
            <Button
              label={skipLabel ?? t('common.notNow')}
              variant="text"
              isDisabled={isBusy}
              onPress={onSkip}
            />
          )}
        </>
      }
    >
      {illustration}
      <Explainer headline={headline} message={message} points={points} />
      {children}
    </ScrollScreen>
  );
}

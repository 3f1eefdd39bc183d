import { Component, type ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { i18n } from '@/i18n/i18n';
import type { CrashReporter } from '@/services/crash-reporter';
import { ErrorScreen } from './ErrorScreen';

interface ErrorBoundaryProps {
  crashReporter: CrashReporter;
  children: ReactNode;
}

/** Reports a rendering error, and lets the driver start again from the first screen. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  componentDidCatch(error: Error): void {
    this.props.crashReporter.capture(error);
  }

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <ErrorScreen
        icon="alert-circle-outline"
        title={i18n.t('errors.crashTitle')}
        message={i18n.t('errors.crashMessage')}
      >
        <Button label={i18n.t('common.retry')} onPress={() => this.setState({ hasError: false })} />
      </ErrorScreen>
    );
  }
}

import type { ReactNode } from 'react';
import { Card } from '@/components/ui/Card';
import { useServices } from '@/services/services-context';
import { useReaderState } from '../hooks/use-reader-state';
import { ReaderActions } from './ReaderActions';

/** The steps that start the reader. A driver who only checks offers by hand finds them behind the status row. */
export function ReaderSetupCard({ hasOffers }: { hasOffers: boolean }): ReactNode {
  const { offerReader } = useServices();
  const state = useReaderState();
  const needsSteps = state === 'disconnected' || (state === 'off' && !hasOffers);
  if (!offerReader || !needsSteps) return null;
  return (
    <Card>
      <ReaderActions offerReader={offerReader} state={state} />
    </Card>
  );
}

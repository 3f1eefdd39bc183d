import type { ReactNode } from 'react';
import { ReaderDisclosure } from '@/features/offers/components/ReaderDisclosure';
import type { StepProps } from '../components/StepLayout';

export function OfferReadingStep({ onDone }: StepProps): ReactNode {
  return <ReaderDisclosure onClose={onDone} />;
}

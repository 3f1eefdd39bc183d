import { useEffect, type ReactNode } from 'react';
import { OverlayCard } from '@/features/offers/components/OverlayCard';
import type { FakeOfferReader } from '../fakes/fake-offer-reader';
import { useObservable } from './use-observable';

const VISIBLE_DURATION_MS = 12_000;

export function FakeOverlay({ offerReader }: { offerReader: FakeOfferReader }): ReactNode {
  const content = useObservable(offerReader.overlay);

  useEffect(() => {
    const timer = setTimeout(() => offerReader.overlay.set(null), VISIBLE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [content?.offerId, offerReader]);

  return (
    content && (
      <div className="overlay" onClick={() => offerReader.overlay.set(null)}>
        <OverlayCard content={content} />
      </div>
    )
  );
}

import type { GigPlatform, OfferReader, OfferReaderStatus, OverlayContent } from '@/services/offer-reader';
import { createObservable, type Observable } from './observable';

export interface FakeOfferReader extends OfferReader {
  status: Observable<OfferReaderStatus>;
  enabledPlatforms: Observable<GigPlatform[]>;
  /** The content that the app last asked to show. */
  overlay: Observable<OverlayContent | null>;
  completedReadingIds: number[];
}

export function createFakeOfferReader(): FakeOfferReader {
  const status = createObservable({ isEnabled: false, isConnected: false });
  const enabledPlatforms = createObservable<GigPlatform[]>([]);
  const overlay = createObservable<OverlayContent | null>(null);
  const completedReadingIds: number[] = [];
  return {
    status,
    enabledPlatforms,
    overlay,
    completedReadingIds,
    getStatus: status.get,
    addListener: (_eventName, listener) => ({ remove: status.subscribe(listener) }),
    setEnabledPlatforms: enabledPlatforms.set,
    resetSettings() {
      enabledPlatforms.set([]);
      overlay.set(null);
    },
    completeReading(readingId, content) {
      completedReadingIds.push(readingId);
      overlay.set(content);
    },
    showTestOverlay: overlay.set,
    // Stands for a driver who switches the service on and returns.
    openAccessibilitySettings: () => status.set({ isEnabled: true, isConnected: true }),
  };
}

import { useEffect } from 'react';
import { useServices } from '@/services/services-context';

/** Outlasts a pause between two keys, and a screen transition. */
export const ANNOUNCEMENT_DELAY_MS = 600;

/** Has a screen reader speak `message` once it has stopped changing. iOS has no live regions. */
export function useAnnouncement(message: string | null): void {
  const { screenReader } = useServices();
  useEffect(() => {
    if (!message) return;
    const timer = setTimeout(() => screenReader.announce(message), ANNOUNCEMENT_DELAY_MS);
    return () => clearTimeout(timer);
  }, [message, screenReader]);
}

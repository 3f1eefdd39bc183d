import { useEffect } from 'react';
import { useServices } from '@/services/services-context';
import type { Verdict } from '../offer';

/** Plays a haptic when a verdict appears or changes. */
export function useVerdictHaptic(verdict: Verdict): void {
  const { haptics } = useServices();
  useEffect(() => {
    if (verdict !== 'incomplete') haptics.playLightImpact();
  }, [verdict, haptics]);
}

import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useServices } from '@/services/services-context';
import type { Verdict } from '../offer';

/** Plays a haptic and tells a screen reader when a verdict appears or changes. */
export function useVerdictFeedback(verdict: Verdict): void {
  const { t } = useTranslation();
  const { haptics } = useServices();
  useAnnouncement(verdict === 'incomplete' ? null : t(`offers.verdicts.${verdict}`));
  useEffect(() => {
    if (verdict !== 'incomplete') haptics.playLightImpact();
  }, [verdict, haptics]);
}
